import { MIN_WITHDRAWAL_COINS } from '@dandali/common/withdrawals.js';
import { useTranslation } from 'react-i18next';
import { useWithdrawals } from '../../api/wallet';
import {
  Button,
  EmptyState,
  GroupedItem,
  Header,
  ListRow,
  PagedList,
  RowListSkeleton,
  Screen,
} from '../../components';
import { WithdrawalStatusTag } from '../../components/money/WithdrawalStatusTag';
import { formatDay } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { formatCoins } from '../../utils/money';
import { WALLET_ROUTES } from '../../utils/routes/wallet';

export function WithdrawalsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useWithdrawals();
  const emptyState = (
    <EmptyState
      icon="bank-outline"
      title={t('withdrawals.empty.title')}
      message={t('withdrawals.empty.message', { min: MIN_WITHDRAWAL_COINS })}
      action={
        <Button
          label={t('wallet.withdraw')}
          onPress={() => navigation.navigate(WALLET_ROUTES.withdraw)}
        />
      }
    />
  );
  return (
    <Screen header={<Header title={t('withdrawals.title')} />} query={query}>
      <PagedList
        query={query}
        gap={0}
        renderItem={({ id, coins, bankName, status, createdAt }, position) => (
          <GroupedItem {...position}>
            <ListRow
              icon="bank-outline"
              title={formatCoins(coins)}
              subtitle={joinDetails(bankName, formatDay(createdAt))}
              trailing={<WithdrawalStatusTag status={status} />}
              hasChevron={false}
              onPress={() =>
                navigation.navigate(WALLET_ROUTES.withdrawal, {
                  withdrawalId: id,
                })
              }
            />
          </GroupedItem>
        )}
        skeleton={<RowListSkeleton />}
        emptyState={emptyState}
      />
    </Screen>
  );
}
