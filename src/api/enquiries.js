import { getStatusAfterMessage } from '@dandali/common/enquiries.js';
import { useQueryClient } from '@tanstack/react-query';
import { updateCachedItem } from './cachedItems';
import { useThreadSubject } from './chat/useThreadSubject';
import { useSocketEvent } from './context';
import { useApiMutation, usePagedQuery } from './hooks';
import { useAppendRequest } from './idempotency';

export const ENQUIRIES_KEY = ['enquiries'];
export const ENQUIRY_LISTS_KEY = [...ENQUIRIES_KEY, 'list'];

export function useReceivedEnquiries(status) {
  return usePagedQuery({
    queryKey: [...ENQUIRY_LISTS_KEY, 'received'],
    path: '/me/business/enquiries',
    params: { status },
  });
}

export function useSentEnquiries() {
  return usePagedQuery({
    queryKey: [...ENQUIRY_LISTS_KEY, 'sent'],
    path: '/me/enquiries',
  });
}

/** Follows the messages of the enquiry, which change its status. */
export function useEnquiry(enquiryId) {
  const queryClient = useQueryClient();
  const queryKey = [...ENQUIRIES_KEY, 'detail', enquiryId];
  const query = useThreadSubject({
    queryKey,
    path: `/enquiries/${enquiryId}`,
    getThreadId: enquiry => enquiry.threadId,
  });
  const enquiry = query.data;

  useSocketEvent('message:new', ({ threadId, author }) => {
    if (threadId === enquiry?.threadId) {
      const status = getStatusAfterMessage(enquiry.status, {
        isFromOwner: author.id === enquiry.owner.id,
      });
      updateCachedItem(queryClient, {
        queryKey,
        itemId: enquiryId,
        changes: { status },
      });
    }
  });
  return query;
}

export function useCreateEnquiry(businessId) {
  return useApiMutation({
    sendRequest: useAppendRequest(`/businesses/${businessId}/enquiries`),
    invalidatedKeys: [ENQUIRIES_KEY],
  });
}

export function useCloseEnquiry(enquiryId) {
  return useApiMutation({
    sendRequest: client => client.post(`/enquiries/${enquiryId}/close`, {}),
    invalidatedKeys: [ENQUIRIES_KEY],
  });
}
