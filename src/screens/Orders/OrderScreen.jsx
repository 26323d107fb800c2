import { CANCELLABLE_ORDER_STATUSES } from '@dandali/common/orders.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { ORDERS_KEY, useOrder } from '../../api/orders';
import {
  Card,
  Column,
  DetailScreen,
  Header,
  IconButton,
  IconCircle,
  ListGroup,
  ListRow,
  MemberRow,
  Row,
  Section,
  StepTracker,
  Text,
  useCopyText,
} from '../../components';
import { MessageButton } from '../../components/chat/MessageButton';
import { LinkedText } from '../../components/content/LinkedText';
import { DisputeButton } from '../../components/money/DisputeButton';
import { PurchaseSummary } from '../../components/money/PurchaseSummary';
import { ContentMenu } from '../../components/safety/ContentMenu';
import { SHOP_ROUTES } from '../../utils/routes/shop';
import { PurchaseReview } from '../Reviews/PurchaseReview';
import { FULFILMENT_ICONS } from '../Shop/listingLabels';
import { AddressCard, formatAddress } from './AddressCard';
import { CancelOrderButton, renderOrderFooter } from './OrderActions';
import { OrderItems } from './OrderItems';
import {
  describeOrderProgress,
  formatPickupLocations,
  getStatusLabel,
  listOrderSteps,
  STATUS_TONES,
} from './orderLabels';
import { OrderSkeleton } from './OrderSkeletons';

const STATUS_ICONS = {
  pending_payment: 'clock-outline',
  paid: 'package-variant-closed',
  delivered: 'package-variant-closed-check',
  cancelled: 'package-variant-closed-remove',
  refunded: 'cash-refund',
};

function OrderProgress({ order }) {
  const { t } = useTranslation();
  const { status, fulfilment, trackingNote } = order;
  return (
    <Card gap={14}>
      <Row gap={12} align="flex-start">
        <IconCircle
          name={
            status === 'shipped'
              ? FULFILMENT_ICONS[fulfilment]
              : STATUS_ICONS[status]
          }
          tone={STATUS_TONES[status]}
          size={46}
        />
        <Column flex={1} gap={2}>
          <Text variant="header" role="heading">
            {getStatusLabel(t, order)}
          </Text>
          <Text variant="secondary">{describeOrderProgress(t, order)}</Text>
        </Column>
      </Row>
      <StepTracker steps={listOrderSteps(t, order)} />
      {trackingNote ? (
        <>
          <Divider bold />
          <Row align="flex-start">
            <Column flex={1} gap={2}>
              <Text variant="secondary">{t('orders.trackingNote')}</Text>
              <LinkedText text={trackingNote} selectable />
            </Column>
            {order.role === 'buyer' ? (
              <ContentMenu
                targetType="trackingNote"
                targetId={order.id}
                author={order.counterparty}
                title={t('orders.trackingNote')}
              />
            ) : null}
          </Row>
        </>
      ) : null}
      {order.counterparty.isDeleted ? null : (
        <MessageButton
          reason="order"
          sourceId={order.id}
          label={t(`orders.messageActions.${order.role}`)}
          isCompact
        />
      )}
    </Card>
  );
}

function CopyAddressButton({ address }) {
  const { t } = useTranslation();
  const copyText = useCopyText();

  function handlePress() {
    copyText(
      `${address.name}\n${formatAddress(address)}`,
      t('orders.addressCopied'),
    );
  }

  return (
    <IconButton
      icon="content-copy"
      label={t('orders.copyAddress')}
      onPress={handlePress}
    />
  );
}

function OrderDestination({ order }) {
  const { t } = useTranslation();
  const { address } = order;
  if (order.fulfilment === 'pickup') {
    return (
      <Section title={t('shop.fulfilment.pickup')}>
        <ListGroup>
          <ListRow
            icon="map-marker-outline"
            title={formatPickupLocations(order.items)}
            subtitle={order.status === 'paid' ? t('orders.pickupAdvice') : null}
          />
        </ListGroup>
      </Section>
    );
  }
  return address ? (
    <Section title={t('orders.deliveryAddress')}>
      <AddressCard
        address={address}
        action={
          order.role === 'seller' ? (
            <CopyAddressButton address={address} />
          ) : null
        }
      />
    </Section>
  ) : null;
}

function OrderDetails({ order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { purchase } = order;
  const purchaseSummary = purchase ? (
    <PurchaseSummary purchase={purchase} />
  ) : null;
  // After a cancellation or during a dispute, the purchase summary is rendered first.
  const isPurchaseFirst = order.cancellationReason !== null || order.isDisputed;
  return (
    <>
      <OrderProgress order={order} />
      <PurchaseReview type="order" target={order} payee={order.counterparty} />
      {isPurchaseFirst ? purchaseSummary : null}
      <OrderItems
        order={order}
        onItemPress={({ listingId }) =>
          navigation.navigate(SHOP_ROUTES.detail, { listingId })
        }
      />
      <OrderDestination order={order} />
      {isPurchaseFirst ? null : purchaseSummary}
      <Section title={t(`orders.counterpartyTitles.${order.role}`)}>
        <ListGroup>
          <MemberRow member={order.counterparty} />
        </ListGroup>
      </Section>
      {purchase && order.status === 'shipped' ? (
        <DisputeButton purchase={purchase} invalidatedKeys={[ORDERS_KEY]} />
      ) : null}
      {CANCELLABLE_ORDER_STATUSES.includes(order.status) ? (
        <CancelOrderButton order={order} />
      ) : null}
    </>
  );
}

export function OrderScreen({ route }) {
  const { t } = useTranslation();
  const query = useOrder(route.params.orderId);
  const title = query.data
    ? t('orders.number', { number: query.data.number })
    : t('orders.detailTitle');
  return (
    <DetailScreen
      query={query}
      header={<Header title={title} />}
      skeleton={<OrderSkeleton />}
      renderContent={order => <OrderDetails key={order.id} order={order} />}
      renderFooter={renderOrderFooter}
    />
  );
}
