import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFinanceSummary } from '../../api/finance';
import {
  DetailScreen,
  Header,
  ListGroup,
  ListRow,
  Notice,
  RowListSkeleton,
  Tag,
} from '../../components';
import { formatNumber } from '../../utils/format';
import { FINANCE_ROUTES } from '../../utils/routes/finance';

function QueueRow({ routeName, count, ...props }) {
  const navigation = useNavigation();
  return (
    <ListRow
      trailing={
        count > 0 ? <Tag tone="warning" label={formatNumber(count)} /> : null
      }
      onPress={() => navigation.navigate(routeName)}
      {...props}
    />
  );
}

export function FinanceScreen() {
  const { t } = useTranslation();
  return (
    <DetailScreen
      query={useFinanceSummary()}
      header={<Header title={t('finance.title')} />}
      skeleton={<RowListSkeleton />}
      renderContent={summary => (
        <>
          <ListGroup>
            <QueueRow
              icon="bank-outline"
              title={t('finance.queue.title')}
              subtitle={t('finance.queue.subtitle')}
              count={summary.withdrawalCount}
              routeName={FINANCE_ROUTES.withdrawalQueue}
            />
            <QueueRow
              icon="scale-balance"
              title={t('finance.disputes.title')}
              subtitle={t('finance.disputes.subtitle')}
              count={summary.disputeCount}
              routeName={FINANCE_ROUTES.disputes}
            />
            <QueueRow
              icon="cash-refund"
              title={t('finance.refunds.title')}
              subtitle={t('finance.refunds.subtitle')}
              count={summary.failedRefundCount}
              routeName={FINANCE_ROUTES.failedRefunds}
            />
            <QueueRow
              icon="swap-horizontal"
              title={t('finance.rates.title')}
              subtitle={t('finance.rates.subtitle')}
              count={summary.expiringRateCount}
              routeName={FINANCE_ROUTES.exchangeRates}
            />
          </ListGroup>
          <Notice
            icon="shield-account-outline"
            message={t('finance.auditNotice')}
          />
        </>
      )}
    />
  );
}
