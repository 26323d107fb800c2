import { useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { useApi } from '../context';
import { useApiQuery } from '../hooks';
import { buildLatestChat, getChatKey } from './messageCache';

/**
 * Fetches the room or enquiry at `path`. The first reply also fills the cache of its thread, so that one
 * request opens the screen. Pass the result to `ChatScreen` as `subjectQuery`.
 */
export function useThreadSubject({ path, getThreadId, ...options }) {
  const { client } = useApi();
  const queryClient = useQueryClient();
  const loadedPathRef = useRef(null);

  async function fetchSubject({ signal }) {
    // A later fetch leaves the messages out: their latest page would replace the history that has been loaded.
    const { messagePage, ...subject } = await client.get(path, {
      params: { includeMessages: loadedPathRef.current !== path },
      signal,
    });
    loadedPathRef.current = path;
    if (messagePage) {
      const threadId = getThreadId(subject);
      queryClient.setQueryData(
        getChatKey(threadId),
        buildLatestChat(queryClient, threadId, messagePage),
      );
    }
    return subject;
  }

  return useApiQuery({ queryFn: fetchSubject, staleTime: 0, ...options });
}
