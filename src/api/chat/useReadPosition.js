import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { ACCOUNT_KEY } from '../account';
import { useApiMutation } from '../hooks';
import { invalidateQueryKeys } from '../invalidation';
import { NOTIFICATIONS_KEY } from '../notifications';
import {
  getChatKey,
  getSyncedSequence,
  updateCachedThread,
} from './messageCache';

/**
 * Marks the thread as read when `isActive` starts and when it ends, instead of once per message,
 * and then invalidates `listKey`.
 */
export function useReadPosition({ threadId, listKey, isActive }) {
  const queryClient = useQueryClient();
  const { mutate } = useApiMutation({
    sendRequest: (client, sequence) =>
      client.post(`/threads/${threadId}/read`, { sequence }),
    onSuccess({ readNotificationCount }, lastReadSequence) {
      updateCachedThread(queryClient, threadId, { lastReadSequence });
      if (readNotificationCount > 0) {
        invalidateQueryKeys(queryClient, [ACCOUNT_KEY, NOTIFICATIONS_KEY]);
      }
    },
    invalidatedKeys: [listKey],
  });

  const saveReadPosition = useEffectEvent(() => {
    const chat = queryClient.getQueryData(getChatKey(threadId));
    if (chat && getSyncedSequence(chat) > chat.thread.lastReadSequence) {
      mutate(getSyncedSequence(chat));
    }
  });

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    saveReadPosition();
    return () => saveReadPosition();
  }, [isActive]);
}
