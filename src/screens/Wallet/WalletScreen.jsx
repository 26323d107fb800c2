import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useWallet } from '../../api/wallet';
import {
  Button,
  EmptyState,
  GroupedItem,
  Header,
  PagedList,
  RowListSkeleton,
  Screen,
  Section,
  SkeletonBlock,
} from '../../components';
import { WALLET_ROUTES } from '../../utils/routes/wallet';
import { BalanceHero } from './BalanceHero';
import { CoinHelpButton } from './CoinHelpButton';
import { LedgerEntryRow } from './LedgerEntryRow';
import { ReferralCard } from './ReferralCard';

function WalletSummary({ wallet }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const withdrawalsLink = (
    <Button
      variant="text"
      isCompact
      label={t('withdrawals.title')}
      onPress={() => navigation.navigate(WALLET_ROUTES.withdrawals)}
      style={styles.sectionLink}
    />
  );
  return (
    <>
      <BalanceHero
        balance={wallet.balance}
        unreleasedCoins={wallet.unreleasedCoins}
      />
      <ReferralCard
        referralCode={wallet.referralCode}
        rewardCoins={wallet.referralRewardCoins}
      />
      <Section title={t('wallet.activity')} action={withdrawalsLink} />
    </>
  );
}

export function WalletScreen() {
  const { t } = useTranslation();
  const query = useWallet();
  const wallet = query.firstPage;
  const header = (
    <Header
      title={t('wallet.title')}
      actions={wallet ? <CoinHelpButton wallet={wallet} /> : null}
    />
  );
  return (
    <Screen header={header} query={query}>
      <PagedList
        query={query}
        gap={0}
        header={wallet ? <WalletSummary wallet={wallet} /> : null}
        renderItem={(entry, position) => (
          <GroupedItem {...position}>
            <LedgerEntryRow entry={entry} />
          </GroupedItem>
        )}
        skeleton={
          <RowListSkeleton>
            <SkeletonBlock height={186} />
            <SkeletonBlock height={128} />
          </RowListSkeleton>
        }
        emptyState={
          <EmptyState
            icon="wallet-outline"
            title={t('wallet.empty.title')}
            message={t('wallet.empty.message')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sectionLink: { marginVertical: -10, marginRight: -12 },
});
