import { useTranslation } from 'react-i18next';
import { RoleGate } from '../../components';

export function FounderGate({ children }) {
  const { t } = useTranslation();
  return (
    <RoleGate
      roleName="founder"
      icon="lightbulb-on-outline"
      title={t('pitches.intro.title')}
      message={t('pitches.intro.message')}
      actionLabel={t('pitches.intro.action')}
    >
      {children}
    </RoleGate>
  );
}
