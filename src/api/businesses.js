import { useApiMutation, useApiQuery, usePagedQuery } from './hooks';

const BUSINESSES_KEY = ['businesses'];

export function useBusinesses(filters) {
  return usePagedQuery({
    queryKey: [...BUSINESSES_KEY, 'list'],
    path: '/businesses',
    params: filters,
  });
}

export function useBusiness(businessId) {
  return useApiQuery({
    queryKey: [...BUSINESSES_KEY, 'detail', businessId],
    path: `/businesses/${businessId}`,
  });
}

export function useOwnBusiness() {
  return useApiQuery({
    queryKey: [...BUSINESSES_KEY, 'own'],
    path: '/me/business',
  });
}

export function useUpdateBusiness() {
  return useApiMutation({
    sendRequest: (client, values) => client.put('/me/business', values),
    invalidatedKeys: [BUSINESSES_KEY],
  });
}
