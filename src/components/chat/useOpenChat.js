import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useChat } from '../../api/chat/useChat';
import { useReadPosition } from '../../api/chat/useReadPosition';
import { useThreadSubscription } from '../../api/chat/useThreadSubscription';
import { useIsOnline } from '../../providers/DeviceProvider';
import { hasContent } from '../states/QueryFallback';

// A shorter disconnection shows no notice.
const RECONNECTION_NOTICE_DELAY_MS = 4000;

function useIsOnScreen() {
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  return useIsFocused() && isInForeground;
}

function useIsLongInterruption(isInterrupted) {
  const [isLong, setIsLong] = useState(false);
  useEffect(() => {
    if (!isInterrupted) {
      return undefined;
    }
    const timer = setTimeout(
      () => setIsLong(true),
      RECONNECTION_NOTICE_DELAY_MS,
    );
    return () => {
      clearTimeout(timer);
      setIsLong(false);
    };
  }, [isInterrupted]);
  return isLong;
}

/**
 * Loads a thread, and follows it and marks it as read while it is on screen. `firstUnreadSequence` is fixed
 * by the first fetch: null before it, and 0 if nothing was unread.
 */
export function useOpenChat({ threadId, listKey, subjectQuery }) {
  const query = useChat(threadId, subjectQuery);
  const isOnline = useIsOnline();
  const isActive = useIsOnScreen() && hasContent(query);
  const [firstUnreadSequence, setFirstUnreadSequence] = useState(null);

  const isFetched =
    hasContent(query) &&
    (subjectQuery ?? query).isFetchedAfterMount &&
    !query.isFetching;
  if (isFetched && firstUnreadSequence === null) {
    const { lastSequence, lastReadSequence } = query.data.thread;
    setFirstUnreadSequence(
      lastSequence > lastReadSequence ? lastReadSequence + 1 : 0,
    );
  }

  useReadPosition({
    threadId,
    listKey,
    isActive: isActive && firstUnreadSequence !== null,
  });
  const isConnected = useThreadSubscription({ threadId, isActive });
  const isReconnecting = useIsLongInterruption(isOnline && !isConnected);

  return { query, firstUnreadSequence, isReconnecting };
}
