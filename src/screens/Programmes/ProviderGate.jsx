import { useTranslation } from 'react-i18next';
import { RoleGate } from '../../components';

export function ProviderGate({ children }) {
  const { t } = useTranslation();
  return (
    <RoleGate
      roleName="provider"
      icon="hand-heart-outline"
      title={t('programmes.provider.introTitle')}
      message={t('programmes.provider.introMessage')}
      actionLabel={t('programmes.provider.introAction')}
    >
      {children}
    </RoleGate>
  );
}
