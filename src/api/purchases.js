import { useQueryClient } from '@tanstack/react-query';
import { nanoid } from 'nanoid/non-secure';
import { updateCachedItem } from './cachedItems';
import { useSocketEvent } from './context';
import { useApiMutation, useApiQuery } from './hooks';
import { invalidateQueries } from './invalidation';

export const PURCHASES_KEY = ['purchases'];

export function usePurchase(purchaseId) {
  return useApiQuery({
    queryKey: [...PURCHASES_KEY, purchaseId],
    path: `/purchases/${purchaseId}`,
    staleTime: 0,
  });
}

/** Invalidates the purchase, and the order, booking or backing that shares its id. */
export function invalidatePurchase(queryClient, purchaseId) {
  invalidateQueries(queryClient, {
    predicate: query => query.queryKey.includes(purchaseId),
  });
}

/** Approving a mobile money payment over USSD drops the data connection, and `purchase:changed` is not replayed. */
export function useRefetchPurchaseOnConnect(purchaseId) {
  const queryClient = useQueryClient();
  useSocketEvent('connect', () => invalidatePurchase(queryClient, purchaseId));
}

function usePurchaseCacheUpdate() {
  const queryClient = useQueryClient();
  return purchase =>
    updateCachedItem(queryClient, {
      queryKey: PURCHASES_KEY,
      itemId: purchase.id,
      changes: purchase,
    });
}

/** Each press is a new attempt with its own key; the server resumes an attempt that is still pending. */
export function useStartPayment(purchaseId) {
  const queryClient = useQueryClient();
  return useApiMutation({
    sendRequest: client =>
      client.post(`/purchases/${purchaseId}/payments`, {
        idempotencyKey: nanoid(),
      }),
    onSuccess: () =>
      updateCachedItem(queryClient, {
        queryKey: PURCHASES_KEY,
        itemId: purchaseId,
        changes: { paymentStatus: 'pending' },
      }),
    invalidatedKeys: [PURCHASES_KEY],
  });
}

export function useVerifyPurchase(purchaseId) {
  return useApiMutation({
    sendRequest: client => client.post(`/purchases/${purchaseId}/verify`, {}),
    onSuccess: usePurchaseCacheUpdate(),
    // A delayed reply can overwrite the result of a webhook that has already been fetched.
    invalidatedKeys: [[...PURCHASES_KEY, purchaseId]],
  });
}

export function useOpenDispute(purchaseId, invalidatedKeys) {
  return useApiMutation({
    sendRequest: (client, values) =>
      client.post(`/purchases/${purchaseId}/dispute`, values),
    onSuccess: usePurchaseCacheUpdate(),
    invalidatedKeys,
  });
}

export function useRespondToDispute(purchaseId) {
  return useApiMutation({
    sendRequest: (client, values) =>
      client.put(`/purchases/${purchaseId}/dispute/response`, values),
    onSuccess: usePurchaseCacheUpdate(),
  });
}
