import { useTranslation } from 'react-i18next';
import { Tag } from '../../components';
import { getTrackName } from './tracks';

/** One tag for each of `badges`, for use inside a TagList. */
export function BadgeTags({ badges }) {
  const { t } = useTranslation();
  return badges.map(({ track, score }) => (
    <Tag
      key={track}
      tone="warning"
      icon="medal-outline"
      label={t('assessments.badgeLabel', { track: getTrackName(track), score })}
    />
  ));
}
