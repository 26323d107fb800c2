import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi, useSocketEvent } from '../context';
import { useApiMutation } from '../hooks';
import {
  buildLatestChat,
  getChatKey,
  getSyncedSequence,
  mergeIntoCache,
  replaceCachedMessage,
} from './messageCache';

// A client that is further behind starts again from the latest page, to save data.
const MAX_CATCH_UP_MESSAGE_COUNT = 1000;

function fetchMessages(client, threadId, params) {
  return client.get(`/threads/${threadId}/messages`, { params });
}

async function fetchLatestChat({ client, queryClient, threadId }) {
  const page = await fetchMessages(client, threadId);
  return buildLatestChat(queryClient, threadId, page);
}

/** Fetches page after page, retrying with backoff, while `chatQuery` lacks a message up to `lastSequence`. */
function useCatchUp(threadId, chatQuery) {
  const { client } = useApi();
  const queryClient = useQueryClient();
  const { data: chat, isFetching } = chatQuery;
  const syncedSequence = chat ? getSyncedSequence(chat) : 0;
  const missingCount = (chat?.thread.lastSequence ?? 0) - syncedSequence;

  async function fetchMissingMessages() {
    if (missingCount > MAX_CATCH_UP_MESSAGE_COUNT) {
      const latestChat = await fetchLatestChat({
        client,
        queryClient,
        threadId,
      });
      queryClient.setQueryData(getChatKey(threadId), latestChat);
    } else {
      const page = await fetchMessages(client, threadId, {
        after: syncedSequence,
      });
      mergeIntoCache(queryClient, threadId, page);
    }
    return null;
  }

  useQuery({
    queryKey: ['chatCatchUp', threadId, syncedSequence],
    queryFn: fetchMissingMessages,
    enabled: missingCount > 0 && !isFetching,
    retry: (failureCount, error) => error.statusCode !== 404,
    staleTime: 0,
    gcTime: 0,
    meta: { isTransient: true },
  });
}

/** Returns a function that replaces one cached message with its current version. */
export function useReloadMessage() {
  const queryClient = useQueryClient();
  return useApiMutation({
    sendRequest: (client, { threadId, sequence }) =>
      fetchMessages(client, threadId, {
        after: sequence - 1,
        before: sequence + 1,
      }),
    onSuccess: page => replaceCachedMessage(queryClient, page.items[0]),
  }).mutate;
}

/**
 * The messages of a thread, which socket events and the catch-up keep complete.
 * `subjectQuery`, from `useThreadSubject`, supplies the first page if it is given.
 */
export function useChat(threadId, subjectQuery) {
  const { client } = useApi();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: getChatKey(threadId),
    queryFn: () => fetchLatestChat({ client, queryClient, threadId }),
    enabled: !subjectQuery?.isFetching,
    refetchOnMount: subjectQuery ? true : 'always',
    staleTime: Infinity,
    // Structural sharing matches items by index, so a page of history would give each a new identity.
    structuralSharing: false,
  });
  const reloadMessage = useReloadMessage();
  useCatchUp(threadId, query);

  useSocketEvent('message:new', message => {
    if (message.threadId === threadId) {
      mergeIntoCache(queryClient, threadId, { items: [message] });
    }
  });

  useSocketEvent('message:moderated', ({ messageId }) => {
    const message = query.data?.items.find(item => item.id === messageId);
    if (message) {
      reloadMessage(message);
    }
  });

  return query;
}

/** A mutation that adds the page of messages before the given sequence number. */
export function useLoadEarlierMessages(threadId) {
  const queryClient = useQueryClient();
  return useApiMutation({
    sendRequest: (client, before) =>
      fetchMessages(client, threadId, { before }),
    onSuccess(page, before) {
      // After a refetch has dropped the history, this page would leave a gap.
      if (
        queryClient.getQueryData(getChatKey(threadId))?.items[0].sequence ===
        before
      ) {
        mergeIntoCache(queryClient, threadId, page);
      }
    },
  });
}
