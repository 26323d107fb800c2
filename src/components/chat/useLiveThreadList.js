import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSocketEvent } from '../../api/context';
import { invalidateQueries } from '../../api/invalidation';

/** Keeps the thread list under the constant `queryKey` current. An unfocused screen refetches when it regains focus. */
export function useLiveThreadList(queryKey) {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();

  function invalidateList() {
    invalidateQueries(queryClient, {
      queryKey,
      refetchType: isFocused ? 'active' : 'none',
    });
  }
  useSocketEvent('message:new', invalidateList);
  useSocketEvent('connect', invalidateList);

  useEffect(() => {
    if (isFocused) {
      queryClient.refetchQueries(
        { queryKey, type: 'active', stale: true },
        { cancelRefetch: false },
      );
    }
  }, [queryClient, queryKey, isFocused]);
}
