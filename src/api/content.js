import { useQueryClient } from '@tanstack/react-query';
import { updateCachedItem } from './cachedItems';
import { useApiMutation, useApiQuery, usePagedQuery } from './hooks';
import { useCreateRequest } from './idempotency';

export const CONTENTS_KEY = ['contents'];
const CONTENT_LIST_KEY = [...CONTENTS_KEY, 'list'];
const CONTENT_DETAIL_KEY = [...CONTENTS_KEY, 'detail'];

export function useContents(params) {
  return usePagedQuery({
    queryKey: CONTENT_LIST_KEY,
    path: '/contents',
    params,
  });
}

export function useContent(contentId) {
  return useApiQuery({
    queryKey: [...CONTENT_DETAIL_KEY, contentId],
    path: `/contents/${contentId}`,
    enabled: Boolean(contentId),
  });
}

/** Replaces the item with `contentId`, or creates one if `contentId` is undefined. */
export function useSaveContent(contentId) {
  const createContent = useCreateRequest('/contents', { updateMethod: 'PUT' });
  return useApiMutation({
    sendRequest: (client, values) =>
      contentId
        ? client.put(`/contents/${contentId}`, values)
        : createContent(client, values),
    invalidatedKeys: [CONTENTS_KEY],
  });
}

export function useDeleteContent(contentId) {
  return useApiMutation({
    sendRequest: client => client.delete(`/contents/${contentId}`),
    invalidatedKeys: [CONTENTS_KEY],
  });
}

export function useSetRsvp(contentId) {
  const queryClient = useQueryClient();
  const path = `/contents/${contentId}/rsvp`;
  return useApiMutation({
    sendRequest: (client, isGoing) =>
      isGoing ? client.put(path, {}) : client.delete(path),
    onSuccess: event =>
      updateCachedItem(queryClient, {
        queryKey: CONTENT_DETAIL_KEY,
        itemId: contentId,
        changes: event,
      }),
    invalidatedKeys: [CONTENTS_KEY],
  });
}

export function useAttendees(contentId) {
  return usePagedQuery({
    queryKey: [...CONTENTS_KEY, 'attendees', contentId],
    path: `/contents/${contentId}/attendees`,
  });
}
