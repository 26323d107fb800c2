import {
  useApiMutation,
  useApiQuery,
  useIdempotencyKey,
  usePagedQuery,
} from './hooks';

export const ENQUIRIES_KEY = ['enquiries'];

export function useReceivedEnquiries(status) {
  return usePagedQuery({
    queryKey: [...ENQUIRIES_KEY, 'received'],
    path: '/me/business/enquiries',
    params: { status },
  });
}

export function useSentEnquiries() {
  return usePagedQuery({
    queryKey: [...ENQUIRIES_KEY, 'sent'],
    path: '/me/enquiries',
  });
}

export function useEnquiry(enquiryId) {
  return useApiQuery({
    queryKey: [...ENQUIRIES_KEY, 'detail', enquiryId],
    path: `/enquiries/${enquiryId}`,
  });
}

export function useCreateEnquiry(businessId) {
  const idempotencyKey = useIdempotencyKey();
  return useApiMutation({
    sendRequest: (client, values) =>
      client.post(`/businesses/${businessId}/enquiries`, {
        ...values,
        idempotencyKey,
      }),
    invalidatedKeys: [ENQUIRIES_KEY],
  });
}

export function useCloseEnquiry(enquiryId) {
  return useApiMutation({
    sendRequest: client => client.post(`/enquiries/${enquiryId}/close`, {}),
    invalidatedKeys: [ENQUIRIES_KEY],
  });
}
