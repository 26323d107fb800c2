import { useTranslation } from 'react-i18next';
import { RoleGate } from '../../components';

export function EmployerGate({ children }) {
  const { t } = useTranslation();
  return (
    <RoleGate
      roleName="employer"
      icon="account-search-outline"
      title={t('hiring.intro.title')}
      message={t('hiring.intro.message')}
      actionLabel={t('hiring.intro.action')}
    >
      {children}
    </RoleGate>
  );
}
