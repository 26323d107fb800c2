import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, Column, Row, StepTracker, Text } from '../../components';
import { formatDay } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { ORDER_ROUTES } from '../../utils/routes/shop';
import { ListingThumbnail } from '../Shop/ListingImage';
import { formatCost } from '../Shop/listingLabels';
import { listOrderSteps } from './orderLabels';
import { OrderStatusTag } from './OrderStatusTag';

export function OrderCard({ order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [firstItem, ...otherItems] = order.items;
  const { name } = order.counterparty;
  const isInProgress = order.status === 'paid' || order.status === 'shipped';
  return (
    <Card
      onPress={() =>
        navigation.navigate(ORDER_ROUTES.order, { orderId: order.id })
      }
    >
      <Row justify="space-between">
        <Text variant="secondary">
          {joinDetails(
            t('orders.number', { number: order.number }),
            formatDay(order.createdAt),
          )}
        </Text>
        <OrderStatusTag order={order} />
      </Row>
      <Row gap={12}>
        <ListingThumbnail listing={firstItem} />
        <Column flex={1} gap={1}>
          <Text variant="label" numberOfLines={2}>
            {t('orders.itemSummary', {
              title: firstItem.title,
              count: otherItems.length,
            })}
          </Text>
          <Text variant="secondary" numberOfLines={1}>
            {order.role === 'buyer'
              ? t('orders.fromSeller', { name })
              : t('orders.forBuyer', { name })}
          </Text>
          <Text variant="heading">
            {formatCost(t, order.totalMinor, order.currency)}
          </Text>
        </Column>
      </Row>
      {isInProgress ? <StepTracker steps={listOrderSteps(t, order)} /> : null}
    </Card>
  );
}
