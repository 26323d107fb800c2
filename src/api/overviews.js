import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { useSocketEvent } from './context';
import { useApiQuery } from './hooks';

// One change often emits several events, such as a message and its notification.
const REFETCH_DELAY_MS = 300;

/**
 * A tab stays mounted while other screens change the data that it summarizes. Its query is therefore
 * always stale and subscribed only while `isFocused`: it refetches on focus, and never while unfocused.
 */
function useTabQuery({ isFocused, ...options }) {
  const queryClient = useQueryClient();
  const query = useApiQuery({
    subscribed: isFocused,
    staleTime: 0,
    meta: { isPinned: true },
    ...options,
  });
  const { refetch } = query;

  // A write of the screen that just closed, such as a chat's read position, can finish after the focus refetch.
  useEffect(
    () =>
      queryClient.getMutationCache().subscribe(({ action }) => {
        if (isFocused && action?.type === 'success') {
          refetch();
        }
      }),
    [queryClient, isFocused, refetch],
  );
  return query;
}

export function useCommunityOverview({ isFocused }) {
  return useTabQuery({
    queryKey: ['community'],
    path: '/community',
    isFocused,
  });
}

export function useMeOverview({ isFocused }) {
  const query = useTabQuery({
    queryKey: ['meOverview'],
    path: '/me/overview',
    isFocused,
  });
  const scheduleRefetch = useDebouncedCallback(
    () => {
      if (isFocused) {
        query.refetch();
      }
    },
    REFETCH_DELAY_MS,
    { maxWait: REFETCH_DELAY_MS },
  );
  useSocketEvent('notification:new', scheduleRefetch);
  useSocketEvent('message:new', scheduleRefetch);
  useSocketEvent('purchase:changed', scheduleRefetch);
  useSocketEvent('reminders:changed', scheduleRefetch);
  // Events emitted while the socket was down are not replayed.
  useSocketEvent('connect', scheduleRefetch);
  return query;
}
