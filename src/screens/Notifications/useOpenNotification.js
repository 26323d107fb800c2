import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { invalidateQueryKeys } from '../../api/invalidation';
import { useMarkNotificationRead } from '../../api/notifications';
import { navigationRef } from '../../utils/navigation';
import { describeNotification } from './describeNotification';

/** Returns a function that marks a notification as read and opens its target. */
export function useOpenNotification() {
  const queryClient = useQueryClient();
  const { mutate: markRead } = useMarkNotificationRead();
  return useCallback(
    notification => {
      const { route, invalidatedKeys } = describeNotification(notification);
      if (!notification.isRead) {
        markRead(notification.id);
        // The socket may have been down when the notification was sent.
        invalidateQueryKeys(queryClient, invalidatedKeys);
      }
      navigationRef.navigate(route, notification.params);
    },
    [markRead, queryClient],
  );
}
