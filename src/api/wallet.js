import { ACCOUNT_KEY, useAccountCacheUpdate } from './account';
import { useApiMutation, useApiQuery, usePagedQuery } from './hooks';
import { useIdempotencyKey } from './idempotency';

export const WALLET_KEY = ['wallet'];
export const WITHDRAWALS_KEY = [...WALLET_KEY, 'withdrawals'];

export function useWallet() {
  return usePagedQuery({
    queryKey: WALLET_KEY,
    path: '/wallet',
    meta: { isPinned: true },
  });
}

export function useUnreleasedEarnings() {
  return usePagedQuery({
    queryKey: [...WALLET_KEY, 'earnings'],
    path: '/wallet/earnings',
  });
}

export function useUpdateCurrency() {
  return useApiMutation({
    sendRequest: (client, currency) => client.patch('/me', { currency }),
    onSuccess: useAccountCacheUpdate(),
  });
}

export function useWithdrawals() {
  return usePagedQuery({
    queryKey: [...WITHDRAWALS_KEY, 'list'],
    path: '/withdrawals',
  });
}

export function useWithdrawal(withdrawalId) {
  return useApiQuery({
    queryKey: [...WITHDRAWALS_KEY, withdrawalId],
    path: `/withdrawals/${withdrawalId}`,
  });
}

export function useCreateWithdrawal() {
  const idempotencyKey = useIdempotencyKey();
  return useApiMutation({
    sendRequest: (client, values) =>
      client.post('/withdrawals', { ...values, idempotencyKey }),
    invalidatedKeys: [ACCOUNT_KEY, WALLET_KEY],
  });
}
