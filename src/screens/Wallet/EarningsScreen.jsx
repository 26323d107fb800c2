import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { useUnreleasedEarnings } from '../../api/wallet';
import {
  CoinAmount,
  EmptyState,
  GroupedItem,
  Header,
  ListRow,
  Notice,
  PagedList,
  RowListSkeleton,
  Screen,
} from '../../components';
import { formatLongDate } from '../../utils/dates';
import { openPurchaseSource, PURCHASE_ICONS } from '../../utils/purchases';

function describeRelease(t, { type, payoutDueAt, isDisputed }) {
  if (isDisputed) {
    return t('earnings.disputed');
  }
  if (!payoutDueAt) {
    return t(`earnings.conditions.${type}`);
  }
  return dayjs().isAfter(payoutDueAt)
    ? t('earnings.held')
    : t('earnings.dueOn', { date: formatLongDate(payoutDueAt) });
}

export function EarningsScreen({ navigation }) {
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
            <ListRow
              icon={PURCHASE_ICONS[earning.type]}
              tone={earning.isDisputed ? 'warning' : 'primary'}
              title={t(`earnings.titles.${earning.type}`, {
                title: earning.title,
                name: earning.counterparty.name,
              })}
              subtitle={describeRelease(t, earning)}
              trailing={<CoinAmount coins={earning.payoutCoins} />}
              hasChevron={false}
              onPress={() => openPurchaseSource(navigation, earning)}
            />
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
