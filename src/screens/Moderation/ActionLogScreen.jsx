import { useTranslation } from 'react-i18next';
import { useStaffActions } from '../../api/moderation';
import { EmptyState, Header, Screen } from '../../components';
import { StaffActionList } from './StaffActionList';

export function ActionLogScreen() {
  const { t } = useTranslation();
  const query = useStaffActions();
  return (
    <Screen header={<Header title={t('moderation.log.title')} />} query={query}>
      <StaffActionList
        query={query}
        emptyState={
          <EmptyState
            icon="history"
            title={t('moderation.empty.log.title')}
            message={t('moderation.empty.log.message')}
          />
        }
      />
    </Screen>
  );
}
