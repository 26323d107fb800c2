import { PAYMENT_ROUTES } from '../../utils/routes/payments';
import { PaymentScreen } from './PaymentScreen';

export const PAYMENT_SCREENS = {
  [PAYMENT_ROUTES.payment]: () => PaymentScreen,
};
