import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getClosingTime } from '@dandali/common/deadlines.js';
import { listInboxTypes } from '@dandali/dev/testing/fixtures/notifications.js';
import {
  completeCardPayment,
  payByCard,
  sendPaymentWebhook,
  startCardPayment,
} from '@dandali/dev/testing/fixtures/payments.js';
import {
  createTestBacking,
  createTestDraftPitch,
  createTestPitch,
  createUnpaidTestBacking,
} from '@dandali/dev/testing/fixtures/pitches.js';
import { suspendTestMember } from '@dandali/dev/testing/fixtures/safety.js';
import { runPeriodicTasks } from '@dandali/dev/testing/fixtures/server.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import {
  assertApiError,
  createSharedTestApp,
  getItemIds,
} from '@dandali/dev/testing/serverTest.js';
import { addMilliseconds, DAY_MS } from '../../lib/time.js';
import { findMoneyInvariantViolations } from '../payments/invariants.js';

const app = await createSharedTestApp();
const { clock, db } = app.context;
const member = await createTestUser(app);

async function getFunding(pitch) {
  const response = await member.client.get(`/pitches/${pitch.id}`);
  const { raisedMinor, backerCount, status } = response.json();
  return { raisedMinor, backerCount, status };
}

function postBacking(user, pitch, values) {
  return user.client.post(`/pitches/${pitch.id}/backings`, {
    amountMinor: 10000,
    ...values,
  });
}

test('acceptance 10: backing 950 of 1,000 with 100 gives 1,050 and the status funded', async () => {
  const { pitch } = await createTestPitch(app, { goalMinor: 100000 });
  await createTestBacking(app, pitch, { amountMinor: 95000 });

  await createTestBacking(app, pitch, { amountMinor: 10000 });

  assert.deepEqual(await getFunding(pitch), {
    raisedMinor: 105000,
    backerCount: 2,
    status: 'funded',
  });
});

test('accepts a backing of a funded pitch', async () => {
  const { pitch } = await createTestPitch(app, { goalMinor: 10000 });
  await createTestBacking(app, pitch, { amountMinor: 10000 });

  await createTestBacking(app, pitch, { amountMinor: 500 });

  assert.equal((await getFunding(pitch)).raisedMinor, 10500);
});

test('counts a member with two backings as one backer', async () => {
  const { pitch } = await createTestPitch(app);
  const { backer } = await createTestBacking(app, pitch);

  await createTestBacking(app, pitch, { backer });

  assert.equal((await getFunding(pitch)).backerCount, 1);
});

test('does not count a failed payment', async () => {
  const { pitch } = await createTestPitch(app);
  const { backing, backer } = await createUnpaidTestBacking(app, pitch);

  await payByCard(app, backer, backing.id, 'failed');

  assert.equal((await getFunding(pitch)).raisedMinor, 0);
});

test('charges exactly GBP 25 for a backing of a pitch in XOF', async () => {
  const { pitch } = await createTestPitch(app, { currency: 'XOF' });
  const backer = await createTestUser(app, { country: 'GB' });

  const { payment } = await createTestBacking(app, pitch, {
    backer,
    amountMinor: 2500,
    currency: 'GBP',
  });

  assert.deepEqual([payment.amountMinor, payment.currency], [2500, 'GBP']);
});

test('adds the value of GBP 25, rounded down, to a pitch in XOF', async () => {
  const { pitch } = await createTestPitch(app, { currency: 'XOF' });
  const backer = await createTestUser(app, { country: 'GB' });

  await createTestBacking(app, pitch, {
    backer,
    amountMinor: 2500,
    currency: 'GBP',
  });

  assert.equal((await getFunding(pitch)).raisedMinor, 19145);
});

test('keeps raisedMinor exact for 50 concurrent payments with repeated webhooks', async () => {
  const { pitch } = await createTestPitch(app);
  const payments = await Promise.all(
    Array.from({ length: 50 }, async (_, index) => {
      const { backing, backer } = await createUnpaidTestBacking(app, pitch, {
        amountMinor: 2001 + index,
      });
      return startCardPayment(app, backer, backing.id);
    }),
  );

  await Promise.all(
    payments.flatMap(payment => [
      completeCardPayment(app, payment),
      sendPaymentWebhook(app, payment),
    ]),
  );

  assert.deepEqual(await getFunding(pitch), {
    raisedMinor: 101275,
    backerCount: 50,
    status: 'funded',
  });
  assert.deepEqual(await findMoneyInvariantViolations(db), []);
});

test('creates one backing for concurrent requests with one idempotency key', async () => {
  const { pitch } = await createTestPitch(app);
  const backer = await createTestUser(app);
  const values = { idempotencyKey: 'backing-1' };

  await Promise.all([
    postBacking(backer, pitch, values),
    postBacking(backer, pitch, values),
  ]);

  assert.equal(getItemIds(await backer.client.get('/me/backings')).length, 1);
});

const INVALID_AMOUNT_CASES = [
  [0, 'USD', 'AMOUNT_ZERO'],
  [-100, 'USD', 'VALUE_TOO_SMALL'],
  [100, 'NGN', 'BACKING_TOO_SMALL'],
  [10000001, 'USD', 'BACKING_TOO_LARGE'],
];

for (const [amountMinor, currency, expectedCode] of INVALID_AMOUNT_CASES) {
  test(`rejects ${amountMinor} minor units of ${currency} at the amount field`, async () => {
    const { pitch } = await createTestPitch(app);

    const response = await postBacking(member, pitch, {
      amountMinor,
      currency,
    });

    const [{ path, code }] = response.json().details.fields;
    assert.deepEqual([path, code], ['amountMinor', expectedCode]);
  });
}

test('rejects a backing by the founder', async () => {
  const { pitch, founder } = await createTestPitch(app);

  assertApiError(await postBacking(founder, pitch), 422, 'SELF_PURCHASE');
});

test('rejects a backing of a draft', async () => {
  const { pitch } = await createTestDraftPitch(app);

  assertApiError(await postBacking(member, pitch), 404, 'NOT_FOUND');
});

test('accepts a backing in the last millisecond of the deadline', async () => {
  const { pitch } = await createTestPitch(app);
  clock.setTime(`${pitch.deadline}T23:59:59.999Z`);

  await createTestBacking(app, pitch, { amountMinor: 10000 });

  assert.equal((await getFunding(pitch)).raisedMinor, 10000);
});

test('rejects a backing after the deadline', async () => {
  const { pitch } = await createTestPitch(app);
  clock.setTime(getClosingTime(pitch.deadline));

  assertApiError(await postBacking(member, pitch), 422, 'PITCH_NOT_OPEN');
});

test('cancels a backing that stays unpaid for 24 hours', async () => {
  const { pitch } = await createTestPitch(app);
  const { backing, backer } = await createUnpaidTestBacking(app, pitch);
  clock.setTime(addMilliseconds(new Date(backing.createdAt), DAY_MS));

  await runPeriodicTasks(app);

  const response = await backer.client.get(`/backings/${backing.id}`);
  assert.equal(response.json().status, 'cancelled');
});

test('lists only paid backings to the founder', async () => {
  const { pitch, founder } = await createTestPitch(app);
  const { backing } = await createTestBacking(app, pitch);
  await createUnpaidTestBacking(app, pitch);

  const response = await founder.client.get(`/pitches/${pitch.id}/backings`);

  assert.deepEqual(getItemIds(response), [backing.id]);
});

test('hides a backing from other members', async () => {
  const { pitch } = await createTestPitch(app);
  const { backing } = await createTestBacking(app, pitch);

  assertApiError(
    await member.client.get(`/backings/${backing.id}`),
    404,
    'NOT_FOUND',
  );
});

test('lists a backing without its pitch after the founder blocks the backer', async () => {
  const { pitch, founder } = await createTestPitch(app);
  const { backer } = await createTestBacking(app, pitch);

  await founder.client.put(`/me/blocks/${backer.id}`);

  const [item] = (await backer.client.get('/me/backings')).json().items;
  assert.deepEqual([item.status, item.pitch], ['succeeded', null]);
});

test('notifies the founder of each backing, and once of the goal', async () => {
  const { pitch, founder } = await createTestPitch(app, { goalMinor: 100000 });

  for (const amountMinor of [60000, 40000, 100]) {
    await createTestBacking(app, pitch, { amountMinor });
  }

  assert.deepEqual(await listInboxTypes(app, founder), [
    'backing_received',
    'pitch_goal_reached',
    'backing_received',
  ]);
});

test('refunds a backing that is paid after the founder is suspended', async () => {
  const { pitch, founder } = await createTestPitch(app);
  const { backing, backer } = await createUnpaidTestBacking(app, pitch);
  await suspendTestMember(app, founder);

  await payByCard(app, backer, backing.id);

  const response = await backer.client.get(`/purchases/${backing.id}`);
  assert.equal(response.json().status, 'refunded');
});
