import { useTranslation } from 'react-i18next';
import { useRefetchPurchaseOnConnect } from '../../api/purchases';
import { formatDay, formatLongDate, formatTime } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { formatCoins, formatMoney, formatReference } from '../../utils/money';
import { Card } from '../content/Card';
import { Notice } from '../content/Notice';
import { Tag } from '../content/Tag';
import { Text } from '../content/Text';
import { Row } from '../layout/Flex';
import { DetailRow } from './DetailRow';
import { DisputeCard } from './DisputeCard';

function describeStatus(t, { status, isBuyer, refunds, dispute }) {
  if (status === 'unpaid') {
    return { label: t('purchase.status.unpaid'), tone: 'warning' };
  }
  if (status === 'cancelled' || status === 'refunded') {
    if (refunds.some(refund => !refund.isConfirmed)) {
      return { label: t('purchase.status.refundPending'), tone: 'warning' };
    }
    return status === 'cancelled' && refunds.length === 0
      ? { label: t('purchase.status.cancelled') }
      : { label: t('purchase.status.refunded') };
  }
  if (dispute?.status === 'open') {
    return { label: t('purchase.status.onHold'), tone: 'warning' };
  }
  if (isBuyer) {
    return { label: t('purchase.status.paid'), tone: 'success' };
  }
  return status === 'paid_out'
    ? { label: t('purchase.status.released'), tone: 'success' }
    : { label: t('purchase.status.unreleased'), tone: 'primary' };
}

function RefundNotice({ refund }) {
  const { t } = useTranslation();
  const amount = formatMoney(refund.amountMinor, refund.currency);
  return refund.isConfirmed ? (
    <Notice
      tone="success"
      icon="check-circle-outline"
      message={t('purchase.refundConfirmed', { amount })}
    />
  ) : (
    <Notice
      tone="warning"
      icon="clock-outline"
      message={t('purchase.refundPending', { amount })}
    />
  );
}

function BuyerDetails({ purchase }) {
  const { t } = useTranslation();
  const { status, coinsUsed, charge, paidAt, paymentId, refunds } = purchase;
  const hasReturnedCoins =
    coinsUsed > 0 && (status === 'cancelled' || status === 'refunded');
  return (
    <>
      {coinsUsed > 0 ? (
        <DetailRow label={t('purchase.coins')} value={formatCoins(coinsUsed)} />
      ) : null}
      {charge ? (
        <DetailRow
          label={t('purchase.card')}
          value={formatMoney(charge.amountMinor, charge.currency)}
        />
      ) : null}
      {paidAt ? (
        <DetailRow
          label={t('purchase.date')}
          value={joinDetails(formatDay(paidAt), formatTime(paidAt))}
        />
      ) : null}
      {paymentId ? (
        <DetailRow
          label={t('purchase.reference')}
          value={formatReference(paymentId)}
          selectable
        />
      ) : null}
      {refunds.map(refund => (
        <RefundNotice key={refund.id} refund={refund} />
      ))}
      {hasReturnedCoins ? (
        <Notice
          tone="success"
          icon="wallet-outline"
          message={t('purchase.coinsReturned', { count: coinsUsed })}
        />
      ) : null}
    </>
  );
}

function PayeeDetails({ purchase }) {
  const { t } = useTranslation();
  const { status, payoutCoins, payoutDueAt, dispute } = purchase;
  if (status === 'cancelled' || status === 'refunded') {
    return <Text color="textSecondary">{t('purchase.noEarnings')}</Text>;
  }
  const isScheduled =
    status === 'paid' && payoutDueAt && dispute?.status !== 'open';
  return (
    <>
      <DetailRow
        label={t('purchase.youEarn')}
        value={formatCoins(payoutCoins)}
      />
      {isScheduled ? (
        <DetailRow
          label={t('purchase.releaseDate')}
          value={formatLongDate(payoutDueAt)}
        />
      ) : null}
    </>
  );
}

/** The payment, refunds and dispute of `purchase` for its buyer, or the earnings and dispute for its payee. */
export function PurchaseDetails({ purchase }) {
  const { t } = useTranslation();
  const Details = purchase.isBuyer ? BuyerDetails : PayeeDetails;
  return (
    <>
      {purchase.dispute ? <DisputeCard purchase={purchase} /> : null}
      {purchase.price.amountMinor > 0 ? (
        <Card gap={10}>
          <Row justify="space-between" canWrap>
            <Text variant="heading" role="heading">
              {purchase.isBuyer
                ? t('purchase.payment')
                : t('purchase.earnings')}
            </Text>
            <Tag {...describeStatus(t, purchase)} />
          </Row>
          <Details purchase={purchase} />
        </Card>
      ) : null}
    </>
  );
}

/** PurchaseDetails for the detail screen of an order or booking, which it keeps current. */
export function PurchaseSummary({ purchase }) {
  useRefetchPurchaseOnConnect(purchase.id);
  return <PurchaseDetails purchase={purchase} />;
}
