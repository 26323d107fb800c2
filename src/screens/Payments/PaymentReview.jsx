import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { Column, ListGroup, ListRow, Text } from '../../components';
import { AmountHero } from '../../components/money/AmountHero';
import { CardUnavailableNotice } from '../../components/money/CardUnavailableNotice';
import { DetailRow } from '../../components/money/DetailRow';
import { formatDay, formatTime, isToday } from '../../utils/dates';
import { formatCoins, formatMoney } from '../../utils/money';
import { PurchaseRow } from './PurchaseRow';

function describeDeadline(t, expiresAt) {
  const time = formatTime(expiresAt);
  return isToday(expiresAt)
    ? t('payment.review.dueToday', { time })
    : t('payment.review.dueOn', { time, day: formatDay(expiresAt) });
}

export function PaymentReview({ purchase }) {
  const { t } = useTranslation();
  const { type, price, charge, coinsUsed, expiresAt } = purchase;
  const chargeText = formatMoney(charge.amountMinor, charge.currency);
  return (
    <>
      <AmountHero
        label={t('payment.review.youPay')}
        amount={chargeText}
        caption={describeDeadline(t, expiresAt)}
      />
      <CardUnavailableNotice />
      <ListGroup>
        <PurchaseRow purchase={purchase} />
        <Column gap={10} style={styles.breakdown}>
          <DetailRow
            label={t('payment.review.amount')}
            value={formatMoney(price.amountMinor, price.currency)}
          />
          {coinsUsed > 0 ? (
            <DetailRow
              label={t('purchase.coins')}
              value={`−${formatCoins(coinsUsed)}`}
              color="success"
            />
          ) : null}
          <Divider bold />
          <DetailRow
            label={t('payment.review.total')}
            value={chargeText}
            variant="heading"
          />
          {charge.currency === price.currency ? null : (
            <Text variant="secondary">{t('payment.review.converted')}</Text>
          )}
        </Column>
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="shield-check-outline"
          tone="success"
          title={t('payment.review.protectionTitle')}
          subtitle={t(`payment.review.protection.${type}`)}
        />
        <ListRow
          icon="lock-outline"
          title={t('payment.review.privacyTitle')}
          subtitle={t('payment.review.privacy')}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  breakdown: { padding: 14 },
});
