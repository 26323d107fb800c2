import { useApiMutation, useApiQuery, usePagedQuery } from './hooks';
import { LISTINGS_KEY } from './listings';

export const BUSINESSES_KEY = ['businesses'];
// A profile holds listings, so it is invalidated with them.
const BUSINESS_PROFILES_KEY = [...LISTINGS_KEY, 'business'];

export function useBusinesses(filters) {
  return usePagedQuery({
    queryKey: BUSINESSES_KEY,
    path: '/businesses',
    params: filters,
  });
}

export function useBusiness(businessId) {
  return useApiQuery({
    queryKey: [...BUSINESS_PROFILES_KEY, businessId],
    path: `/businesses/${businessId}`,
  });
}

export function useOwnBusiness() {
  return useApiQuery({
    queryKey: [...BUSINESS_PROFILES_KEY, 'own'],
    path: '/me/business',
  });
}

export function useUpdateBusiness() {
  return useApiMutation({
    sendRequest: (client, values) => client.put('/me/business', values),
    invalidatedKeys: [BUSINESSES_KEY, LISTINGS_KEY],
  });
}
