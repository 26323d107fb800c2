import { FINANCE_KEY } from '../../api/finance';
import { FINANCE_ROUTES } from '../../utils/routes/finance';

const staffTask = { tone: 'warning', invalidatedKeys: [FINANCE_KEY] };

export const FINANCE_NOTIFICATION_TYPES = {
  withdrawal_requested: {
    ...staffTask,
    icon: 'bank-outline',
    route: FINANCE_ROUTES.withdrawalReview,
  },
  dispute_queued: {
    ...staffTask,
    icon: 'scale-balance',
    route: FINANCE_ROUTES.disputes,
  },
  refund_failed: {
    ...staffTask,
    icon: 'cash-refund',
    route: FINANCE_ROUTES.failedRefunds,
  },
  rates_expiring: {
    ...staffTask,
    icon: 'swap-horizontal',
    route: FINANCE_ROUTES.exchangeRates,
  },
};
