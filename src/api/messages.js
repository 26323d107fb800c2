import { useQueryClient } from '@tanstack/react-query';
import { updateCachedThread } from './chat/messageCache';
import { useApiMutation, usePagedQuery } from './hooks';

export const DIRECT_THREADS_KEY = ['directThreads'];

export function useDirectThreads() {
  return usePagedQuery({
    queryKey: DIRECT_THREADS_KEY,
    path: '/direct-threads',
  });
}

export function useOpenDirectThread() {
  return useApiMutation({
    sendRequest: (client, { reason, sourceId }) =>
      client.post('/direct-threads', { reason, sourceId }),
  });
}

/** `listKey` is the query key of the list that shows the thread. */
export function useSetThreadMuted({ threadId, listKey }) {
  const queryClient = useQueryClient();
  return useApiMutation({
    sendRequest: (client, isMuted) =>
      client.patch(`/threads/${threadId}/membership`, { isMuted }),
    onSuccess: changes => updateCachedThread(queryClient, threadId, changes),
    invalidatedKeys: [listKey],
  });
}
