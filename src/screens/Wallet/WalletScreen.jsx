import { COINS_PER_USD } from '@dandali/common/coins.js';
import { useTranslation } from 'react-i18next';
import { useWallet } from '../../api/wallet';
import {
  CoinIcon,
  Column,
  EmptyState,
  GroupedItem,
  Header,
  Hero,
  ListRow,
  PagedList,
  Row,
  RowListSkeleton,
  Screen,
  Section,
  SkeletonBlock,
  Text,
} from '../../components';
import { formatDay } from '../../utils/dates';
import { formatNumber } from '../../utils/format';
import { ReferralCard } from './ReferralCard';

function WalletSummary({ wallet }) {
  const { t } = useTranslation();
  return (
    <>
      <Hero>
        <Column gap={4}>
          <Text color="onHero">{t('wallet.balance')}</Text>
          <Row gap={12}>
            <CoinIcon size={32} />
            <Text variant="display" color="onHero">
              {formatNumber(wallet.balance)}
            </Text>
          </Row>
          <Text color="onHero">
            {t('wallet.worth', { dollars: wallet.balance / COINS_PER_USD })}
          </Text>
        </Column>
      </Hero>
      <ReferralCard
        referralCode={wallet.referralCode}
        rewardCoins={wallet.referralRewardCoins}
      />
      <Section title={t('wallet.activity')} />
    </>
  );
}

function LedgerEntryRow({ entry }) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="account-plus-outline"
      tone="success"
      title={t(`wallet.reasons.${entry.reason}`, {
        name: entry.counterparty?.name,
      })}
      subtitle={formatDay(entry.createdAt)}
      trailing={
        <Text variant="heading" color="success">
          +{formatNumber(entry.delta)}
        </Text>
      }
    />
  );
}

export function WalletScreen() {
  const { t } = useTranslation();
  const query = useWallet();
  return (
    <Screen header={<Header title={t('wallet.title')} />} query={query}>
      <PagedList
        query={query}
        gap={0}
        header={
          query.firstPage ? <WalletSummary wallet={query.firstPage} /> : null
        }
        renderItem={(entry, position) => (
          <GroupedItem {...position}>
            <LedgerEntryRow entry={entry} />
          </GroupedItem>
        )}
        skeleton={
          <RowListSkeleton>
            <SkeletonBlock height={128} />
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
