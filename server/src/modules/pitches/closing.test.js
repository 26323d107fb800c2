import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { getClosingTime } from '@dandali/common/deadlines.js';
import {
  completeCardPayment,
  getWalletBalance,
  startCardPayment,
} from '@dandali/dev/testing/fixtures/payments.js';
import {
  createTestBacking,
  createTestPitch,
  createUnpaidTestBacking,
} from '@dandali/dev/testing/fixtures/pitches.js';
import {
  createTestReports,
  setTestModerationStatus,
} from '@dandali/dev/testing/fixtures/safety.js';
import { runPeriodicTasks } from '@dandali/dev/testing/fixtures/server.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import {
  assertApiError,
  createSharedTestApp,
} from '@dandali/dev/testing/serverTest.js';
import { findMoneyInvariantViolations } from '../payments/invariants.js';
import { settleDuePitches } from './closing.js';

const app = await createSharedTestApp();
const { context } = app;
const { clock, db } = context;
const FULL_REFUND = { status: 'refunded', refunds: [[10000, 'USD']] };

afterEach(async () => {
  const inconsistentPitches = await db('pitches').whereRaw(`raised_minor <> (
    SELECT coalesce(sum(amount_minor), 0) FROM backings WHERE pitch_id = pitches.id AND status = 'succeeded'
  )`);
  assert.deepEqual(inconsistentPitches, []);
  assert.deepEqual(await findMoneyInvariantViolations(db), []);
});

/** Returns a pitch with one paid backing of USD 100. */
async function createBackedPitch(goalMinor) {
  const { pitch, founder } = await createTestPitch(app, { goalMinor });
  return { pitch, founder, ...(await createTestBacking(app, pitch)) };
}

async function startBackingPayment(pitch) {
  const { backing, backer } = await createUnpaidTestBacking(app, pitch);
  const payment = await startCardPayment(app, backer, backing.id);
  return { backing, backer, payment };
}

function runTasksAtDeadline(pitch) {
  clock.setTime(getClosingTime(pitch.deadline));
  return runPeriodicTasks(app);
}

async function getBackingOutcome(backer, backing) {
  const response = await backer.client.get(`/backings/${backing.id}`);
  const { status, purchase } = response.json();
  return {
    status,
    refunds: purchase.refunds.map(refund => [
      refund.amountMinor,
      refund.currency,
    ]),
  };
}

test('does not pay the founder of a funded pitch before the deadline', async () => {
  const { pitch, founder } = await createBackedPitch(10000);
  clock.setTime(`${pitch.deadline}T23:59:59.999Z`);

  await runPeriodicTasks(app);

  assert.equal(await getWalletBalance(app, founder), 0);
});

test('pays the founder everything that a funded pitch raised, once', async () => {
  const { pitch, founder } = await createBackedPitch(10000);
  await createTestBacking(app, pitch, { amountMinor: 550 });
  clock.setTime(getClosingTime(pitch.deadline));

  await Promise.all([settleDuePitches(context), settleDuePitches(context)]);

  assert.equal(await getWalletBalance(app, founder), 10550);
});

test('closes a pitch that misses its goal by one minor unit', async () => {
  const { pitch, founder } = await createBackedPitch(10001);

  await runTasksAtDeadline(pitch);

  const response = await founder.client.get(`/pitches/${pitch.id}`);
  const { status, raisedMinor, refundedMinor } = response.json();
  assert.deepEqual([status, raisedMinor, refundedMinor], ['closed', 0, 10000]);
});

test('refunds the original amount and currency when the goal is missed', async () => {
  const { pitch } = await createTestPitch(app, { currency: 'XOF' });
  const backer = await createTestUser(app, { country: 'GB' });
  const { backing } = await createTestBacking(app, pitch, {
    backer,
    amountMinor: 2500,
    currency: 'GBP',
  });

  await runTasksAtDeadline(pitch);

  assert.deepEqual(await getBackingOutcome(backer, backing), {
    status: 'refunded',
    refunds: [[2500, 'GBP']],
  });
});

test('refunds a payment that succeeds between the deadline and the settlement', async () => {
  const { pitch } = await createTestPitch(app, { goalMinor: 10000 });
  const { backing, backer, payment } = await startBackingPayment(pitch);
  clock.setTime(getClosingTime(pitch.deadline));

  await completeCardPayment(app, payment);

  assert.deepEqual(await getBackingOutcome(backer, backing), FULL_REFUND);
});

test('refunds a payment that succeeds after a funded pitch was paid out', async () => {
  const { pitch } = await createBackedPitch(10000);
  const { backing, backer, payment } = await startBackingPayment(pitch);
  await runTasksAtDeadline(pitch);

  await completeCardPayment(app, payment);

  assert.deepEqual(await getBackingOutcome(backer, backing), FULL_REFUND);
});

test('refunds the backers when the founder closes a funded pitch early', async () => {
  const { pitch, founder, backing, backer } = await createBackedPitch(10000);

  await founder.client.post(`/pitches/${pitch.id}/cancel`);

  assert.deepEqual(await getBackingOutcome(backer, backing), FULL_REFUND);
});

test('refunds every payment that races with the closing of the pitch', async () => {
  const { pitch, founder } = await createTestPitch(app);
  const attempts = await Promise.all(
    Array.from({ length: 10 }, () => startBackingPayment(pitch)),
  );

  const webhooks = attempts.map(({ payment }) =>
    completeCardPayment(app, payment),
  );
  await Promise.race(webhooks);
  await Promise.all([
    founder.client.post(`/pitches/${pitch.id}/cancel`),
    ...webhooks,
  ]);

  for (const { backer, backing } of attempts) {
    assert.deepEqual(await getBackingOutcome(backer, backing), FULL_REFUND);
  }
});

test('rejects closing a pitch after its payout', async () => {
  const { pitch, founder } = await createBackedPitch(10000);
  await runTasksAtDeadline(pitch);

  const response = await founder.client.post(`/pitches/${pitch.id}/cancel`);

  assertApiError(response, 422, 'PITCH_NOT_OPEN');
});

test('refunds the backers when staff remove a pitch', async () => {
  const { pitch, backing, backer } = await createBackedPitch(100000);

  await setTestModerationStatus(app, {
    targetType: 'pitch',
    targetId: pitch.id,
    moderationStatus: 'removed',
  });

  assert.deepEqual(await getBackingOutcome(backer, backing), FULL_REFUND);
});

async function createHeldPayout() {
  const result = await createBackedPitch(10000);
  await createTestReports(app, {
    targetType: 'pitch',
    targetId: result.pitch.id,
  });
  await runTasksAtDeadline(result.pitch);
  return result;
}

test('holds the payout of a hidden pitch', async () => {
  const { founder } = await createHeldPayout();

  assert.equal(await getWalletBalance(app, founder), 0);
});

test('releases a held payout when staff approve the pitch', async () => {
  const { pitch, founder } = await createHeldPayout();

  await setTestModerationStatus(app, {
    targetType: 'pitch',
    targetId: pitch.id,
    moderationStatus: 'approved',
  });
  await runPeriodicTasks(app);

  assert.equal(await getWalletBalance(app, founder), 10000);
});

test('refunds a held payout when staff remove the pitch', async () => {
  const { pitch, backing, backer } = await createHeldPayout();

  await setTestModerationStatus(app, {
    targetType: 'pitch',
    targetId: pitch.id,
    moderationStatus: 'removed',
  });

  assert.deepEqual(await getBackingOutcome(backer, backing), FULL_REFUND);
});

test('does not refund a backing that was paid out before the removal', async () => {
  const { pitch, backing, backer } = await createBackedPitch(10000);
  await runTasksAtDeadline(pitch);

  await setTestModerationStatus(app, {
    targetType: 'pitch',
    targetId: pitch.id,
    moderationStatus: 'removed',
  });

  assert.deepEqual(await getBackingOutcome(backer, backing), {
    status: 'succeeded',
    refunds: [],
  });
});
