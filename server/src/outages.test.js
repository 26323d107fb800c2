import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';
import { test } from 'node:test';
import { createClient } from '@dandali/dev/testing/client.js';
import {
  buildUploadForm,
  createBlankImage,
} from '@dandali/dev/testing/fixtures/media.js';
import {
  createTestOrder,
  getTestOrder,
} from '@dandali/dev/testing/fixtures/orders.js';
import {
  getWalletBalance,
  payByCard,
} from '@dandali/dev/testing/fixtures/payments.js';
import {
  createTestUser,
  generateEmail,
} from '@dandali/dev/testing/fixtures/users.js';
import { buildWithdrawal } from '@dandali/dev/testing/fixtures/withdrawals.js';
import {
  lockTable,
  terminateBlockedConnection,
} from '@dandali/dev/testing/locks.js';
import {
  assertApiError,
  connectTestSocket,
  createSharedTestApp,
  waitForEvent,
} from '@dandali/dev/testing/serverTest.js';
import { runAfterCommit } from './lib/database.js';
import { disconnectRevokedSockets } from './plugins/realtime.js';

// Nothing listens on port 1.
const app = await createSharedTestApp({
  environment: { SMTP_URL: 'smtp://127.0.0.1:1', LOG_LEVEL: 'silent' },
});
const { db, config, paymentGateway, smsSender } = app.context;

/** Uploads an image while `fs[methodName]` fails as it does on a full disk. */
async function uploadToFullDisk(testContext, methodName) {
  const user = await createTestUser(app);
  const form = buildUploadForm(await createBlankImage().jpeg().toBuffer());
  const error = Object.assign(new Error('No space left'), { code: 'ENOSPC' });
  testContext.mock.method(fs, methodName, () => Promise.reject(error));
  syncBuiltinESMExports();
  const response = await user.client.post('/media', form);
  testContext.mock.restoreAll();
  syncBuiltinESMExports();
  return response;
}

function startPaymentDuringOutage(testContext, { order, buyer }) {
  testContext.mock.method(
    paymentGateway,
    'createCheckout',
    () => Promise.reject(new Error('Connection refused')),
    { times: 1 },
  );
  return buyer.client.post(`/purchases/${order.id}/payments`);
}

/** Terminates the request's database connection after it has inserted the withdrawal and before the debit. */
async function sendInterruptedWithdrawal(user, withdrawal) {
  const trx = await lockTable(db, 'coin_ledger');
  const [response] = await Promise.all([
    user.client.post('/withdrawals', withdrawal),
    terminateBlockedConnection(db),
  ]);
  await trx.commit();
  return response;
}

test('returns CODE_DELIVERY_FAILED while SMTP is down', async () => {
  const response = await createClient(app).post('/auth/request-code', {
    email: generateEmail(),
  });

  assertApiError(response, 503, 'CODE_DELIVERY_FAILED');
});

test('returns CODE_DELIVERY_FAILED when the SMS provider does not reply', async testContext => {
  const { mock } = testContext;
  mock.method(smsSender, 'sendSms', () => {
    // The next timer is the delivery timeout, which then expires at once.
    mock.method(global, 'setTimeout', queueMicrotask, { times: 1 });
    return new Promise(() => {});
  });

  const response = await createClient(app).post('/auth/request-code', {
    phone: '+2348030000042',
  });

  assertApiError(response, 503, 'CODE_DELIVERY_FAILED');
});

test('returns GATEWAY_UNAVAILABLE while the gateway is down', async testContext => {
  const purchase = await createTestOrder(app);

  const response = await startPaymentDuringOutage(testContext, purchase);

  assertApiError(response, 503, 'GATEWAY_UNAVAILABLE');
});

test('accepts the payment once the gateway is back', async testContext => {
  const { order, buyer } = await createTestOrder(app);
  await startPaymentDuringOutage(testContext, { order, buyer });

  await payByCard(app, buyer, order.id);

  assert.equal((await getTestOrder(app, buyer, order)).status, 'paid');
});

test('returns STORAGE_FULL when the media disk is full', async testContext => {
  assertApiError(
    await uploadToFullDisk(testContext, 'mkdir'),
    507,
    'STORAGE_FULL',
  );
});

test('returns STORAGE_FULL when the disk fills while image variants are written', async testContext => {
  assertApiError(
    await uploadToFullDisk(testContext, 'writeFile'),
    507,
    'STORAGE_FULL',
  );
});

test('leaves no partial file on a full disk', async testContext => {
  await uploadToFullDisk(testContext, 'writeFile');

  const entries = await fs.readdir(config.MEDIA_DIRECTORY, {
    recursive: true,
    withFileTypes: true,
  });
  assert.deepEqual(
    entries.filter(entry => entry.isFile()),
    [],
  );
});

test('returns DATABASE_UNAVAILABLE when a connection drops during a request', async () => {
  const user = await createTestUser(app, { coinBalance: 1500 });

  const response = await sendInterruptedWithdrawal(user, buildWithdrawal());

  assertApiError(response, 503, 'DATABASE_UNAVAILABLE');
});

test('debits once when an interrupted request is repeated', async () => {
  const user = await createTestUser(app, { coinBalance: 2500 });
  const withdrawal = buildWithdrawal({ coins: 1000, idempotencyKey: 'first' });
  await sendInterruptedWithdrawal(user, withdrawal);

  await user.client.post('/withdrawals', withdrawal);

  assert.equal(await getWalletBalance(app, user), 1500);
});

test('reports an error after a commit as a warning instead of crashing', async testContext => {
  const error = new Error('Expected by the test');
  const warning = new Promise(resolve => {
    testContext.mock.method(process, 'emitWarning', resolve);
  });

  await db.transaction(async trx =>
    runAfterCommit(trx, () => Promise.reject(error)),
  );

  assert.equal(await warning, error);
});

test('disconnects a socket whose revocation event was lost', async testContext => {
  const user = await createTestUser(app);
  const socket = await connectTestSocket(testContext, app, user);
  const disconnection = waitForEvent(socket, 'disconnect');
  await db('sessions').where({ userId: user.id }).delete();

  await disconnectRevokedSockets(app.context);

  assert.equal(await disconnection, 'io server disconnect');
});

test('keeps the socket of an active session connected', async testContext => {
  const socket = await connectTestSocket(
    testContext,
    app,
    await createTestUser(app),
  );

  await disconnectRevokedSockets(app.context);

  assert.equal(app.context.io.of('/').sockets.has(socket.id), true);
});
