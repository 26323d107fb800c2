export const FINANCE_ROUTES = {
  finance: 'Finance',
  withdrawalQueue: 'WithdrawalQueue',
  withdrawalReview: 'WithdrawalReview', // { withdrawalId }
  disputes: 'Disputes',
  failedRefunds: 'FailedRefunds',
  exchangeRates: 'ExchangeRates',
};
