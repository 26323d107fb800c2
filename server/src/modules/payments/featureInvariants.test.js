import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestBooking } from '@dandali/dev/testing/fixtures/mentors.js';
import { createTestOrder } from '@dandali/dev/testing/fixtures/orders.js';
import {
  openTestDispute,
  startCardPayment,
} from '@dandali/dev/testing/fixtures/payments.js';
import {
  createTestPitch,
  createUnpaidTestBacking,
} from '@dandali/dev/testing/fixtures/pitches.js';
import { createTestWithdrawal } from '@dandali/dev/testing/fixtures/withdrawals.js';
import { createSharedTestApp } from '@dandali/dev/testing/serverTest.js';
import { addMilliseconds, DAY_MS } from '../../lib/time.js';
import { findMoneyInvariantViolations } from './invariants.js';

const app = await createSharedTestApp();
const { db, clock } = app.context;

const CORRUPTIONS = {
  'A withdrawal is debited unless it is rejected': async trx => {
    const { withdrawal } = await createTestWithdrawal(app);
    await trx('withdrawals').where({ id: withdrawal.id }).increment('coins');
  },
  'Stock is not negative': async trx => {
    const { listing } = await createTestOrder(app);
    await trx.raw('ALTER TABLE listings DROP CONSTRAINT listings_stock_check');
    await trx('listings')
      .where({ id: listing.id })
      .update({ stock: -1, status: 'hidden' });
  },
  'Coins cover at most half of an order': async trx => {
    const { order } = await createTestOrder(app, { coins: 1000 });
    await trx('purchases').where({ id: order.id }).decrement('payoutCoins');
  },
  "A member's active bookings do not overlap": async trx => {
    const {
      booking: { startAt, endAt },
      mentor,
    } = await createTestBooking(app);
    const { booking } = await createTestBooking(app);
    await trx('bookings')
      .where({ id: booking.id })
      .update({ menteeId: mentor.id, startAt, endAt });
  },
  'raisedMinor equals the sum of succeeded backings': async trx => {
    const { pitch } = await createTestPitch(app);
    await trx('pitches').where({ id: pitch.id }).increment('raisedMinor');
  },
  'The status of an order matches its purchase': async trx => {
    const { order } = await createTestOrder(app);
    await trx('orders').where({ id: order.id }).update({ status: 'paid' });
  },
  'A booking is pending_payment exactly when its purchase is unpaid':
    async trx => {
      const { booking } = await createTestBooking(app, { payMethod: 'card' });
      await trx('bookings')
        .where({ id: booking.id })
        .update({ status: 'confirmed' });
    },
  'The status of a backing matches its purchase': async trx => {
    const { pitch } = await createTestPitch(app);
    const { backing } = await createUnpaidTestBacking(app, pitch);
    await trx('backings')
      .where({ id: backing.id })
      .update({ status: 'refunded' });
  },
};

async function listInvariantsOverdueIn(dayCount, rowId) {
  const overdueTime = addMilliseconds(
    clock.getCurrentTime(),
    dayCount * DAY_MS,
  );
  const violations = await findMoneyInvariantViolations(db, { overdueTime });
  return violations
    .filter(({ id }) => id === rowId)
    .map(({ invariant }) => invariant);
}

for (const [invariant, corruptData] of Object.entries(CORRUPTIONS)) {
  test(`detects a violation of: ${invariant}`, async testContext => {
    const trx = await db.transaction();
    testContext.after(() => trx.rollback());
    await corruptData(trx);

    const violations = await findMoneyInvariantViolations(trx);

    assert.deepEqual(
      violations.map(violation => violation.invariant),
      [invariant],
    );
  });
}

test('accepts a paid order before its deadline', async () => {
  const { order } = await createTestOrder(app, { status: 'paid' });

  assert.deepEqual(await listInvariantsOverdueIn(13, order.id), []);
});

test('detects a paid order whose timeout has not run', async () => {
  const { order } = await createTestOrder(app, { status: 'paid' });

  assert.deepEqual(await listInvariantsOverdueIn(15, order.id), [
    'A purchase past its deadline is final or waits for staff',
  ]);
});

test('accepts an overdue order that has an open dispute', async () => {
  const { order, buyer } = await createTestOrder(app, { status: 'shipped' });
  await openTestDispute(app, buyer, order.id);

  assert.deepEqual(await listInvariantsOverdueIn(15, order.id), []);
});

test('detects a pending payment that is not polled', async () => {
  const { order, buyer } = await createTestOrder(app);
  const payment = await startCardPayment(app, buyer, order.id);

  assert.deepEqual(await listInvariantsOverdueIn(1, payment.id), [
    'A pending payment or refund is being polled',
  ]);
});
