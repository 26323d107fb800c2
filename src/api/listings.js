import {
  useApiMutation,
  useApiQuery,
  usePagedQuery,
  useTabListQuery,
} from './hooks';
import { useCreateRequest } from './idempotency';

export const LISTINGS_KEY = ['listings'];

export function useListings(filters) {
  return useTabListQuery({
    queryKey: [...LISTINGS_KEY, 'list'],
    path: '/listings',
    params: filters,
  });
}

export function useListing(listingId) {
  return useApiQuery({
    queryKey: [...LISTINGS_KEY, 'detail', listingId],
    path: `/listings/${listingId}`,
  });
}

export function useOwnListings(status) {
  return usePagedQuery({
    queryKey: [...LISTINGS_KEY, 'own'],
    path: '/me/listings',
    params: { status },
  });
}

export function useCreateListing() {
  return useApiMutation({
    sendRequest: useCreateRequest('/listings'),
    invalidatedKeys: [LISTINGS_KEY],
  });
}

export function useUpdateListing() {
  return useApiMutation({
    sendRequest: (client, { listingId, changes }) =>
      client.patch(`/listings/${listingId}`, changes),
    invalidatedKeys: [LISTINGS_KEY],
  });
}

export function useDeleteListing() {
  return useApiMutation({
    sendRequest: (client, listingId) => client.delete(`/listings/${listingId}`),
    invalidatedKeys: [LISTINGS_KEY],
  });
}
