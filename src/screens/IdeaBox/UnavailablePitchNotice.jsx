import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';

export function UnavailablePitchNotice() {
  const { t } = useTranslation();
  return (
    <Notice
      tone="neutral"
      icon="eye-off-outline"
      message={t('backings.pitchUnavailable')}
    />
  );
}
