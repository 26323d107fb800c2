import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect } from 'node:net';
import { test } from 'node:test';
import { buildDevelopmentApp } from '@dandali/dev/app.js';
import { createClient } from '@dandali/dev/testing/client.js';
import {
  createTestSession,
  createTestUser,
} from '@dandali/dev/testing/fixtures/users.js';
import {
  assertApiError,
  connectTestSocket,
  createIsolatedTestApp,
  createSharedTestApp,
  waitForEvent,
} from '@dandali/dev/testing/serverTest.js';
import { DAY_MS } from './lib/time.js';
import { findUser } from './modules/users/queries.js';
import { startWorker } from './worker.js';

const app = await createSharedTestApp();

test('returns 204 for the reachability probe', async () => {
  assert.equal(
    (await app.inject({ method: 'HEAD', url: '/ping' })).statusCode,
    204,
  );
});

test('describes request bodies in the OpenAPI document', async () => {
  const { paths } = (await createClient(app).get('/openapi.json')).json();

  assert.deepEqual(
    paths['/jobs/{id}/applications'].post.requestBody.content[
      'application/json'
    ].schema.required,
    ['coverNote'],
  );
});

test('returns 400 for malformed JSON', async () => {
  const response = await app.inject({
    method: 'POST',
    url: '/auth/verify',
    headers: { 'content-type': 'application/json' },
    payload: '{',
  });

  assertApiError(response, 400, 'MALFORMED_REQUEST');
});

test('returns 404 for an unknown route', async () => {
  assertApiError(await createClient(app).get('/unknown'), 404, 'NOT_FOUND');
});

test('limits the request rate per member, not per IP address', async testContext => {
  const limitedApp = await createIsolatedTestApp(testContext, {
    environment: { USER_REQUESTS_PER_MINUTE: '1' },
  });
  const [firstSession, secondSession] = [
    await createTestSession(limitedApp),
    await createTestSession(limitedApp),
  ];
  await firstSession.client.get('/me');

  const responses = [
    await firstSession.client.get('/me'),
    await secondSession.client.get('/me'),
  ];

  assert.deepEqual(
    responses.map(response => response.statusCode),
    [429, 200],
  );
});

test('logs routes without tokens, codes, addresses or search text', async testContext => {
  const logLines = [];
  const logStream = { write: line => logLines.push(line) };
  const loggedApp = await createIsolatedTestApp(testContext, {
    environment: { LOG_LEVEL: 'debug' },
    dependencies: { logStream },
  });
  const user = await createTestUser(loggedApp);

  await user.client.post('/auth/request-code', { email: user.email });
  await user.client.get('/jobs?q=midwife');

  const values = [
    '"/jobs"',
    user.email,
    user.accessToken,
    `"${loggedApp.inbox.getLatestCode(user.email)}"`,
    'midwife',
  ];
  assert.deepEqual(
    values.filter(value => logLines.join('').includes(value)),
    ['"/jobs"'],
  );
});

test('runs a periodic task in the worker', async testContext => {
  const session = await createTestSession(app);
  app.context.clock.advanceTime(3 * DAY_MS);
  const worker = await startWorker(app);
  testContext.after(() => worker.stopWorker());

  await worker.addJob('deleteAbandonedSignUps');
  let completedTaskName;
  while (completedTaskName !== 'deleteAbandonedSignUps') {
    const [{ job }] = await once(worker.events, 'job:complete');
    completedTaskName = job.task_identifier;
  }

  assert.equal(await findUser(app.context.db, session.id), undefined);
});

test('gives each of several concurrent requests the user of its own session', async () => {
  const users = [await createTestUser(app), await createTestUser(app)];
  const signedOutUser = await createTestUser(app);
  await signedOutUser.client.post('/auth/sign-out');

  const responses = await Promise.all(
    [users[1], signedOutUser, users[0], users[1]].map(user =>
      user.client.get('/me'),
    ),
  );

  assert.deepEqual(
    responses.map(response => response.json().id ?? response.statusCode),
    [users[1].id, 401, users[0].id, users[1].id],
  );
});

test('sends browser security headers on a public route', async () => {
  const { headers } = await app.inject('/config');

  assert.equal(headers['x-frame-options'], 'SAMEORIGIN');
});

test('omits browser security headers on a route that needs a bearer token', async () => {
  const user = await createTestUser(app);

  const { headers } = await user.client.get('/me');

  assert.equal(headers['content-security-policy'], undefined);
});

test('closes a connection that has sent no request when it shuts down', async testContext => {
  const closingApp = await createIsolatedTestApp(testContext);
  connect(closingApp.server.address().port, '127.0.0.1');
  const [serverSocket] = await once(closingApp.server, 'connection');

  await closingApp.close();

  assert.equal(serverSocket.destroyed, true);
});

test('publishes its queued socket events to other servers when it shuts down', async testContext => {
  const socket = await connectTestSocket(
    testContext,
    app,
    await createTestUser(app),
  );
  const receivedNumbers = [];
  socket.on('test:number', number => receivedNumbers.push(number));
  const environment = { DATABASE_URL: app.context.config.DATABASE_URL };
  const closingApp = await buildDevelopmentApp({ environment });
  const lastEvent = waitForEvent(socket, 'test:end');

  for (const number of [1, 2, 3, 4, 5]) {
    closingApp.context.io.emit('test:number', number);
  }
  closingApp.context.io.emit('test:end');
  await closingApp.close();

  await lastEvent;
  assert.deepEqual(receivedNumbers, [1, 2, 3, 4, 5]);
});
