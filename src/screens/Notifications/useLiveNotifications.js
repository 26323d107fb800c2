import { getTypeChannels } from '@dandali/common/notifications.js';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ACCOUNT_KEY,
  useAccount,
  useAccountCacheUpdate,
} from '../../api/account';
import { useApi, useSocketEvent } from '../../api/context';
import { invalidateQueryKeys } from '../../api/invalidation';
import { NOTIFICATIONS_KEY } from '../../api/notifications';
import { useDeviceAdapters } from '../../providers/DeviceProvider';
import { describeNotification } from './describeNotification';
import { useNotificationSync } from './useNotificationSync';
import { useOpenNotification } from './useOpenNotification';

/** Shows each notification of an enabled category in the system tray, and opens the one that the member taps. */
export function useLiveNotifications() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { sessionStore } = useApi();
  const { notifications } = useDeviceAdapters();
  const openNotification = useOpenNotification();
  const preferences = useAccount().data?.notificationPreferences;
  useNotificationSync();
  useSocketEvent('preferences:changed', useAccountCacheUpdate());

  useSocketEvent('notification:new', notification => {
    const { title, body, invalidatedKeys } = describeNotification(notification);
    invalidateQueryKeys(queryClient, [
      ACCOUNT_KEY,
      NOTIFICATIONS_KEY,
      ...invalidatedKeys,
    ]);
    if (!getTypeChannels(preferences, notification.type).alert) {
      return;
    }
    notifications.displayNotification({
      id: notification.id,
      title,
      body,
      channelName: t('notifications.channelName'),
      payload: notification,
    });
  });

  useEffect(
    () => notifications.subscribeToPresses(openNotification),
    [notifications, openNotification],
  );

  useEffect(
    () => () => {
      if (!sessionStore.getSession()) {
        notifications.cancelAllNotifications();
      }
    },
    [notifications, sessionStore],
  );
}
