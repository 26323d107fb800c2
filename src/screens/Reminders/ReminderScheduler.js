import { getTypeChannels } from '@dandali/common/notifications.js';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../api/account';
import { useReminders } from '../../api/reminders';
import { useDeviceAdapters } from '../../providers/DeviceProvider';
import { formatTime } from '../../utils/dates';
import { describeNotification } from '../Notifications/describeNotification';

function buildScheduledNotification(t, reminder) {
  const { id, type, params, actor, startsAt, remindAt } = reminder;
  const { title, body } = describeNotification({
    type,
    actor,
    params: { ...params, startTime: formatTime(startsAt) },
  });
  return {
    id: `${type}:${id}:${remindAt}`,
    title,
    body,
    timestampMs: Date.parse(remindAt),
    channelName: t('reminders.channelName'),
    // A reminder has no row in the inbox, so opening it must not mark one as read.
    payload: { type, params, isRead: true },
  };
}

/** Keeps the device's scheduled notifications equal to the member's reminders in enabled categories. */
export function ReminderScheduler() {
  const { t } = useTranslation();
  const { notifications, permissions } = useDeviceAdapters();
  const reminders = useReminders();
  const preferences = useAccount().data?.notificationPreferences;
  // The permission or the time zone can change while the app is inactive.
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );

  useEffect(() => {
    async function scheduleReminders() {
      // iOS can reject a scheduled notification before the member has allowed notifications.
      if (reminders && (await permissions.checkPermission('notifications'))) {
        await notifications.replaceScheduledNotifications(
          reminders
            .filter(({ type }) => getTypeChannels(preferences, type).alert)
            .map(reminder => buildScheduledNotification(t, reminder)),
        );
      }
    }
    scheduleReminders();
  }, [isAppActive, notifications, permissions, preferences, reminders, t]);

  return null;
}
