import { ORDER_ROUTES } from '../../utils/routes/shop';
import { CartScreen } from './CartScreen';
import { CheckoutScreen } from './CheckoutScreen';
import { OrderScreen } from './OrderScreen';
import { OrdersScreen, SellerOrdersScreen } from './OrdersScreen';

export const ORDER_SCREENS = {
  [ORDER_ROUTES.cart]: () => CartScreen,
  [ORDER_ROUTES.checkout]: () => CheckoutScreen,
  [ORDER_ROUTES.orders]: () => OrdersScreen,
  [ORDER_ROUTES.sellerOrders]: () => SellerOrdersScreen,
  [ORDER_ROUTES.order]: () => OrderScreen,
};
