import {
  skipToken,
  useIsRestoring,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { nanoid } from 'nanoid/non-secure';
import { useEffect, useMemo } from 'react';
import { useApi } from '../context';
import { useApiMutation } from '../hooks';
import { emitRequest } from '../socket';
import { mergeIntoCache } from './messageCache';

// The unsent messages of all threads. The query cache persists them per account.
const OUTBOX_KEY = ['outbox'];
// React Query checks a pending mutation without an observer at this interval; the app's default of 0 would busy-loop.
const MUTATION_GC_TIME_MS = 500;

function updateOutbox(queryClient, updateEntries) {
  queryClient.setQueryData(OUTBOX_KEY, (entries = []) =>
    updateEntries(entries),
  );
}

function setErrorCode(queryClient, { idempotencyKey }, errorCode) {
  updateOutbox(queryClient, entries =>
    entries.map(entry =>
      entry.idempotencyKey === idempotencyKey ? { ...entry, errorCode } : entry,
    ),
  );
}

function removeEntry(queryClient, { idempotencyKey }) {
  updateOutbox(queryClient, entries =>
    entries.filter(entry => entry.idempotencyKey !== idempotencyKey),
  );
}

/** Falls back to HTTP when the socket is disconnected or its acknowledgement times out. The idempotency key prevents a duplicate. */
async function deliverMessage(
  { client, socket },
  { threadId, body, idempotencyKey },
) {
  if (socket.connected) {
    try {
      return await emitRequest(socket, 'message:send', {
        threadId,
        body,
        idempotencyKey,
      });
    } catch (error) {
      if (error.code !== 'NETWORK_ERROR') {
        throw error;
      }
    }
  }
  return client.post(`/threads/${threadId}/messages`, { body, idempotencyKey });
}

function useOutboxEntries() {
  const queryClient = useQueryClient();
  const isRestoring = useIsRestoring();
  const { data } = useQuery({
    queryKey: OUTBOX_KEY,
    queryFn: skipToken,
    structuralSharing: false,
    meta: { isPinned: true },
  });

  // An entry that was being sent when the app closed has no request any more.
  useEffect(() => {
    if (queryClient.isMutating({ mutationKey: OUTBOX_KEY }) > 0) {
      return;
    }
    const entries = queryClient.getQueryData(OUTBOX_KEY) ?? [];
    for (const entry of entries.filter(({ errorCode }) => !errorCode)) {
      setErrorCode(queryClient, entry, 'NETWORK_ERROR');
    }
  }, [queryClient, isRestoring]);

  return data;
}

/** Returns the thread's first entry that could not be sent, if any. */
export function useFailedEntry(threadId) {
  return useOutboxEntries()?.find(
    entry => entry.threadId === threadId && entry.errorCode,
  );
}

/**
 * Returns the thread's `entries` that are not among `messages` yet, and stable `actions`.
 * An entry is being sent until it has an `errorCode`, and then stays until it is retried or discarded.
 */
export function useOutbox(threadId, messages) {
  const { socket } = useApi();
  const queryClient = useQueryClient();
  const allEntries = useOutboxEntries();
  const { mutate } = useApiMutation({
    mutationKey: OUTBOX_KEY,
    gcTime: MUTATION_GC_TIME_MS,
    // Requests of one scope are sent in order.
    scope: { id: `outbox:${threadId}` },
    sendRequest: (client, entry) => deliverMessage({ client, socket }, entry),
    onSuccess(message, entry) {
      mergeIntoCache(queryClient, threadId, { items: [message] });
      removeEntry(queryClient, entry);
    },
    onError: (error, entry) => setErrorCode(queryClient, entry, error.code),
  });

  // A message can arrive before its acknowledgement, or although the acknowledgement was lost.
  const { entries, deliveredEntries } = useMemo(() => {
    const deliveredKeys = new Set(
      messages?.map(message => message.idempotencyKey),
    );
    const threadEntries = (allEntries ?? []).filter(
      entry => entry.threadId === threadId,
    );
    return {
      entries: threadEntries.filter(
        entry => !deliveredKeys.has(entry.idempotencyKey),
      ),
      deliveredEntries: threadEntries.filter(entry =>
        deliveredKeys.has(entry.idempotencyKey),
      ),
    };
  }, [allEntries, messages, threadId]);

  useEffect(() => {
    for (const entry of deliveredEntries) {
      removeEntry(queryClient, entry);
    }
  }, [queryClient, deliveredEntries]);

  const actions = useMemo(
    () => ({
      sendMessage(body) {
        const entry = {
          threadId,
          body,
          idempotencyKey: nanoid(),
          createdAt: new Date().toISOString(),
        };
        updateOutbox(queryClient, current => [...current, entry]);
        mutate(entry);
      },
      retryMessage(entry) {
        setErrorCode(queryClient, entry, undefined);
        mutate(entry);
      },
      discardMessage: entry => removeEntry(queryClient, entry),
    }),
    [queryClient, mutate, threadId],
  );

  return { entries, actions };
}
