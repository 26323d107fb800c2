import '../test/nativeMocks';
import notifee, { EventType } from '@notifee/react-native';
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
