import { useQueryClient } from '@tanstack/react-query';
import { findListedItem, updateCachedItem } from './cachedItems';
import { CART_KEY } from './cart';
import { useApiMutation, useApiQuery, usePagedQuery } from './hooks';
import { useIdempotencyKey } from './idempotency';
import { invalidateQueries } from './invalidation';
import { LISTINGS_KEY } from './listings';

export const ORDERS_KEY = ['orders'];
/** Paying for or cancelling an order changes the stock of its listings. */
export const ORDER_DEPENDENT_KEYS = [ORDERS_KEY, LISTINGS_KEY];
const ORDER_LIST_KEY = [...ORDERS_KEY, 'list'];

export function useOrders({ role, group }) {
  return usePagedQuery({
    queryKey: ORDER_LIST_KEY,
    path: '/orders',
    params: { role, group },
    meta: { isPinned: true },
  });
}

/** Starts from the order's row in a cached list, so that it opens offline. That row has no `purchase`. */
export function useOrder(orderId) {
  const listedOrder = findListedItem(useQueryClient(), {
    queryKey: ORDER_LIST_KEY,
    itemId: orderId,
  });
  return useApiQuery({
    queryKey: [...ORDERS_KEY, 'detail', orderId],
    path: `/orders/${orderId}`,
    initialData: listedOrder?.item,
    initialDataUpdatedAt: listedOrder?.fetchedAt,
    staleTime: 0,
  });
}

export function useCreateOrder() {
  const idempotencyKey = useIdempotencyKey();
  return useApiMutation({
    sendRequest: (client, values) =>
      client.post('/orders', { ...values, idempotencyKey }),
    invalidatedKeys: [CART_KEY, ...ORDER_DEPENDENT_KEYS],
  });
}

function useOrderAction(orderId, action, invalidatedKeys = []) {
  const queryClient = useQueryClient();
  return useApiMutation({
    sendRequest: (client, values = {}) =>
      client.post(`/orders/${orderId}/${action}`, values),
    onSuccess: order =>
      updateCachedItem(queryClient, {
        queryKey: ORDERS_KEY,
        itemId: orderId,
        changes: order,
      }),
    onError: () => {
      invalidateQueries(queryClient, {
        queryKey: [...ORDERS_KEY, 'detail', orderId],
      });
    },
    invalidatedKeys: [ORDER_LIST_KEY, ...invalidatedKeys],
  });
}

export function useCancelOrder(orderId) {
  return useOrderAction(orderId, 'cancel', [LISTINGS_KEY]);
}

export function useShipOrder(orderId) {
  return useOrderAction(orderId, 'ship');
}

export function useConfirmReceipt(orderId) {
  return useOrderAction(orderId, 'confirm-receipt');
}
