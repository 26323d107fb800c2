import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createTestSession,
  createTestUser,
} from '@dandali/dev/testing/fixtures/users.js';
import {
  connectTestSocket,
  createSharedTestApp,
  waitForEvent,
} from '@dandali/dev/testing/serverTest.js';

const app = await createSharedTestApp();

test('revokes every session of the caller, and none of another member', async () => {
  const user = await createTestUser(app);
  const secondSession = await createTestSession(app, { email: user.email });
  const otherUser = await createTestUser(app);

  await user.client.post('/auth/sign-out-all');

  const responses = await Promise.all(
    [user, secondSession, otherUser].map(({ client }) => client.get('/me')),
  );
  assert.deepEqual(
    responses.map(response => response.statusCode),
    [401, 401, 200],
  );
});

test("disconnects the socket of the caller's other device", async testContext => {
  const user = await createTestUser(app);
  const socket = await connectTestSocket(
    testContext,
    app,
    await createTestSession(app, { email: user.email }),
  );
  const disconnection = waitForEvent(socket, 'disconnect');

  await user.client.post('/auth/sign-out-all');

  assert.equal(await disconnection, 'io server disconnect');
});
