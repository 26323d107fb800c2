import { useTranslation } from 'react-i18next';
import { RoleGate } from '../../components';

export function BusinessGate({ children }) {
  const { t } = useTranslation();
  return (
    <RoleGate
      roleName="seller"
      icon="storefront-outline"
      title={t('businesses.intro.title')}
      message={t('businesses.intro.message')}
      actionLabel={t('businesses.intro.action')}
    >
      {children}
    </RoleGate>
  );
}
