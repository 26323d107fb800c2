import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { listInboxTypes } from '@dandali/dev/testing/fixtures/notifications.js';
import {
  exhaustRefundAttempts,
  getPurchase,
  getWalletBalance,
  openTestDispute,
  updateGatewayPayment,
} from '@dandali/dev/testing/fixtures/payments.js';
import { createTestModerator } from '@dandali/dev/testing/fixtures/safety.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import { assertApiError, getItemIds } from '@dandali/dev/testing/serverTest.js';
import {
  cancelStubPurchase,
  createMoneyTestApp,
  createPaidStubPurchase,
} from '@dandali/dev/testing/stubPurchases.js';
import { DAY_MS } from '../../lib/time.js';
import { remindStaffOfExpiringRates } from './rates.js';

const app = await createMoneyTestApp();
const { clock, config, paymentGateway } = app.context;
const moderator = await createTestModerator(app);

function runServerCommand(name, ...args) {
  const scriptUrl = new URL(`../../commands/${name}.js`, import.meta.url);
  return promisify(execFile)(
    process.execPath,
    [fileURLToPath(scriptUrl), ...args],
    {
      env: { DATABASE_URL: config.DATABASE_URL },
    },
  );
}

async function createDisputedPurchase(options) {
  const purchase = await createPaidStubPurchase(app, options);
  await openTestDispute(app, purchase.buyer, purchase.id);
  return purchase;
}

function sendResolution(purchaseId, outcome) {
  return moderator.client.post(`/staff/disputes/${purchaseId}/resolve`, {
    outcome,
    note: 'We read both accounts.',
  });
}

async function createFailedRefund() {
  const purchase = await createPaidStubPurchase(app);
  await cancelStubPurchase(app, purchase.id);
  await exhaustRefundAttempts(app, purchase.payment);
  return purchase;
}

function saveRate(currency, rateMicros) {
  return moderator.client.put(`/staff/exchange-rates/${currency}`, {
    rateMicros,
  });
}

async function getAccount(user) {
  return (await user.client.get('/me')).json();
}

test('refunds the buyer when staff uphold a dispute', async () => {
  const { id, buyer } = await createDisputedPurchase();

  await sendResolution(id, 'refunded');

  assert.equal((await getPurchase(app, buyer, id)).refunds.length, 1);
});

test('pays the payee when staff release a dispute', async () => {
  const { id, payee } = await createDisputedPurchase();

  await sendResolution(id, 'released');

  assert.equal(await getWalletBalance(app, payee), 2000);
});

test('passes the outcome of a dispute to its feature', async () => {
  const { id, target } = await createDisputedPurchase();

  await sendResolution(id, 'released');

  assert.equal(target.disputeOutcome, 'released');
});

test('rejects a second resolution of a dispute', async () => {
  const { id } = await createDisputedPurchase();
  await sendResolution(id, 'refunded');

  assertApiError(
    await sendResolution(id, 'released'),
    409,
    'INVALID_TRANSITION',
  );
});

test('stops staff from resolving their own dispute', async () => {
  const { id } = await createDisputedPurchase({ payee: moderator });

  assertApiError(
    await sendResolution(id, 'released'),
    403,
    'CONFLICT_OF_INTEREST',
  );
});

test('lists a dispute with the response of the payee', async () => {
  const { id, payee } = await createDisputedPurchase();
  await payee.client.put(`/purchases/${id}/dispute/response`, {
    response: 'It was signed for.',
  });

  const { items } = (await moderator.client.get('/staff/disputes')).json();

  assert.equal(
    items.find(item => item.id === id).response,
    'It was signed for.',
  );
});

test('lists a refund for staff after five failures', async () => {
  const { payment } = await createFailedRefund();

  const response = await moderator.client.get('/staff/refunds');

  assert.ok(getItemIds(response).includes(payment.id));
  assert.equal(paymentGateway.findRecord(payment.id).refundRequestCount, 5);
});

test('confirms a failed refund that staff retry', async () => {
  const { id, buyer, payment } = await createFailedRefund();
  updateGatewayPayment(app, payment, { refundOutcome: 'succeeded' });

  await moderator.client.post(`/staff/refunds/${payment.id}/retry`);

  assert.equal(
    (await getPurchase(app, buyer, id)).refunds[0].isConfirmed,
    true,
  );
});

test('confirms a refund that staff made by other means', async () => {
  const { id, buyer, payment } = await createFailedRefund();

  await moderator.client.post(`/staff/refunds/${payment.id}/complete`, {
    note: 'TRF-0042',
  });

  assert.equal(
    (await getPurchase(app, buyer, id)).refunds[0].isConfirmed,
    true,
  );
});

test('publishes a saved rate with the account', async () => {
  await saveRate('SLE', 22500000);

  assert.equal((await getAccount(moderator)).exchangeRates.SLE, 22500000);
});

test('withholds a rate after seven days', async () => {
  await saveRate('ZWG', 26000000);

  clock.advanceTime(7 * DAY_MS);

  assert.equal((await getAccount(moderator)).exchangeRates.ZWG, undefined);
});

for (const [currency, rateMicros] of [
  ['USD', 2000000],
  ['SLL', 1],
  ['NGN', 0],
  ['NGN', 1.5],
]) {
  test(`rejects the rate ${rateMicros} for ${currency}`, async () => {
    assertApiError(
      await saveRate(currency, rateMicros),
      400,
      'VALIDATION_FAILED',
    );
  });
}

test('reminds staff once before a rate expires', async () => {
  const staffMember = await createTestModerator(app);
  await saveRate('MWK', 1735000000);
  clock.advanceTime(5 * DAY_MS);

  await remindStaffOfExpiringRates(app.context);
  await remindStaffOfExpiringRates(app.context);

  assert.deepEqual(await listInboxTypes(app, staffMember), ['rates_expiring']);
});

test('the moderator command grants the role', async () => {
  const user = await createTestUser(app);

  await runServerCommand('moderator', 'grant', user.email.toUpperCase());

  assert.deepEqual((await getAccount(user)).roles, ['moderator']);
});

test('the moderator command revokes the role', async () => {
  const user = await createTestModerator(app);

  await runServerCommand('moderator', 'revoke', user.email);

  assert.deepEqual((await getAccount(user)).roles, []);
});

test('the moderator command fails for an unknown contact', async () => {
  await assert.rejects(
    runServerCommand('moderator', 'grant', '+2348030000042'),
    /No account/,
  );
});

test('the checkMoney command reports a consistent database', async () => {
  const { stdout } = await runServerCommand('checkMoney');

  assert.equal(stdout, 'Money invariant violations: 0\n');
});
