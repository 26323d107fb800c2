import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sendTestNotification } from '@dandali/dev/testing/fixtures/notifications.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import {
  connectTestSocket,
  createSharedTestApp,
} from '@dandali/dev/testing/serverTest.js';

const app = await createSharedTestApp();

test("notification:sync returns the member's own types since the previous sync", async testContext => {
  const user = await createTestUser(app);
  await sendTestNotification(app, user, { type: 'application_viewed' });
  const socket = await connectTestSocket(testContext, app, user);
  app.context.clock.advanceTime(1);
  const { data: firstSync } = await socket.emitWithAck('notification:sync', {});
  await sendTestNotification(app, user);
  await sendTestNotification(app, await createTestUser(app), {
    type: 'application_hired',
  });

  const { data } = await socket.emitWithAck('notification:sync', {
    syncedAt: firstSync.syncedAt,
  });

  assert.deepEqual(data.types, ['application_shortlisted']);
});
