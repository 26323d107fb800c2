import { WITHDRAWALS_KEY } from '../../api/wallet';
import { WALLET_ROUTES } from '../../utils/routes/wallet';

const withdrawalChange = {
  icon: 'bank-outline',
  route: WALLET_ROUTES.withdrawal,
  invalidatedKeys: [WITHDRAWALS_KEY],
};

export const WALLET_NOTIFICATION_TYPES = {
  referral_rewarded: {
    icon: 'gift-outline',
    tone: 'warning',
    route: WALLET_ROUTES.wallet,
    invalidatedKeys: [],
  },
  withdrawal_approved: { ...withdrawalChange, tone: 'primary' },
  withdrawal_paid: { ...withdrawalChange, tone: 'success' },
  withdrawal_rejected: { ...withdrawalChange, tone: 'error' },
};
