import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createTestBooking,
  createTestMentor,
  recordAttendance,
  setTimeFromStart,
} from '@dandali/dev/testing/fixtures/mentors.js';
import {
  openTestDispute,
  payByCard,
  resolveTestDispute,
} from '@dandali/dev/testing/fixtures/payments.js';
import { setTestModerationStatus } from '@dandali/dev/testing/fixtures/safety.js';
import {
  callApi,
  runPeriodicTasks,
} from '@dandali/dev/testing/fixtures/server.js';
import {
  assertApiError,
  createSharedTestApp,
} from '@dandali/dev/testing/serverTest.js';
import { HOUR_MS, MINUTE_MS } from '../../lib/time.js';
import { getCoinBalance } from '../wallet/ledger.js';

// Offsets from the start of a 30-minute session.
const CALL_CLOSE_OFFSET_MS = 45 * MINUTE_MS;
const PAYOUT_OFFSET_MS = 48 * HOUR_MS + 30 * MINUTE_MS;

const app = await createSharedTestApp();
const { context } = app;
const { db } = context;

function requestCancellation(user, booking, body) {
  return user.client.post(`/bookings/${booking.id}/cancel`, body);
}

function fetchBooking({ mentee, booking }) {
  return callApi(app, mentee, 'GET', `/bookings/${booking.id}`);
}

async function runTasksAt({ booking }, offsetMs) {
  setTimeFromStart(app, booking, offsetMs);
  await runPeriodicTasks(app);
}

/** Runs the tasks until the payout is due. The mentee had 500 coins before booking. */
async function getFinalBalances(session) {
  await runTasksAt(session, CALL_CLOSE_OFFSET_MS);
  await runTasksAt(session, PAYOUT_OFFSET_MS);
  return {
    mentee: await getCoinBalance(db, session.mentee.id),
    mentor: await getCoinBalance(db, session.mentor.id),
  };
}

async function completeSession(session) {
  const attendees = [session.mentor, session.mentee];
  await recordAttendance(app, session.booking, {
    attendees,
    isConnected: true,
  });
  await runTasksAt(session, CALL_CLOSE_OFFSET_MS);
  return session;
}

const REFUNDED_BALANCES = { mentee: 500, mentor: 0 };
const PAID_OUT_BALANCES = { mentee: 100, mentor: 400 };
const HELD_BALANCES = { mentee: 100, mentor: 0 };

for (const [description, role, noticeMs, expectedBalances] of [
  [
    'refunds a mentee who cancels 24 hours and 1 ms before',
    'mentee',
    24 * HOUR_MS + 1,
    REFUNDED_BALANCES,
  ],
  [
    'pays the mentor when the mentee cancels exactly 24 hours before',
    'mentee',
    24 * HOUR_MS,
    PAID_OUT_BALANCES,
  ],
  [
    'refunds the mentee when the mentor cancels 1 ms before',
    'mentor',
    1,
    REFUNDED_BALANCES,
  ],
]) {
  test(description, async () => {
    const session = await createTestBooking(app);
    setTimeFromStart(app, session.booking, -noticeMs);

    const response = await requestCancellation(session[role], session.booking);

    assert.equal(response.json().status, 'cancelled');
    assert.deepEqual(await getFinalBalances(session), expectedBalances);
  });
}

test('refunds the card payment of a cancelled booking', async () => {
  const { booking, mentee } = await createTestBooking(app, {
    payMethod: 'card',
  });
  await payByCard(app, mentee, booking.id);

  const response = await requestCancellation(mentee, booking);

  assert.equal(response.json().purchase.status, 'refunded');
});

test('refunds once when both participants cancel concurrently', async () => {
  const { booking, mentor, mentee } = await createTestBooking(app);

  await Promise.all([
    requestCancellation(mentor, booking),
    requestCancellation(mentee, booking),
  ]);

  assert.equal(await getCoinBalance(db, mentee.id), 500);
});

test('rejects a cancellation with expectsRefund inside 24 hours', async () => {
  const { booking, mentee } = await createTestBooking(app);
  setTimeFromStart(app, booking, -24 * HOUR_MS);

  const response = await requestCancellation(mentee, booking, {
    expectsRefund: true,
  });

  assertApiError(response, 409, 'REFUND_PERIOD_ENDED');
});

test('rejects a cancellation at the start time', async () => {
  const { booking, mentee } = await createTestBooking(app);
  setTimeFromStart(app, booking, 0);

  assertApiError(
    await requestCancellation(mentee, booking),
    422,
    'BOOKING_STARTED',
  );
});

test('frees the slot of a cancelled booking', async () => {
  const { booking, mentor, mentee } = await createTestBooking(app);
  await requestCancellation(mentee, booking);

  const nextSession = await createTestBooking(app, {
    mentor,
    startAt: booking.startAt,
  });

  assert.equal(nextSession.booking.status, 'confirmed');
});

for (const [roles, isConnected, expectedStatus, expectedBalances] of [
  [['mentor', 'mentee'], true, 'completed', PAID_OUT_BALANCES],
  [['mentor', 'mentee'], false, 'cancelled', REFUNDED_BALANCES],
  [['mentor'], false, 'no_show', PAID_OUT_BALANCES],
  [['mentee'], false, 'no_show', REFUNDED_BALANCES],
  [[], false, 'no_show', REFUNDED_BALANCES],
]) {
  test(`settles attendees [${roles}] with isConnected ${isConnected} as ${expectedStatus}`, async () => {
    const session = await createTestBooking(app);
    const attendees = roles.map(role => session[role]);
    await recordAttendance(app, session.booking, { attendees, isConnected });

    const balances = await getFinalBalances(session);

    assert.deepEqual(balances, expectedBalances);
    assert.equal((await fetchBooking(session)).status, expectedStatus);
  });
}

test('keeps a booking confirmed until 15 minutes after its end', async () => {
  const session = await createTestBooking(app);

  await runTasksAt(session, CALL_CLOSE_OFFSET_MS - 1);

  assert.equal((await fetchBooking(session)).status, 'confirmed');
});

test('pays nothing until 48 hours after the end', async () => {
  const session = await completeSession(await createTestBooking(app));

  await runTasksAt(session, PAYOUT_OFFSET_MS - 1);

  assert.equal(await getCoinBalance(db, session.mentor.id), 0);
});

test("counts a completed free session on the mentor's profile", async () => {
  const mentor = await createTestMentor(app, { priceCoins: 0, priceMinor: 0 });

  await completeSession(await createTestBooking(app, { mentor }));

  const profile = await callApi(app, mentor, 'GET', `/mentors/${mentor.id}`);
  assert.equal(profile.sessionCount, 1);
});

test('holds the payout of a disputed session', async () => {
  const session = await completeSession(await createTestBooking(app));

  await openTestDispute(app, session.mentee, session.booking.id);

  assert.deepEqual(await getFinalBalances(session), HELD_BALANCES);
});

for (const [moderationStatus, description, expectedBalances] of [
  ['hidden', 'holds the payout of', HELD_BALANCES],
  ['removed', 'refunds', REFUNDED_BALANCES],
]) {
  test(`${description} a completed session when the mentor profile is ${moderationStatus}`, async () => {
    const session = await completeSession(await createTestBooking(app));

    await setTestModerationStatus(app, {
      targetType: 'mentor',
      targetId: session.mentor.id,
      moderationStatus,
    });

    assert.deepEqual(await getFinalBalances(session), expectedBalances);
  });
}

test('cancels and refunds an upcoming session when the mentor profile is removed', async () => {
  const session = await createTestBooking(app);

  await setTestModerationStatus(app, {
    targetType: 'mentor',
    targetId: session.mentor.id,
    moderationStatus: 'removed',
  });

  assert.equal((await fetchBooking(session)).statusReason, 'mentor_removed');
  assert.equal(await getCoinBalance(db, session.mentee.id), 500);
});

for (const [currentTime, expectedTime] of [
  ['07:59', '08:00'],
  ['08:00', '08:50'],
]) {
  test(`at ${currentTime}, schedules the reminder of a 09:00 session for ${expectedTime}`, async () => {
    context.clock.setTime(`2027-01-18T${currentTime}Z`);
    const { mentor } = await createTestBooking(app, {
      startAt: '2027-01-18T09:00:00Z',
    });

    const { items } = await callApi(app, mentor, 'GET', '/me/reminders');

    assert.equal(items[0].remindAt, `2027-01-18T${expectedTime}:00.000Z`);
  });
}

test('ends a missed session whose payout staff released during the session', async () => {
  const session = await createTestBooking(app);
  setTimeFromStart(app, session.booking, 0);
  await openTestDispute(app, session.mentee, session.booking.id);
  await resolveTestDispute(app, session.booking.id, 'released');

  await runTasksAt(session, CALL_CLOSE_OFFSET_MS);

  assert.equal((await fetchBooking(session)).status, 'no_show');
});
