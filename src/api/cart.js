import { useQueryClient } from '@tanstack/react-query';
import { useAccount } from './account';
import { useApiMutation, useApiQuery } from './hooks';
import { invalidateQueries, restartFetches } from './invalidation';

export const CART_KEY = ['cart'];

function useCartQuery(options) {
  return useApiQuery({ queryKey: CART_KEY, path: '/cart', ...options });
}

/** The cart with current prices and stock. */
export function useCart() {
  return useCartQuery({ staleTime: 0 });
}

/** The cart as last fetched. Mounting it costs no request unless the cart was invalidated. */
export function useCachedCart() {
  return useCartQuery({ staleTime: Infinity });
}

/** The ids arrive with the account, so the shop needs no request for them until the cart changes. */
export function useCartListingIds() {
  const account = useAccount().data;
  const cart = useCartQuery({
    enabled: query => query.state.isInvalidated,
  }).data;
  return cart?.items.map(item => item.id) ?? account?.cartListingIds ?? [];
}

/** Every cart request replies with the whole cart. */
function useCartMutation(options) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationKey: CART_KEY,
    // Requests of one scope are sent in order, so the last one determines the stored value.
    scope: { id: 'cart' },
    onSuccess(cart) {
      // An earlier reply would undo the optimistic update of a request that is still queued.
      if (queryClient.isMutating({ mutationKey: CART_KEY }) === 1) {
        queryClient.setQueriesData({ queryKey: CART_KEY }, cart);
        restartFetches(queryClient, CART_KEY);
      }
    },
    onError: () => {
      invalidateQueries(queryClient, { queryKey: CART_KEY });
    },
    ...options,
  });
}

function sendCartQuantity(client, { listingId, qty }) {
  const path = `/cart/items/${listingId}`;
  return qty === 0 ? client.delete(path) : client.put(path, { qty });
}

export function useAddToCart() {
  return useCartMutation({
    sendRequest: (client, listingId) =>
      sendCartQuantity(client, { listingId, qty: 1 }),
  });
}

/** Updates the cached cart immediately. A `qty` of 0 removes the item. */
export function useSetCartQuantity() {
  const queryClient = useQueryClient();
  return useCartMutation({
    sendRequest: sendCartQuantity,
    onMutate({ listingId, qty }) {
      queryClient.setQueriesData({ queryKey: CART_KEY }, cart => ({
        ...cart,
        items: cart.items
          .map(item => (item.id === listingId ? { ...item, qty } : item))
          .filter(item => item.qty > 0),
      }));
    },
  });
}

export function useRemoveUnavailableItems() {
  return useCartMutation({
    sendRequest: client => client.delete('/cart/unavailable-items'),
  });
}
