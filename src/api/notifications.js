import { useQueryClient } from '@tanstack/react-query';
import { useAccountCacheUpdate } from './account';
import { updateCachedItem } from './cachedItems';
import { useApiMutation, usePagedQuery } from './hooks';

export const NOTIFICATIONS_KEY = ['notifications'];

export function useNotifications() {
  return usePagedQuery({ queryKey: NOTIFICATIONS_KEY, path: '/notifications' });
}

function useUnreadCountUpdate() {
  const updateAccountCache = useAccountCacheUpdate();
  return ({ unreadCount }) =>
    updateAccountCache({ unreadNotificationCount: unreadCount });
}

export function useMarkNotificationRead() {
  const queryClient = useQueryClient();
  const updateUnreadCount = useUnreadCountUpdate();
  return useApiMutation({
    sendRequest: (client, notificationId) =>
      client.post(`/notifications/${notificationId}/read`, {}),
    onSuccess(response, itemId) {
      updateUnreadCount(response);
      updateCachedItem(queryClient, {
        queryKey: NOTIFICATIONS_KEY,
        itemId,
        changes: { isRead: true },
      });
    },
  });
}

export function useMarkAllNotificationsRead() {
  return useApiMutation({
    sendRequest: client => client.post('/notifications/read', {}),
    onSuccess: useUnreadCountUpdate(),
    invalidatedKeys: [NOTIFICATIONS_KEY],
  });
}

/** Takes `{ alert }`, `{ email }` or `{ sms }`. */
export function useUpdateNotificationChannels(category) {
  return useApiMutation({
    sendRequest: (client, channels) =>
      client.patch(`/me/notification-preferences/${category}`, channels),
    onSuccess: useAccountCacheUpdate(),
    // Mutations of one scope run in order, so the last one determines the stored value.
    scope: { id: 'notificationPreferences' },
  });
}
