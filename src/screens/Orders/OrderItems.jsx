import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { Card, Column, Row, Text, Touchable } from '../../components';
import { DetailRow } from '../../components/money/DetailRow';
import { PriceEstimate } from '../../components/money/PriceEstimate';
import { ListingThumbnail } from '../Shop/ListingImage';
import { formatCost } from '../Shop/listingLabels';

export function TotalRow({ label, amountMinor, currency, hasEstimate }) {
  const { t } = useTranslation();
  return (
    <Row justify="space-between" align="flex-start">
      <Text variant="heading">{label}</Text>
      <Column align="flex-end">
        <Text variant="heading">{formatCost(t, amountMinor, currency)}</Text>
        {hasEstimate ? (
          <PriceEstimate amountMinor={amountMinor} currency={currency} />
        ) : null}
      </Column>
    </Row>
  );
}

function ItemRow({ item, currency, onPress }) {
  const { t } = useTranslation();
  const content = (
    <Row gap={12}>
      <ListingThumbnail listing={item} size={52} />
      <Column flex={1}>
        <Text numberOfLines={2}>{item.title}</Text>
        <Row justify="space-between">
          <Text variant="secondary">
            {t('orders.quantity', { qty: item.qty })}
          </Text>
          <Text variant="label">
            {formatCost(t, item.priceMinor * item.qty, currency)}
          </Text>
        </Row>
      </Column>
    </Row>
  );
  return onPress ? (
    <Touchable onPress={() => onPress(item)}>{content}</Touchable>
  ) : (
    content
  );
}

/** The items, delivery fee and total of an order, placed or not. `children` are further rows. */
export function OrderItems({ order, onItemPress, children }) {
  const { t } = useTranslation();
  const { items, fulfilment, deliveryFeeMinor, totalMinor, currency } = order;
  return (
    <Card>
      {items.map(item => (
        <ItemRow
          key={item.listingId}
          item={item}
          currency={currency}
          onPress={onItemPress}
        />
      ))}
      <Divider bold />
      <DetailRow
        label={t(`shop.fulfilment.${fulfilment}`)}
        value={formatCost(t, deliveryFeeMinor, currency)}
      />
      <TotalRow
        label={t('orders.total')}
        amountMinor={totalMinor}
        currency={currency}
      />
      {children}
    </Card>
  );
}
