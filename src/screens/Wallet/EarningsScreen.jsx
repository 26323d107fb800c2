import { useTranslation } from 'react-i18next';
import { useUnreleasedEarnings } from '../../api/wallet';
import {
  Button,
  EmptyState,
  GroupedItem,
  Header,
  Notice,
  PagedList,
  RowListSkeleton,
  Screen,
  SkeletonBlock,
} from '../../components';
import { AmountHero } from '../../components/money/AmountHero';
import { useCoinValueFormatter } from '../../components/money/useCoinValueFormatter';
import { formatCoins } from '../../utils/money';
import { WALLET_ROUTES } from '../../utils/routes/wallet';
import { EarningRow } from './EarningRow';

function EarningsTotal({ coins }) {
  const { t } = useTranslation();
  const formatCoinValue = useCoinValueFormatter();
  return (
    <>
      <AmountHero
        label={t('earnings.total')}
        amount={formatCoins(coins)}
        caption={formatCoinValue(coins)}
      />
      <Notice icon="shield-check-outline" message={t('earnings.explanation')} />
    </>
  );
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
          query.firstPage?.items.length > 0 ? (
            <EarningsTotal coins={query.firstPage.unreleasedCoins} />
          ) : null
        }
        renderItem={(earning, position) => (
          <GroupedItem {...position}>
            <EarningRow earning={earning} />
          </GroupedItem>
        )}
        skeleton={
          <RowListSkeleton>
            <SkeletonBlock height={132} />
            <SkeletonBlock height={60} />
          </RowListSkeleton>
        }
        emptyState={
          <EmptyState
            icon="clock-check-outline"
            title={t('earnings.empty.title')}
            message={t('earnings.empty.message')}
            action={
              <Button
                label={t('earnings.empty.action')}
                onPress={() => navigation.popTo(WALLET_ROUTES.wallet)}
              />
            }
          />
        }
      />
    </Screen>
  );
}
