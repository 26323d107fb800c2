import { PURCHASES_KEY } from '../../api/purchases';
import { WALLET_KEY } from '../../api/wallet';
import { PAYMENT_ROUTES } from '../../utils/routes/payments';

const purchaseChange = {
  route: PAYMENT_ROUTES.receipt,
  invalidatedKeys: [PURCHASES_KEY, WALLET_KEY],
};
const disputeChange = { ...purchaseChange, icon: 'scale-balance' };

export const PAYMENT_NOTIFICATION_TYPES = {
  payment_failed: {
    ...purchaseChange,
    icon: 'credit-card-off-outline',
    tone: 'error',
  },
  refund_completed: { ...purchaseChange, icon: 'cash-refund', tone: 'success' },
  payout_released: {
    ...purchaseChange,
    icon: 'wallet-plus-outline',
    tone: 'success',
  },
  dispute_opened: { ...disputeChange, tone: 'warning' },
  dispute_answered: { ...disputeChange, tone: 'warning' },
  dispute_refunded: { ...disputeChange, tone: 'primary' },
  dispute_released: { ...disputeChange, tone: 'primary' },
};
