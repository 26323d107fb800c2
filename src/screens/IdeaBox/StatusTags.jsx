import { useTranslation } from 'react-i18next';
import { Tag } from '../../components';

const PITCH_TONES = {
  draft: 'warning',
  live: 'primary',
  funded: 'success',
  closed: 'neutral',
};
const BACKING_TONES = {
  pending: 'warning',
  succeeded: 'success',
  refunded: 'neutral',
  cancelled: 'neutral',
};

export function PitchStatusTag({ status }) {
  const { t } = useTranslation();
  return (
    <Tag tone={PITCH_TONES[status]} label={t(`pitches.statuses.${status}`)} />
  );
}

export function BackingStatusTag({ status }) {
  const { t } = useTranslation();
  return (
    <Tag
      tone={BACKING_TONES[status]}
      label={t(`backings.statuses.${status}`)}
    />
  );
}
