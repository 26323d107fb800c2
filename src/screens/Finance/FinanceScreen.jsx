import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFinanceSummary } from '../../api/finance';
import { RADIUS } from '../../assets/theme';
import {
  DetailScreen,
  Header,
  Hero,
  Icon,
  Row,
  Skeleton,
  SkeletonBlock,
  Text,
} from '../../components';
import { Tile, TileGrid } from '../../components/controls/Tile';
import { formatNumber } from '../../utils/format';
import { FINANCE_ROUTES } from '../../utils/routes/finance';

function QueueTile({ count, routeName, ...props }) {
  const navigation = useNavigation();
  const countText = (
    <Text variant="title" color={count > 0 ? 'text' : 'textSecondary'}>
      {formatNumber(count)}
    </Text>
  );
  return (
    <Tile
      tone={count > 0 ? 'warning' : 'primary'}
      trailing={countText}
      onPress={() => navigation.navigate(routeName)}
      {...props}
    />
  );
}

function FinanceOverview({ summary }) {
  const { t } = useTranslation();
  const {
    withdrawalCount,
    disputeCount,
    failedRefundCount,
    expiringRateCount,
  } = summary;
  const taskCount =
    withdrawalCount + disputeCount + failedRefundCount + expiringRateCount;
  return (
    <>
      <Hero>
        <Text variant="title" color="onHero" role="heading">
          {t('finance.taskCount', { count: taskCount })}
        </Text>
        <Row align="flex-start">
          <Icon name="shield-account-outline" size={18} color="onHero" />
          <Text variant="secondary" color="onHero">
            {t('finance.auditNotice')}
          </Text>
        </Row>
      </Hero>
      <TileGrid>
        <QueueTile
          icon="bank-outline"
          title={t('finance.queue.title')}
          subtitle={t('finance.queue.subtitle')}
          count={withdrawalCount}
          routeName={FINANCE_ROUTES.withdrawalQueue}
        />
        <QueueTile
          icon="scale-balance"
          title={t('finance.disputes.title')}
          subtitle={t('finance.disputes.subtitle')}
          count={disputeCount}
          routeName={FINANCE_ROUTES.disputes}
        />
        <QueueTile
          icon="cash-refund"
          title={t('finance.refunds.title')}
          subtitle={t('finance.refunds.subtitle')}
          count={failedRefundCount}
          routeName={FINANCE_ROUTES.failedRefunds}
        />
        <QueueTile
          icon="swap-horizontal"
          title={t('finance.rates.title')}
          subtitle={t('finance.rates.subtitle')}
          count={expiringRateCount}
          routeName={FINANCE_ROUTES.exchangeRates}
        />
      </TileGrid>
    </>
  );
}

function FinanceSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={112} borderRadius={RADIUS.hero} />
      {[0, 1].map(rowIndex => (
        <Row key={rowIndex} justify="space-between">
          <SkeletonBlock width="48%" height={140} />
          <SkeletonBlock width="48%" height={140} />
        </Row>
      ))}
    </Skeleton>
  );
}

export function FinanceScreen() {
  const { t } = useTranslation();
  return (
    <DetailScreen
      query={useFinanceSummary()}
      header={<Header title={t('finance.title')} />}
      skeleton={<FinanceSkeleton />}
      renderContent={summary => <FinanceOverview summary={summary} />}
    />
  );
}
