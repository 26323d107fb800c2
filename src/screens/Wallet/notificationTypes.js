import { WALLET_ROUTES } from '../../utils/routes/wallet';

export const WALLET_NOTIFICATION_TYPES = {
  referral_rewarded: {
    icon: 'gift-outline',
    tone: 'warning',
    route: WALLET_ROUTES.wallet,
    invalidatedKeys: [],
  },
};
