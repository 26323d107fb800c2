import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import {
  connectTestSocket,
  createSharedTestApp,
} from '@dandali/dev/testing/serverTest.js';

const app = await createSharedTestApp({
  environment: { IP_REQUESTS_PER_MINUTE: '2', USER_REQUESTS_PER_MINUTE: '2' },
});
let addressCount = 0;

function generateAddress() {
  addressCount += 1;
  return `192.0.2.${addressCount}`;
}

/** Injects `request` three times and returns the status codes. */
async function repeatRequest(request, remoteAddress = generateAddress()) {
  const statusCodes = [];
  for (let index = 0; index < 3; index++) {
    const response = await app.inject({ ...request, remoteAddress });
    statusCodes.push(response.statusCode);
  }
  return statusCodes;
}

async function createMemberHeaders() {
  const { accessToken } = await createTestUser(app);
  return { authorization: `Bearer ${accessToken}` };
}

test('limits requests that fail authentication', async () => {
  assert.deepEqual(await repeatRequest({ url: '/me' }), [401, 401, 429]);
});

test('limits requests that lack a role', async () => {
  const request = {
    url: '/staff/finance',
    headers: await createMemberHeaders(),
  };

  assert.deepEqual(await repeatRequest(request), [403, 403, 429]);
});

test('limits requests that match no route', async () => {
  assert.deepEqual(await repeatRequest({ url: '/unknown' }), [404, 404, 429]);
});

test('counts a request that fails validation once', async () => {
  const request = { method: 'POST', url: '/auth/verify', payload: {} };

  assert.deepEqual(await repeatRequest(request), [400, 400, 429]);
});

test('serves a member whose IP address has exceeded its limit', async () => {
  const remoteAddress = generateAddress();
  const headers = await createMemberHeaders();
  await repeatRequest({ url: '/me' }, remoteAddress);

  const response = await app.inject({ url: '/me', headers, remoteAddress });

  assert.equal(response.statusCode, 200);
});

test('limits the socket handshakes of a member', async testContext => {
  const user = await createTestUser(app);
  await connectTestSocket(testContext, app, user);
  await connectTestSocket(testContext, app, user);

  const connection = connectTestSocket(testContext, app, user);

  await assert.rejects(connection, error => error.data.code === 'RATE_LIMITED');
});
