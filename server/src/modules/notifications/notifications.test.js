import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestApplication } from '@dandali/dev/testing/fixtures/jobs.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import {
  assertApiError,
  connectTestSocket,
  createSharedTestApp,
  getItemIds,
  waitForEvent,
} from '@dandali/dev/testing/serverTest.js';
import { sendNotification } from './service.js';

const app = await createSharedTestApp();

test('emits only the notifications of committed transactions', async testContext => {
  const { context } = app;
  const user = await createTestUser(app);
  const firstEvent = waitForEvent(
    await connectTestSocket(testContext, app, user),
    'notification:new',
  );

  await assert.rejects(
    context.db.transaction(async trx => {
      await sendNotification(context, trx, {
        userId: user.id,
        type: 'application_hired',
      });
      throw new Error('Forced rollback');
    }),
  );
  await context.db.transaction(trx =>
    sendNotification(context, trx, {
      userId: user.id,
      type: 'application_viewed',
    }),
  );

  assert.equal((await firstEvent).type, 'application_viewed');
});

test('lowers the unread count when one notification is read', async () => {
  const { employer } = await createTestApplication(app);
  await createTestApplication(app, { employer });
  const [notificationId] = getItemIds(
    await employer.client.get('/notifications'),
  );

  assert.deepEqual(
    (
      await employer.client.post(`/notifications/${notificationId}/read`)
    ).json(),
    { unreadCount: 1 },
  );
});

test('marks all notifications as read', async () => {
  const { employer } = await createTestApplication(app);

  await employer.client.post('/notifications/read');

  assert.equal(
    (await employer.client.get('/me')).json().unreadNotificationCount,
    0,
  );
});

test("does not mark another member's notification as read", async () => {
  const { employer, applicant } = await createTestApplication(app);
  const [notificationId] = getItemIds(
    await employer.client.get('/notifications'),
  );

  assertApiError(
    await applicant.client.post(`/notifications/${notificationId}/read`),
    404,
    'NOT_FOUND',
  );
});
