import { useTranslation } from 'react-i18next';
import { Notice } from '../content/Notice';

/** Explains that an item is hidden. It renders nothing for any other `moderationStatus`. */
export function ModerationNotice({ moderationStatus }) {
  const { t } = useTranslation();
  return moderationStatus === 'hidden' ? (
    <Notice
      tone="warning"
      icon="eye-off-outline"
      message={t('safety.hiddenNotice')}
    />
  ) : null;
}
