import { ORDER_DEPENDENT_KEYS, ORDERS_KEY } from '../../api/orders';
import { ORDER_ROUTES } from '../../utils/routes/shop';

const statusChange = {
  route: ORDER_ROUTES.order,
  invalidatedKeys: [ORDERS_KEY],
  tone: 'primary',
};
const deadlineWarning = {
  ...statusChange,
  icon: 'clock-alert-outline',
  tone: 'warning',
};
const stockChange = {
  route: ORDER_ROUTES.order,
  invalidatedKeys: ORDER_DEPENDENT_KEYS,
};
const cancellation = {
  ...stockChange,
  icon: 'package-variant-closed-remove',
  tone: 'error',
};

export const ORDER_NOTIFICATION_TYPES = {
  order_received: {
    ...stockChange,
    icon: 'package-variant-closed',
    tone: 'success',
  },
  order_shipped: { ...statusChange, icon: 'truck-outline' },
  order_handed_over: { ...statusChange, icon: 'handshake-outline' },
  order_delivered: { ...statusChange, icon: 'package-variant-closed-check' },
  order_shipping_due: deadlineWarning,
  order_confirmation_due: deadlineWarning,
  order_sold_out: cancellation,
  order_cancelled: cancellation,
  sale_cancelled: cancellation,
};
