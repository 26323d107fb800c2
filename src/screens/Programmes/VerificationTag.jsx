import { useTranslation } from 'react-i18next';
import { Tag } from '../../components';

export function VerificationTag({ programme }) {
  const { t } = useTranslation();
  return programme.verified ? (
    <Tag
      tone="success"
      icon="check-decagram"
      label={t('programmes.verified')}
    />
  ) : (
    <Tag
      tone="warning"
      icon="alert-outline"
      label={t('programmes.unverified')}
    />
  );
}
