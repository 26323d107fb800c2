import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createTestBooking,
  createTestMentee,
  postBooking,
} from '@dandali/dev/testing/fixtures/mentors.js';
import {
  completeCardPayment,
  getPurchase,
  payByCard,
  startCardPayment,
} from '@dandali/dev/testing/fixtures/payments.js';
import { runPeriodicTasks } from '@dandali/dev/testing/fixtures/server.js';
import {
  assertApiError,
  createSharedTestApp,
} from '@dandali/dev/testing/serverTest.js';
import { MINUTE_MS } from '../../lib/time.js';

const app = await createSharedTestApp();
const { clock } = app.context;

async function fetchStatuses({ mentee, booking }) {
  const { status, purchase } = (
    await mentee.client.get(`/bookings/${booking.id}`)
  ).json();
  return { booking: status, purchase: purchase.status };
}

function createHold(options) {
  clock.setTime('2027-01-18T08:00Z');
  return createTestBooking(app, { payMethod: 'card', ...options });
}

test('rejects a fourth unpaid hold', async () => {
  const { mentor, mentee } = await createHold();
  await createHold({ mentor, mentee, startAt: '2027-01-21T09:00:00Z' });
  await createHold({ mentor, mentee, startAt: '2027-01-22T09:00:00Z' });

  const response = await postBooking(app, mentee, mentor, {
    payMethod: 'card',
    startAt: '2027-01-23T09:00:00Z',
  });

  assertApiError(response, 422, 'TOO_MANY_UNPAID_BOOKINGS');
});

test('confirms a hold that is paid 1 ms before it expires', async () => {
  const hold = await createHold();
  clock.advanceTime(15 * MINUTE_MS - 1);

  await payByCard(app, hold.mentee, hold.booking.id);

  assert.deepEqual(await fetchStatuses(hold), {
    booking: 'confirmed',
    purchase: 'paid',
  });
});

test('keeps the hold after a failed card payment', async () => {
  const hold = await createHold();

  await payByCard(app, hold.mentee, hold.booking.id, 'failed');

  assert.equal((await fetchStatuses(hold)).booking, 'pending_payment');
});

for (const [elapsedMs, expectedStatus, expectedStatusCode] of [
  [15 * MINUTE_MS - 1, 'pending_payment', 409],
  [15 * MINUTE_MS, 'cancelled', 201],
]) {
  test(`leaves a hold ${expectedStatus} after ${elapsedMs} ms`, async () => {
    const hold = await createHold();
    clock.advanceTime(elapsedMs);

    await runPeriodicTasks(app);

    assert.equal((await fetchStatuses(hold)).booking, expectedStatus);
  });

  test(`returns ${expectedStatusCode} for a slot that has been held for ${elapsedMs} ms`, async () => {
    const { mentor } = await createHold();
    clock.advanceTime(elapsedMs);

    const response = await postBooking(
      app,
      await createTestMentee(app),
      mentor,
    );

    assert.equal(response.statusCode, expectedStatusCode);
  });
}

for (const hasTaskRun of [false, true]) {
  test(`refunds a payment that succeeds after 15 minutes, ${hasTaskRun ? 'after' : 'before'} the expiry task runs`, async () => {
    const hold = await createHold();
    const payment = await startCardPayment(app, hold.mentee, hold.booking.id);
    clock.advanceTime(15 * MINUTE_MS);
    if (hasTaskRun) {
      await runPeriodicTasks(app);
    }

    await completeCardPayment(app, payment, 'succeeded');

    assert.equal((await fetchStatuses(hold)).booking, 'cancelled');
    const { refunds } = await getPurchase(app, hold.mentee, hold.booking.id);
    assert.deepEqual(
      refunds.map(refund => refund.amountMinor),
      [payment.amountMinor],
    );
  });
}
