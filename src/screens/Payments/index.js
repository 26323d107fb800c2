import { PAYMENT_ROUTES } from '../../utils/routes/payments';
import { PaymentScreen } from './PaymentScreen';
import { ReceiptScreen } from './ReceiptScreen';

export const PAYMENT_SCREENS = {
  [PAYMENT_ROUTES.payment]: () => PaymentScreen,
  [PAYMENT_ROUTES.receipt]: () => ReceiptScreen,
};
