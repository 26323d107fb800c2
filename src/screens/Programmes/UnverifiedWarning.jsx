import { useTranslation } from 'react-i18next';
import { useUserId } from '../../api/context';
import { Notice } from '../../components';

/** Renders nothing for a verified programme. */
export function UnverifiedWarning({ programme }) {
  const { t } = useTranslation();
  const isOwn = useUserId() === programme.providerId;
  if (programme.verified) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="alert-outline"
      message={
        isOwn
          ? t('programmes.provider.unverifiedNotice')
          : t('programmes.unverifiedWarning')
      }
    />
  );
}
