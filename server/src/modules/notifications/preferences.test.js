import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  listInboxTypes,
  sendTestNotification,
  setNotificationChannels,
} from '@dandali/dev/testing/fixtures/notifications.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import {
  assertApiError,
  connectTestSocket,
  createSharedTestApp,
  waitForEvent,
} from '@dandali/dev/testing/serverTest.js';

const app = await createSharedTestApp();

test('keeps concurrent changes to the preferences', async () => {
  const user = await createTestUser(app);

  await Promise.all([
    setNotificationChannels(app, user, 'orders', { alert: false }),
    setNotificationChannels(app, user, 'orders', { email: false }),
    setNotificationChannels(app, user, 'posts', { alert: false }),
  ]);

  assert.deepEqual(
    (await user.client.get('/me')).json().notificationPreferences,
    {
      orders: { alert: false, email: false },
      posts: { alert: false },
    },
  );
});

test("emits changed preferences to the member's devices", async testContext => {
  const user = await createTestUser(app);
  const socket = await connectTestSocket(testContext, app, user);
  const event = waitForEvent(socket, 'preferences:changed');

  await setNotificationChannels(app, user, 'events', { alert: false });

  assert.deepEqual(await event, {
    notificationPreferences: { events: { alert: false } },
  });
});

test('rejects a preference for the mandatory account category', async () => {
  const user = await createTestUser(app);

  const response = await user.client.patch(
    '/me/notification-preferences/account',
    { email: false },
  );

  assertApiError(response, 400, 'VALIDATION_FAILED');
});

test('keeps a notification of a disabled category in the inbox', async () => {
  const user = await createTestUser(app);
  await setNotificationChannels(app, user, 'applications', {
    alert: false,
    email: false,
  });

  await sendTestNotification(app, user);

  assert.deepEqual(await listInboxTypes(app, user), [
    'application_shortlisted',
  ]);
});
