import {
  calculateMaxOrderCoins,
  calculateOrderTotals,
  checkoutSchema,
  hasFulfilmentMethod,
} from '@dandali/common/orders.js';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../api/account';
import { useCachedCart } from '../../api/cart';
import { ORDER_DEPENDENT_KEYS, useCreateOrder } from '../../api/orders';
import { usePricing } from '../../api/pricing';
import {
  DetailScreen,
  EmptyState,
  FormScreen,
  Header,
  IconButton,
  Notice,
  Section,
  showToast,
  useApiForm,
} from '../../components';
import { CardUnavailableNotice } from '../../components/money/CardUnavailableNotice';
import { DetailRow } from '../../components/money/DetailRow';
import { FormSkeleton } from '../../components/states/Skeleton';
import { formatCoins } from '../../utils/money';
import { PAYMENT_ROUTES } from '../../utils/routes/payments';
import { ORDER_ROUTES } from '../../utils/routes/shop';
import { AddressCard } from './AddressCard';
import { BrowseShopButton } from './BrowseShopButton';
import {
  groupCartItems,
  hasInsufficientStock,
  listFulfilmentOptions,
} from './cartGroups';
import { AddressFields, CoinFields, FulfilmentField } from './CheckoutFields';
import { OrderItems, TotalRow } from './OrderItems';

/** Returns the order that `group` gives with `fulfilment`. Items that do not offer it stay in the cart. */
function buildDraftOrder(group, fulfilment) {
  const items = group.items.filter(item =>
    hasFulfilmentMethod(item, fulfilment),
  );
  const totals = calculateOrderTotals(items, fulfilment);
  const { currency } = group;
  return {
    ...totals,
    items,
    fulfilment,
    currency,
    price: { amountMinor: totals.totalMinor, currency },
  };
}

function buildEmptyAddress({ name, phone, country }) {
  return {
    name,
    phone: phone ?? '',
    country,
    city: '',
    directions: '',
    postcode: '',
  };
}

function useCheckoutForm({ group, defaultValues }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const createOrder = useCreateOrder();

  function placeOrder(values) {
    const { items, price } = buildDraftOrder(group, values.fulfilment);
    return createOrder.mutateAsync({
      ...values,
      items: items.map(({ listingId, qty }) => ({ listingId, qty })),
      expectedTotal: price,
    });
  }

  function handlePlaced(order) {
    const params = { orderId: order.id };
    if (order.status === 'pending_payment') {
      navigation.replace(PAYMENT_ROUTES.payment, {
        purchaseId: order.id,
        invalidatedKeys: ORDER_DEPENDENT_KEYS,
        nextRoute: { name: ORDER_ROUTES.order, params },
      });
      return;
    }
    navigation.replace(ORDER_ROUTES.order, params);
    if (order.status === 'paid') {
      showToast(t('checkout.freeOrderPlaced'));
    }
  }

  return useApiForm({
    schema: checkoutSchema,
    defaultValues,
    onSubmit: placeOrder,
    onSuccess: handlePlaced,
  });
}

function CheckoutForm({ group, account, lastAddress }) {
  const { t } = useTranslation();
  const { rates, estimateCharge } = usePricing();
  const [isEditingAddress, setIsEditingAddress] = useState(!lastAddress);
  const options = listFulfilmentOptions(group.items);
  const form = useCheckoutForm({
    group,
    defaultValues: {
      fulfilment: options[0].fulfilment,
      address: lastAddress ?? buildEmptyAddress(account),
      coins: null,
    },
  });
  const [fulfilment, enteredCoins] = useWatch({
    control: form.methods.control,
    name: ['fulfilment', 'coins'],
  });

  const order = buildDraftOrder(group, fulfilment);
  const isFree = order.totalMinor === 0;
  const excludedCount = group.items.length - order.items.length;
  const maxCoins = Math.min(
    account.coinBalance,
    calculateMaxOrderCoins(order.price, rates),
  );
  const coins = Math.min(enteredCoins || 0, maxCoins);
  const charge = estimateCharge(order.price, coins) ?? order.price;

  function renderAddress() {
    if (isEditingAddress) {
      return <AddressFields />;
    }
    const editButton = (
      <IconButton
        icon="pencil-outline"
        label={t('checkout.address.change')}
        onPress={() => setIsEditingAddress(true)}
      />
    );
    return (
      <Section title={t('orders.deliveryAddress')}>
        <AddressCard address={lastAddress} action={editButton} />
      </Section>
    );
  }

  return (
    <FormScreen
      form={form}
      header={
        <Header
          title={t('checkout.title')}
          subtitle={t('orders.fromSeller', { name: group.seller.name })}
        />
      }
      submitLabel={
        isFree ? t('checkout.placeFreeOrder') : t('checkout.continueToPayment')
      }
      footer={
        isFree ? null : <TotalRow label={t('checkout.toPay')} {...charge} />
      }
    >
      {isFree ? null : <CardUnavailableNotice />}
      {order.items.some(hasInsufficientStock) ? (
        <Notice
          tone="warning"
          icon="alert-outline"
          message={t('cart.stockWarning.message')}
        />
      ) : null}
      <FulfilmentField options={options} currency={group.currency} />
      {excludedCount > 0 ? (
        <Notice
          tone="warning"
          message={t(`checkout.excludedItems.${fulfilment}`, {
            count: excludedCount,
          })}
        />
      ) : null}
      {fulfilment === 'delivery' ? (
        renderAddress()
      ) : (
        <Notice icon="message-outline" message={t('checkout.pickupNotice')} />
      )}
      <CoinFields coinBalance={account.coinBalance} maxCoins={maxCoins} />
      <Section title={t('checkout.summary')}>
        <OrderItems order={order}>
          {coins > 0 ? (
            <DetailRow label={t('purchase.coins')} value={formatCoins(coins)} />
          ) : null}
        </OrderItems>
      </Section>
    </FormScreen>
  );
}

/**
 * Returns the cart group with `groupId`, or its last value once it has left the cart.
 * Placing the order removes it, and the form must remain for a retry if the reply was lost.
 */
function useCartGroup(cart, groupId) {
  const group = useMemo(
    () => groupCartItems(cart?.items ?? []).find(({ id }) => id === groupId),
    [cart, groupId],
  );
  const [lastGroup, setLastGroup] = useState(group);
  if (group && group !== lastGroup) {
    setLastGroup(group);
  }
  return group ?? lastGroup;
}

export function CheckoutScreen({ route }) {
  const { t } = useTranslation();
  const accountQuery = useAccount();
  const cartQuery = useCachedCart();
  const group = useCartGroup(cartQuery.data, route.params.groupId);
  if (group && accountQuery.data) {
    return (
      <CheckoutForm
        group={group}
        account={accountQuery.data}
        lastAddress={cartQuery.data.lastAddress}
      />
    );
  }
  return (
    <DetailScreen
      query={group ? accountQuery : cartQuery}
      header={<Header title={t('checkout.title')} />}
      skeleton={<FormSkeleton />}
      renderContent={() => (
        <EmptyState
          icon="cart-outline"
          title={t('checkout.empty.title')}
          message={t('checkout.empty.message')}
          action={<BrowseShopButton />}
        />
      )}
    />
  );
}
