import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  getPurchase,
  getWalletBalance,
  loseNextGatewayReply,
  openTestDispute,
  updateGatewayPayment,
} from '@dandali/dev/testing/fixtures/payments.js';
import { runPeriodicTasks } from '@dandali/dev/testing/fixtures/server.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import {
  cancelStubPurchase,
  createMoneyTestApp,
  createPaidStubPurchase,
  createStubPurchase,
  scheduleStubPayout,
} from '@dandali/dev/testing/stubPurchases.js';
import { HOUR_MS } from '../../lib/time.js';
import { getCoinBalance } from '../wallet/ledger.js';
import { findMoneyInvariantViolations } from './invariants.js';

const app = await createMoneyTestApp();
const { db, clock, paymentGateway } = app.context;

async function createCrossCurrencyPurchase() {
  return createPaidStubPurchase(app, {
    buyer: await createTestUser(app, { country: 'GB', coinBalance: 1001 }),
    price: { amountMinor: 45000, currency: 'XOF' },
    coins: 1001,
  });
}

test('pays out the value of an XOF price that a GBP buyer paid', async () => {
  const { id, payee } = await createCrossCurrencyPurchase();

  await scheduleStubPayout(app, id);

  assert.equal(await getWalletBalance(app, payee), 7438);
});

test('refunds a GBP buyer of an XOF price the original amount and coins', async () => {
  const { id, buyer, payment } = await createCrossCurrencyPurchase();

  await cancelStubPurchase(app, id);
  await runPeriodicTasks(app);

  assert.deepEqual((await getPurchase(app, buyer, id)).refunds, [
    { id: payment.id, amountMinor: 5086, currency: 'GBP', isConfirmed: true },
  ]);
  assert.equal(await getWalletBalance(app, buyer), 1001);
});

test('returns coins once under repeated cancellation', async () => {
  const { id, buyer } = await createStubPurchase(app, { coins: 300 });

  await Promise.all([cancelStubPurchase(app, id), cancelStubPurchase(app, id)]);

  assert.equal(await getWalletBalance(app, buyer), 500);
});

test('shows a refund as pending until the gateway confirms it', async () => {
  const { id, buyer, payment } = await createPaidStubPurchase(app);
  updateGatewayPayment(app, payment, { refundOutcome: 'pending' });
  await cancelStubPurchase(app, id);

  await runPeriodicTasks(app);

  const [refund] = (await getPurchase(app, buyer, id)).refunds;
  assert.equal(refund.isConfirmed, false);
});

test('does not submit a refund again after its reply was lost', async () => {
  const { id, buyer, payment } = await createPaidStubPurchase(app);
  await cancelStubPurchase(app, id);
  loseNextGatewayReply(app, 'createRefund');
  await runPeriodicTasks(app);
  clock.advanceTime(HOUR_MS);

  await runPeriodicTasks(app);

  const [refund] = (await getPurchase(app, buyer, id)).refunds;
  assert.equal(refund.isConfirmed, true);
  assert.equal(paymentGateway.findRecord(payment.id).refundRequestCount, 1);
});

test('submits a refund once when two processes run the task', async () => {
  const { id, payment } = await createPaidStubPurchase(app);
  await cancelStubPurchase(app, id);

  await Promise.all([runPeriodicTasks(app), runPeriodicTasks(app)]);

  assert.equal(paymentGateway.findRecord(payment.id).refundRequestCount, 1);
});

test('rejects a refund after the payout', async () => {
  const { id } = await createPaidStubPurchase(app);
  await scheduleStubPayout(app, id);

  await assert.rejects(cancelStubPurchase(app, id), {
    code: 'INVALID_TRANSITION',
  });
});

test('applies only one of a concurrent payout and refund', async () => {
  const { id, buyer, payee } = await createPaidStubPurchase(app);

  await Promise.allSettled([
    scheduleStubPayout(app, id),
    cancelStubPurchase(app, id),
  ]);

  const isRefunded = (await getPurchase(app, buyer, id)).refunds.length > 0;
  const isPaidOut = (await getWalletBalance(app, payee)) > 0;
  assert.notEqual(isRefunded, isPaidOut);
});

for (const [time, expectedBalance] of [
  ['2031-03-03T11:59:59Z', 0],
  ['2031-03-03T12:00:00Z', 2000],
]) {
  test(`has paid ${expectedBalance} coins of a payout due at 12:00 by ${time}`, async () => {
    clock.setTime('2031-03-01T12:00:00Z');
    const { id, payee } = await createPaidStubPurchase(app);
    await scheduleStubPayout(app, id, new Date('2031-03-03T12:00:00Z'));
    clock.setTime(time);

    await runPeriodicTasks(app);

    assert.equal(await getWalletBalance(app, payee), expectedBalance);
  });
}

test('does not pay out an unpaid purchase', async () => {
  const { id, payee } = await createStubPurchase(app);

  await scheduleStubPayout(app, id);

  assert.equal(await getWalletBalance(app, payee), 0);
});

test('holds the payout of a disputed purchase', async () => {
  const { id, buyer, payee } = await createPaidStubPurchase(app);
  await openTestDispute(app, buyer, id);

  await scheduleStubPayout(app, id);

  assert.equal(await getWalletBalance(app, payee), 0);
});

test('holds the payout of a suspended member', async () => {
  const { id, payee } = await createPaidStubPurchase(app);
  await db('users')
    .where({ id: payee.id })
    .update({ suspendedAt: clock.getCurrentTime() });

  await scheduleStubPayout(app, id);

  assert.equal(await getCoinBalance(db, payee.id), 0);
});

test('holds the payout of a hidden item until it is restored', async () => {
  const { id, payee, target } = await createPaidStubPurchase(app);
  target.isHidden = true;
  await scheduleStubPayout(app, id);
  const heldBalance = await getWalletBalance(app, payee);
  target.isHidden = false;

  await runPeriodicTasks(app);

  assert.deepEqual(
    [heldBalance, await getWalletBalance(app, payee)],
    [0, 2000],
  );
});

test('rejects a dispute that the feature does not allow', async () => {
  const { id, buyer, target } = await createPaidStubPurchase(app);
  target.isDisputable = false;

  await assert.rejects(openTestDispute(app, buyer, id), /DISPUTE_NOT_ALLOWED/);
});

test('rejects a dispute after the payout', async () => {
  const { id, buyer } = await createPaidStubPurchase(app);
  await scheduleStubPayout(app, id);

  await assert.rejects(openTestDispute(app, buyer, id), /DISPUTE_NOT_ALLOWED/);
});

test('rejects a dispute by the payee', async () => {
  const { id, payee } = await createPaidStubPurchase(app);

  await assert.rejects(openTestDispute(app, payee, id), /NOT_FOUND/);
});

test('closes an open dispute when the purchase is refunded', async () => {
  const { id, buyer } = await createPaidStubPurchase(app);
  await openTestDispute(app, buyer, id);

  await cancelStubPurchase(app, id);

  assert.equal((await getPurchase(app, buyer, id)).dispute.status, 'refunded');
});

function insertLedgerEntry(trx, userId, entry) {
  return trx('coinLedger').insert({
    ...entry,
    userId,
    refId: 'corrupt',
    createdAt: clock.getCurrentTime(),
  });
}

const CORRUPTIONS = {
  'A balance is not negative': (trx, { payee }) =>
    insertLedgerEntry(trx, payee.id, { delta: -1, reason: 'withdrawal' }),
  'A successful payment either funds one purchase or has a refund': (
    trx,
    { id },
  ) => trx('purchases').where({ id }).update({ status: 'refunded' }),
  'The payee is credited exactly when the purchase is paid out': (
    trx,
    { id },
  ) => trx('purchases').where({ id }).update({ status: 'paid_out' }),
  'The buyer is debited unless the purchase is cancelled or refunded': (
    trx,
    { id },
  ) => trx('purchases').where({ id }).update({ coinsUsed: 1 }),
  'A payout does not exceed what was paid': (trx, { id }) =>
    trx('purchases').where({ id }).update({ payoutCoins: 2001 }),
  'A reversal matches one debit': (trx, { buyer }) =>
    insertLedgerEntry(trx, buyer.id, { delta: 1, reason: 'reversal' }),
};

for (const [invariant, corruptData] of Object.entries(CORRUPTIONS)) {
  test(`detects a violation of: ${invariant}`, async () => {
    const purchase = await createPaidStubPurchase(app);
    const trx = await db.transaction();
    await corruptData(trx, purchase);

    const violations = await findMoneyInvariantViolations(trx);

    await trx.rollback();
    assert.deepEqual(
      violations.map(violation => violation.invariant),
      [invariant],
    );
  });
}
