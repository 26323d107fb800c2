import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { LIGHT_COLORS } from '../assets/theme';

/** Creates the Android channel if it is missing, and returns the notification in Notifee's format. */
async function prepareNotification(
  channelId,
  { id, title, body, channelName, payload },
) {
  await notifee.createChannel({
    id: channelId,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    id,
    title: escapeNotificationText(title),
    body: escapeNotificationText(body),
    data: { payload: JSON.stringify(payload) },
    // Without a pressAction, a tap on Android does not open the app.
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: LIGHT_COLORS.brand,
      pressAction: { id: 'default' },
    },
  };
}

async function displayNotification(notification) {
  await notifee.displayNotification(
    await prepareNotification('activity', notification),
  );
}

// Notifee drops an exact alarm that the app may not set, which is the default from Android 14.
async function getAlarmType() {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.ENABLED
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
}

async function scheduleNotification({ timestampMs, ...content }, alarmType) {
  const notification = await prepareNotification('reminders', content);
  // Notifee throws for a trigger time in the past.
  if (timestampMs > Date.now()) {
    await notifee.createTriggerNotification(
      { ...notification, ios: { sound: 'default' } },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: timestampMs,
        alarmManager: { type: alarmType },
      },
    );
  }
}

async function applySchedule(notifications) {
  for (const id of await notifee.getTriggerNotificationIds()) {
    if (!notifications.some(notification => notification.id === id)) {
      await notifee.cancelTriggerNotification(id);
    }
  }
  const alarmType = await getAlarmType();
  for (const notification of notifications) {
    await scheduleNotification(notification, alarmType);
  }
}

// Notifee parses the title and body as HTML on Android, and they contain members' text.
function escapeNotificationText(text) {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;
}

export function createNotifications() {
  let pressListener = null;
  let pendingPayload = null;
  let lastPressedId = null;
  let scheduleUpdate = Promise.resolve();

  function handlePress({ id, data }) {
    // A tap that launches the app on Android is reported both as an event and as the initial notification.
    if (id === lastPressedId) {
      return;
    }
    lastPressedId = id;
    if (pressListener) {
      pressListener(JSON.parse(data.payload));
    } else {
      pendingPayload = JSON.parse(data.payload);
    }
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return {
    displayNotification,
    cancelAllNotifications: () => notifee.cancelAllNotifications(),

    /** Schedules each of `notifications` for its `timestampMs`, and cancels all others. Calls apply in order. */
    replaceScheduledNotifications(notifications) {
      scheduleUpdate = Promise.allSettled([scheduleUpdate]).then(() =>
        applySchedule(notifications),
      );
      return scheduleUpdate;
    },

    /** Calls `listener` with the payload of each tapped notification, including one that launched the app. */
    subscribeToPresses(listener) {
      pressListener = listener;
      if (pendingPayload) {
        listener(pendingPayload);
        pendingPayload = null;
      }
      notifee
        .getInitialNotification()
        .then(initial => initial && handlePress(initial.notification));
      return () => {
        pressListener = null;
      };
    },
  };
}
