import { useTranslation } from 'react-i18next';
import { useUnreleasedEarnings } from '../../api/wallet';
import {
  EmptyState,
  GroupedItem,
  Header,
  Notice,
  PagedList,
  RowListSkeleton,
  Screen,
} from '../../components';
import { EarningRow } from './EarningRow';

export function EarningsScreen() {
  const { t } = useTranslation();
  const query = useUnreleasedEarnings();
  return (
    <Screen header={<Header title={t('earnings.title')} />} query={query}>
      <PagedList
        query={query}
        gap={0}
        header={
          <Notice
            icon="shield-check-outline"
            message={t('earnings.explanation')}
          />
        }
        renderItem={(earning, position) => (
          <GroupedItem {...position}>
            <EarningRow earning={earning} />
          </GroupedItem>
        )}
        skeleton={<RowListSkeleton />}
        emptyState={
          <EmptyState
            icon="clock-check-outline"
            title={t('earnings.empty.title')}
            message={t('earnings.empty.message')}
          />
        }
      />
    </Screen>
  );
}
