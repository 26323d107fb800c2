import { useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { useApi, useSocketEvent } from '../../api/context';
import { invalidateQueryKeys } from '../../api/invalidation';
import { NOTIFICATION_TYPES } from './notificationTypes';

/** On each reconnection, invalidates the queries behind the notifications that arrived since the previous one. */
export function useNotificationSync() {
  const { socket } = useApi();
  const queryClient = useQueryClient();
  const syncedAtRef = useRef(undefined);

  // After a failure syncedAt stays as it is, so the next connection covers the same period.
  function handleAcknowledgement({ data }) {
    if (data) {
      syncedAtRef.current = data.syncedAt;
      const queryKeys = data.types.flatMap(
        type => NOTIFICATION_TYPES[type]?.invalidatedKeys ?? [],
      );
      invalidateQueryKeys(queryClient, new Set(queryKeys));
    }
  }

  useSocketEvent('connect', () =>
    socket.emit(
      'notification:sync',
      { syncedAt: syncedAtRef.current },
      handleAcknowledgement,
    ),
  );
}
