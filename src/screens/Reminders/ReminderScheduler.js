import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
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

/** Keeps the device's scheduled notifications equal to the member's reminders. */
export function ReminderScheduler() {
  const { t } = useTranslation();
  const { notifications } = useDeviceAdapters();
  const reminders = useReminders();

  useEffect(() => {
    if (reminders) {
      notifications.replaceScheduledNotifications(
        reminders.map(reminder => buildScheduledNotification(t, reminder)),
      );
    }
  }, [notifications, reminders, t]);

  return null;
}
