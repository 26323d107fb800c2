import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { useSocketEvent } from './context';
import { useApiQuery } from './hooks';
import { invalidateQueries } from './invalidation';

const COMMUNITY_KEY = ['community'];
const ME_OVERVIEW_KEY = ['meOverview'];
// One change often emits several events, such as a message and its notification.
const REFETCH_DELAY_MS = 300;

/**
 * A tab stays mounted while other screens change the data that it summarizes. Its query is therefore
 * always stale and subscribed only while `isFocused`: it refetches on focus, and never while unfocused.
 */
function useTabQuery({ queryKey, path, isFocused }) {
  const queryClient = useQueryClient();
  const query = useApiQuery({
    queryKey,
    path,
    subscribed: isFocused,
    staleTime: 0,
    meta: { isPinned: true },
  });

  // A write of the screen that just closed, such as a chat's read position, can finish after the focus refetch.
  useEffect(
    () =>
      queryClient.getMutationCache().subscribe(({ action }) => {
        if (isFocused && action?.type === 'success') {
          invalidateQueries(queryClient, { queryKey });
        }
      }),
    [queryClient, isFocused, queryKey],
  );
  return query;
}

export function useCommunityOverview({ isFocused }) {
  return useTabQuery({
    queryKey: COMMUNITY_KEY,
    path: '/community',
    isFocused,
  });
}

export function useMeOverview({ isFocused }) {
  const queryClient = useQueryClient();
  const query = useTabQuery({
    queryKey: ME_OVERVIEW_KEY,
    path: '/me/overview',
    isFocused,
  });
  const scheduleRefetch = useDebouncedCallback(
    () => invalidateQueries(queryClient, { queryKey: ME_OVERVIEW_KEY }),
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
