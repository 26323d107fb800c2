import notifee, { AndroidImportance, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { LIGHT_COLORS } from '../assets/theme';

const CHANNEL_ID = 'activity';

async function displayNotification({ id, title, body, channelName, payload }) {
  const channelId = await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.HIGH,
  });
  await notifee.displayNotification({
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
  });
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
