import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { useApi } from '../context';
import { invalidateQueries } from '../invalidation';
import { emitRequest } from '../socket';
import { getChatKey, updateCachedThread } from './messageCache';

const JOIN_RETRY_DELAY_MS = 5000;

/** Returns the id of the current connection, or undefined while the socket is disconnected. */
function useConnectionId() {
  const { socket } = useApi();
  const subscribe = useCallback(
    listener => {
      socket.on('connect', listener).on('disconnect', listener);
      return () => socket.off('connect', listener).off('disconnect', listener);
    },
    [socket],
  );
  return useSyncExternalStore(subscribe, () => socket.id);
}

/**
 * Joins the thread's channel on every connection while `isActive`, and returns whether the socket is connected.
 * The acknowledgement holds the thread's `lastSequence`, which starts the catch-up of `useChat`.
 */
export function useThreadSubscription({ threadId, isActive }) {
  const { socket } = useApi();
  const queryClient = useQueryClient();
  const connectionId = useConnectionId();

  useEffect(() => {
    if (!isActive || !connectionId) {
      return undefined;
    }
    let isStopped = false;
    let retryTimer;

    async function joinChannel() {
      try {
        const changes = await emitRequest(socket, 'room:join', { threadId });
        updateCachedThread(queryClient, threadId, changes);
      } catch (error) {
        if (error.code === 'NOT_FOUND') {
          invalidateQueries(queryClient, { queryKey: getChatKey(threadId) });
        } else if (!isStopped) {
          retryTimer = setTimeout(joinChannel, JOIN_RETRY_DELAY_MS);
        }
      }
    }

    joinChannel();
    return () => {
      isStopped = true;
      clearTimeout(retryTimer);
      if (socket.id === connectionId) {
        socket.emit('room:leave', { threadId });
      }
    };
  }, [socket, queryClient, threadId, isActive, connectionId]);

  return Boolean(connectionId);
}
