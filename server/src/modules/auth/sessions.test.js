import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createClient } from '@dandali/dev/testing/client.js';
import { runPeriodicTasks } from '@dandali/dev/testing/fixtures/server.js';
import {
  createExpiredAccessToken,
  createTestSession,
  createTestUser,
} from '@dandali/dev/testing/fixtures/users.js';
import {
  assertApiError,
  connectTestSocket,
  createSharedTestApp,
  waitForEvent,
} from '@dandali/dev/testing/serverTest.js';
import { DAY_MS } from '../../lib/time.js';
import { findUser } from '../users/queries.js';

const app = await createSharedTestApp();

function refreshTokens({ refreshToken }) {
  return createClient(app).post('/auth/refresh', { refreshToken });
}

test('issues a working access token for a refresh token', async () => {
  const user = await createTestUser(app);

  const tokens = (await refreshTokens(user)).json();

  assert.equal((await createClient(app, tokens).get('/me')).json().id, user.id);
});

test('accepts the previous refresh token until its successor is used', async () => {
  const user = await createTestUser(app);
  await refreshTokens(user);

  assert.equal((await refreshTokens(user)).statusCode, 200);
});

test('revokes the session when a superseded refresh token is used', async () => {
  const user = await createTestUser(app);
  const secondTokens = (await refreshTokens(user)).json();
  const thirdTokens = (await refreshTokens(secondTokens)).json();

  await refreshTokens(user);

  assertApiError(
    await createClient(app, thirdTokens).get('/me'),
    401,
    'UNAUTHORIZED',
  );
});

test('rejects an expired access token', async () => {
  const accessToken = createExpiredAccessToken(app, await createTestUser(app));

  assertApiError(
    await createClient(app, { accessToken }).get('/me'),
    401,
    'UNAUTHORIZED',
  );
});

test('rejects the access token immediately after sign-out', async () => {
  const user = await createTestUser(app);

  await user.client.post('/auth/sign-out');

  assertApiError(await user.client.get('/me'), 401, 'UNAUTHORIZED');
});

test('keeps the sessions of other devices after sign-out', async () => {
  const user = await createTestUser(app);
  const otherSession = await createTestSession(app, { email: user.email });

  await user.client.post('/auth/sign-out');

  assert.equal((await otherSession.client.get('/me')).statusCode, 200);
});

test('disconnects the socket on sign-out', async testContext => {
  const user = await createTestUser(app);
  const disconnection = waitForEvent(
    await connectTestSocket(testContext, app, user),
    'disconnect',
  );

  await user.client.post('/auth/sign-out');

  assert.equal(await disconnection, 'io server disconnect');
});

test('revokes every session of the caller on sign-out-all', async () => {
  const user = await createTestUser(app);
  const otherSession = await createTestSession(app, { email: user.email });

  await user.client.post('/auth/sign-out-all');

  assertApiError(await user.client.get('/me'), 401, 'UNAUTHORIZED');
  assertApiError(await otherSession.client.get('/me'), 401, 'UNAUTHORIZED');
});

test("keeps another member's session on sign-out-all", async () => {
  const user = await createTestUser(app);
  const otherUser = await createTestUser(app);

  await user.client.post('/auth/sign-out-all');

  assert.equal((await otherUser.client.get('/me')).statusCode, 200);
});

test('disconnects the socket of another device on sign-out-all', async testContext => {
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

test('rejects a socket handshake without a valid token', async testContext => {
  await assert.rejects(
    connectTestSocket(testContext, app, { accessToken: 'invalid' }),
    error => error.data.code === 'UNAUTHORIZED',
  );
});

test('deletes a sign-up that stays incomplete for two days', async () => {
  const session = await createTestSession(app);
  app.context.clock.advanceTime(2 * DAY_MS);

  await runPeriodicTasks(app);

  assert.equal(await findUser(app.context.db, session.id), undefined);
});

test('keeps a session that has been idle for 179 days', async () => {
  const user = await createTestUser(app);
  app.context.clock.advanceTime(179 * DAY_MS);

  await runPeriodicTasks(app);

  assert.equal((await refreshTokens(user)).statusCode, 200);
});
