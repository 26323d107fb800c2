import { usePagedQuery } from './hooks';

export const WALLET_KEY = ['wallet'];

export function useWallet() {
  return usePagedQuery({
    queryKey: WALLET_KEY,
    path: '/wallet',
    meta: { isPinned: true },
  });
}
