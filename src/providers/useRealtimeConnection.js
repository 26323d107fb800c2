import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { ACCOUNT_KEY, useAccount, useAccountCacheUpdate } from '../api/account';
import { useApi, useSocketEvent } from '../api/context';
import { invalidateQueryKeys } from '../api/invalidation';
import { NOTIFICATIONS_KEY } from '../api/notifications';
import { invalidatePurchase } from '../api/purchases';
import { maintainConnection } from '../api/socket';
import { WALLET_KEY } from '../api/wallet';
import { useIsOnline } from './DeviceProvider';

function useExchangeRateUpdates() {
  const { data: account, refetch } = useAccount();
  const updateAccountCache = useAccountCacheUpdate();
  // Every connected member receives this event, so a refetch by all of them would overload the server.
  useSocketEvent('rates:changed', ({ currency, exchangeRates }) => {
    const canPaymentCurrencyChange =
      currency === account?.currency && currency !== account.paymentCurrency;
    if (canPaymentCurrencyChange) {
      refetch();
    } else {
      updateAccountCache({ exchangeRates });
    }
  });
}

/** Holds the socket open while online, and keeps the coin balance, unread count, purchases and exchange rates current. */
export function useRealtimeConnection() {
  const api = useApi();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const hasConnectedRef = useRef(false);
  useExchangeRateUpdates();

  useEffect(
    () => (isOnline ? maintainConnection(api) : undefined),
    [api, isOnline],
  );

  useSocketEvent('connect', () => {
    // Events emitted while the socket was down are not replayed.
    if (hasConnectedRef.current) {
      invalidateQueryKeys(queryClient, [
        ACCOUNT_KEY,
        NOTIFICATIONS_KEY,
        WALLET_KEY,
      ]);
    }
    hasConnectedRef.current = true;
  });

  useSocketEvent('wallet:changed', () =>
    invalidateQueryKeys(queryClient, [ACCOUNT_KEY, WALLET_KEY]),
  );
  useSocketEvent('purchase:changed', ({ purchaseId }) =>
    invalidatePurchase(queryClient, purchaseId),
  );
}
