export const WALLET_ROUTES = {
  wallet: 'Wallet',
  earnings: 'UnreleasedEarnings',
  withdraw: 'Withdraw',
  withdrawals: 'Withdrawals',
  withdrawal: 'Withdrawal', // { withdrawalId }
};
