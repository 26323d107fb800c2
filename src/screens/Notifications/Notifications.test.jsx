import { screen, waitFor } from '@testing-library/react-native';
import { openScreen, pressControl } from '../../test/actions';
import {
  renderApp,
  renderAppForNewUser,
  waitUntilStored,
} from '../../test/renderApp';
import { setUpTestServer } from '../../test/testServer';

const server = setUpTestServer();

async function disableAlerts(categoryTitle) {
  await openScreen('NotificationSettings');
  await pressControl('checkbox', `Alerts: ${categoryTitle}`);
  // The offline cache holds the preference once the server has confirmed it.
  await waitUntilStored('alert\\":false');
}

function listScheduledTypes(device) {
  const [notifications] =
    device.notifications.replaceScheduledNotifications.mock.lastCall;
  return notifications.map(notification => notification.payload.type);
}

test('a category without alerts stays out of the system tray', async () => {
  const { user, device } = await renderAppForNewUser(server);
  await server.callFixture('waitUntilConnected', user);
  await disableAlerts('Jobs and programmes');

  await server.callFixture('sendTestNotification', user);
  await server.callFixture('sendTestNotification', user, {
    type: 'device_signed_in',
  });

  const { displayNotification } = device.notifications;
  await waitFor(() => expect(displayNotification).toHaveBeenCalled());
  expect(displayNotification.mock.calls[0][0].title).toBe(
    'New sign-in to your account',
  );
});

test("disabling a category's alerts cancels only its reminders", async () => {
  const { mentee: user } = await server.callFixture('createTestBooking');
  await server.callFixture('createTestEvent', { attendee: user });
  const device = await renderApp(server, { user });
  await waitFor(() =>
    expect(listScheduledTypes(device)).toContain('event_reminder'),
  );

  await disableAlerts('Events');

  await waitFor(() =>
    expect(listScheduledTypes(device)).toEqual(['booking_reminder']),
  );
});

test('a preference that changes on another device shows immediately', async () => {
  const { user } = await renderAppForNewUser(server);
  await server.callFixture('waitUntilConnected', user);
  await openScreen('NotificationSettings');
  await screen.findByRole('checkbox', { name: 'Email: Orders', checked: true });

  await server.callFixture('setNotificationChannels', user, 'orders', {
    email: false,
  });

  expect(
    await screen.findByRole('checkbox', {
      name: 'Email: Orders',
      checked: false,
    }),
  ).toBeVisible();
});

test('only staff see the staff category', async () => {
  await renderAppForNewUser(server);

  await openScreen('NotificationSettings');

  await screen.findByText('Always on');
  expect(screen.queryByText('Staff queues')).toBeNull();
});

test('a reconnection refreshes the data behind a missed notification', async () => {
  const { post, author: user } = await server.callFixture('createTestPost');
  const commenter = await server.callFixture('createTestUser');
  await renderApp(server, { user });
  await server.callFixture('waitUntilConnected', user);
  await openScreen('Post', { postId: post.id });
  await server.callFixture('createTestComment', post, {
    commenter,
    body: 'Sent live',
  });
  await screen.findByText('Sent live');

  await server.callFixture('leaveUserChannel', user);
  await server.callFixture('createTestComment', post, {
    commenter,
    body: 'Sent in the gap',
  });
  await server.callFixture('dropAllConnections');

  expect(await screen.findByText('Sent in the gap')).toBeVisible();
});
