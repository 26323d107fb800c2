import { FINANCE_ROUTES } from '../../utils/routes/finance';
import { DisputesScreen } from './DisputesScreen';
import { ExchangeRatesScreen } from './ExchangeRatesScreen';
import { FailedRefundsScreen } from './FailedRefundsScreen';
import { FinanceScreen } from './FinanceScreen';
import { WithdrawalQueueScreen } from './WithdrawalQueueScreen';
import { WithdrawalReviewScreen } from './WithdrawalReviewScreen';

export const FINANCE_SCREENS = {
  [FINANCE_ROUTES.finance]: () => FinanceScreen,
  [FINANCE_ROUTES.withdrawalQueue]: () => WithdrawalQueueScreen,
  [FINANCE_ROUTES.withdrawalReview]: () => WithdrawalReviewScreen,
  [FINANCE_ROUTES.disputes]: () => DisputesScreen,
  [FINANCE_ROUTES.failedRefunds]: () => FailedRefundsScreen,
  [FINANCE_ROUTES.exchangeRates]: () => ExchangeRatesScreen,
};
