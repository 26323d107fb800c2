import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildBooking,
  createTestBooking,
  createTestMentee,
  createTestMentor,
  postBooking,
} from '@dandali/dev/testing/fixtures/mentors.js';
import { listInboxTypes } from '@dandali/dev/testing/fixtures/notifications.js';
import { addTestCoins } from '@dandali/dev/testing/fixtures/users.js';
import {
  assertApiError,
  createSharedTestApp,
  getItemIds,
} from '@dandali/dev/testing/serverTest.js';
import { findMoneyInvariantViolations } from '../payments/invariants.js';
import { getCoinBalance } from '../wallet/ledger.js';

const app = await createSharedTestApp();
const { clock, db } = app.context;

test('acceptance 5: a 400-coin booking from a balance of 500 is confirmed and leaves 100', async () => {
  const { booking, mentee } = await createTestBooking(app);

  assert.equal(booking.status, 'confirmed');
  assert.equal(await getCoinBalance(db, mentee.id), 100);
});

test('confirms a free session for a member with no coins', async () => {
  const mentor = await createTestMentor(app, { priceCoins: 0, priceMinor: 0 });
  const mentee = await createTestMentee(app, { coinBalance: 0 });

  assert.equal(
    (await postBooking(app, mentee, mentor)).json().status,
    'confirmed',
  );
});

test('creates no booking when the balance is below the price', async () => {
  const mentor = await createTestMentor(app);

  const response = await postBooking(
    app,
    await createTestMentee(app, { coinBalance: 399 }),
    mentor,
  );

  assertApiError(response, 422, 'INSUFFICIENT_COINS');
  assert.deepEqual(getItemIds(await mentor.client.get('/bookings')), []);
});

test('books and charges one of 50 members who request the same slot concurrently', async () => {
  const mentor = await createTestMentor(app);
  const mentees = await Promise.all(
    Array.from({ length: 50 }, () => createTestMentee(app)),
  );
  const body = buildBooking(app, mentor);

  const responses = await Promise.all(
    mentees.map(mentee => mentee.client.post('/bookings', body)),
  );

  const balances = await Promise.all(
    mentees.map(mentee => getCoinBalance(db, mentee.id)),
  );
  assert.deepEqual(
    responses
      .map((response, index) => [response.statusCode, balances[index]])
      .sort(),
    [[201, 100], ...Array(49).fill([409, 500])],
  );
  assert.deepEqual(await findMoneyInvariantViolations(db), []);
});

test('books one of two mentors who request each other for the same time', async () => {
  const freeProfile = { priceCoins: 0, priceMinor: 0 };
  const first = await createTestMentor(app, freeProfile);
  const second = await createTestMentor(app, freeProfile);

  const responses = await Promise.all([
    postBooking(app, first, second),
    postBooking(app, second, first),
  ]);

  assert.deepEqual(
    responses.map(response => response.statusCode).sort(),
    [201, 409],
  );
});

test('charges once for concurrent requests with one idempotencyKey', async () => {
  const mentee = await createTestMentee(app, { coinBalance: 900 });
  const body = buildBooking(app, await createTestMentor(app), {
    idempotencyKey: 'key-1',
  });

  const responses = await Promise.all([
    mentee.client.post('/bookings', body),
    mentee.client.post('/bookings', body),
  ]);

  assert.deepEqual(
    responses.map(response => response.statusCode),
    [201, 201],
  );
  assert.equal(await getCoinBalance(db, mentee.id), 500);
});

test('rejects a 60-minute slot that overlaps a 30-minute booking', async () => {
  const { mentor } = await createTestBooking(app);

  const response = await postBooking(app, await createTestMentee(app), mentor, {
    durationMin: 60,
  });

  assertApiError(response, 409, 'SLOT_UNAVAILABLE');
});

test('accepts a slot that starts when another booking ends', async () => {
  const { mentor, booking } = await createTestBooking(app);

  const response = await postBooking(app, await createTestMentee(app), mentor, {
    startAt: booking.endAt,
  });

  assert.equal(response.statusCode, 201);
});

for (const role of ['mentee', 'mentor']) {
  test(`rejects a booking by a member who is the ${role} of an overlapping session`, async () => {
    const member = (await createTestBooking(app))[role];
    await addTestCoins(app, member, 400);

    const response = await postBooking(
      app,
      member,
      await createTestMentor(app),
    );

    assertApiError(response, 409, 'BOOKING_OVERLAP');
  });
}

for (const [description, startAt] of [
  ['outside the weekly windows', '2027-01-19T13:00:00Z'],
  ['between two slots', '2027-01-19T09:10:00Z'],
  ['in the past', '2027-01-17T09:00:00Z'],
  ['beyond the 28-day horizon', '2027-02-15T09:00:00Z'],
]) {
  test(`rejects a startAt ${description}`, async () => {
    clock.setTime('2027-01-18T08:00Z');

    const response = await postBooking(
      app,
      await createTestMentee(app),
      await createTestMentor(app),
      { startAt },
    );

    assertApiError(response, 409, 'SLOT_UNAVAILABLE');
  });
}

test('rejects a mentor who books themselves', async () => {
  const mentor = await createTestMentor(app);

  assertApiError(await postBooking(app, mentor, mentor), 422, 'SELF_PURCHASE');
});

test('rejects coins for a mentor who has only a card price', async () => {
  const mentor = await createTestMentor(app, { priceCoins: 0 });

  const response = await postBooking(app, await createTestMentee(app), mentor);

  assertApiError(response, 422, 'PAY_METHOD_NOT_ACCEPTED');
});

test('rejects a coin price that differs from expectedPriceCoins', async () => {
  const mentor = await createTestMentor(app, { priceCoins: 450 });

  const response = await postBooking(app, await createTestMentee(app), mentor, {
    expectedPriceCoins: 400,
  });

  assertApiError(response, 409, 'SESSION_PRICE_CHANGED');
});

test('notifies the mentor of a confirmed booking', async () => {
  const { mentor } = await createTestBooking(app);

  assert.deepEqual(await listInboxTypes(app, mentor), ['booking_received']);
});

test('rejects a repeated idempotencyKey with another pay method', async () => {
  const mentee = await createTestMentee(app, { coinBalance: 900 });
  const body = buildBooking(app, await createTestMentor(app), {
    idempotencyKey: 'edited',
  });
  await mentee.client.post('/bookings', body);

  const response = await mentee.client.post('/bookings', {
    ...body,
    payMethod: 'card',
  });

  assertApiError(response, 409, 'IDEMPOTENCY_KEY_REUSED');
});
