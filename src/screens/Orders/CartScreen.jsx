import { calculateOrderTotals } from '@dandali/common/orders.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { useCart, useRemoveUnavailableItems } from '../../api/cart';
import {
  Avatar,
  Button,
  Card,
  DetailScreen,
  EmptyState,
  Header,
  Notice,
  Row,
  showErrorToast,
  Text,
  useConfirm,
} from '../../components';
import { ORDER_ROUTES } from '../../utils/routes/shop';
import { BrowseShopButton } from './BrowseShopButton';
import { groupCartItems, hasInsufficientStock } from './cartGroups';
import { CartItemRow } from './CartItemRow';
import { TotalRow } from './OrderItems';
import { CartSkeleton } from './OrderSkeletons';

function CartGroup({ group }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const { seller, currency, items } = group;

  function confirmStockRisk() {
    return requestConfirmation({
      title: t('cart.stockWarning.title'),
      message: t('cart.stockWarning.message'),
      confirmLabel: t('cart.stockWarning.confirm'),
      cancelLabel: t('cart.stockWarning.cancel'),
      isDestructive: true,
    });
  }

  async function handleCheckout() {
    if (!items.some(hasInsufficientStock) || (await confirmStockRisk())) {
      navigation.navigate(ORDER_ROUTES.checkout, { groupId: group.id });
    }
  }

  return (
    <Card>
      <Row>
        <Avatar name={seller.name} url={seller.avatarUrl} size={28} />
        <Text variant="bodyStrong" role="heading" numberOfLines={1}>
          {seller.name}
        </Text>
      </Row>
      {items.map(item => (
        <CartItemRow key={item.id} item={item} />
      ))}
      <Divider bold />
      <TotalRow
        label={t('orders.subtotal')}
        amountMinor={calculateOrderTotals(items).subtotalMinor}
        currency={currency}
        hasEstimate
      />
      <Button
        label={t('checkout.title')}
        aria-label={t('cart.checkoutLabel', { name: seller.name })}
        requiresNetwork
        onPress={handleCheckout}
      />
    </Card>
  );
}

function UnavailableItemsNotice({ count }) {
  const { t } = useTranslation();
  const removeItems = useRemoveUnavailableItems();
  const action = (
    <Button
      variant="text"
      isCompact
      label={t('cart.removeUnavailable')}
      requiresNetwork
      isLoading={removeItems.isPending}
      onPress={() => removeItems.mutate(undefined, { onError: showErrorToast })}
    />
  );
  return (
    <Notice
      tone="warning"
      icon="tag-off-outline"
      message={t('cart.unavailable', { count })}
      action={action}
    />
  );
}

function CartContent({ cart }) {
  const { t } = useTranslation();
  const groups = groupCartItems(cart.items);
  return (
    <>
      {cart.unavailableCount > 0 ? (
        <UnavailableItemsNotice count={cart.unavailableCount} />
      ) : null}
      {groups.length > 1 ? (
        <Text variant="secondary">{t('cart.separateOrders')}</Text>
      ) : null}
      {groups.map(group => (
        <CartGroup key={group.id} group={group} />
      ))}
      {groups.length === 0 ? (
        <EmptyState
          icon="cart-outline"
          title={t('cart.empty.title')}
          message={t('cart.empty.message')}
          action={<BrowseShopButton />}
        />
      ) : null}
    </>
  );
}

export function CartScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useCart();
  const ordersButton = (
    <Button
      variant="text"
      isCompact
      label={t('orders.title')}
      onPress={() => navigation.navigate(ORDER_ROUTES.orders)}
    />
  );
  return (
    <DetailScreen
      query={query}
      header={<Header title={t('cart.title')} actions={ordersButton} />}
      skeleton={<CartSkeleton />}
      renderContent={cart => <CartContent cart={cart} />}
    />
  );
}
