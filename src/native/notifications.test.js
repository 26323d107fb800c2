import '../test/nativeMocks';
import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  EventType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { createNotifications } from './notifications';

const NOTIFICATION = {
  id: 'notification-1',
  data: { payload: '{"type":"application_hired"}' },
};

function emitBackgroundEvent(type) {
  return notifee.onBackgroundEvent.mock.calls[0][0]({
    type,
    detail: { notification: NOTIFICATION },
  });
}

async function collectPresses(notifications) {
  const payloads = [];
  notifications.subscribeToPresses(payload => payloads.push(payload));
  await notifee.getInitialNotification.mock.results[0].value;
  return payloads;
}

beforeEach(() => notifee.getInitialNotification.mockResolvedValue(null));

test("shows markup in a member's text as text", async () => {
  await createNotifications().displayNotification({
    id: '1',
    title: 'New applicant',
    body: '<b>R&D',
    channelName: 'Activity',
    payload: {},
  });

  expect(notifee.displayNotification.mock.calls[0][0].body).toBe(
    Platform.select({ android: '&lt;b>R&amp;D', ios: '<b>R&D' }),
  );
});

test('delivers a press that happened before the subscription', async () => {
  const notifications = createNotifications();

  await emitBackgroundEvent(EventType.PRESS);

  expect(await collectPresses(notifications)).toEqual([
    { type: 'application_hired' },
  ]);
});

test('delivers the press that launched the app once', async () => {
  const notifications = createNotifications();
  notifee.getInitialNotification.mockResolvedValue({
    notification: NOTIFICATION,
  });

  await emitBackgroundEvent(EventType.PRESS);

  expect(await collectPresses(notifications)).toHaveLength(1);
});

test('ignores a dismissed notification', async () => {
  const notifications = createNotifications();

  await emitBackgroundEvent(EventType.DISMISSED);

  expect(await collectPresses(notifications)).toEqual([]);
});

function buildReminder(overrides) {
  return {
    id: 'reminder-1',
    title: 'Starting soon',
    body: 'Portfolio night starts at 18:00.',
    channelName: 'Reminders',
    payload: {},
    timestampMs: Date.parse('2999-01-01T17:00:00Z'),
    ...overrides,
  };
}

test('cancels only the scheduled notifications that are no longer listed', async () => {
  notifee.getTriggerNotificationIds.mockResolvedValueOnce([
    'reminder-1',
    'reminder-2',
  ]);

  await createNotifications().replaceScheduledNotifications([buildReminder()]);

  expect(notifee.cancelTriggerNotification.mock.calls).toEqual([
    ['reminder-2'],
  ]);
});

test('does not schedule a notification for a past time', async () => {
  await createNotifications().replaceScheduledNotifications([
    buildReminder({ timestampMs: 1 }),
  ]);

  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});

test('uses an inexact alarm when exact alarms are not permitted', async () => {
  notifee.getNotificationSettings.mockResolvedValueOnce({
    android: { alarm: AndroidNotificationSetting.DISABLED },
  });

  await createNotifications().replaceScheduledNotifications([buildReminder()]);

  const [, trigger] = notifee.createTriggerNotification.mock.calls[0];
  expect(trigger.alarmManager.type).toBe(AlarmType.SET_AND_ALLOW_WHILE_IDLE);
});
