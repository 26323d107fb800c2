import { useTranslation } from 'react-i18next';
import { EmptyState, ListGroup, Text } from '../../components';
import { PurchaseDetails } from '../../components/money/PurchaseSummary';
import { formatMoney } from '../../utils/money';
import { PurchaseRow } from './PurchaseRow';

const STAGE_ARTWORK = {
  verifying: { icon: 'credit-card-search-outline', tone: 'primary' },
  pending: { icon: 'clock-outline', tone: 'warning' },
  failed: { icon: 'credit-card-remove-outline', tone: 'error' },
  paid: { icon: 'check-bold', tone: 'success' },
  refunded: { icon: 'cash-refund', tone: 'warning' },
  cancelled: { icon: 'timer-off-outline', tone: 'neutral' },
};

export function PaymentOutcome({ purchase, stage }) {
  const { t } = useTranslation();
  const { status, charge } = purchase;
  const isUnpaid = status === 'unpaid';
  return (
    <>
      <EmptyState
        {...STAGE_ARTWORK[stage]}
        title={t(`payment.stages.${stage}.title`)}
        message={t(`payment.stages.${stage}.message`, {
          context: purchase.type,
        })}
      />
      <ListGroup>
        <PurchaseRow
          purchase={purchase}
          trailing={
            isUnpaid ? (
              <Text variant="heading">
                {formatMoney(charge.amountMinor, charge.currency)}
              </Text>
            ) : null
          }
        />
      </ListGroup>
      {isUnpaid ? null : <PurchaseDetails purchase={purchase} />}
    </>
  );
}
