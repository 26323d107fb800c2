import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestBooking } from '@dandali/dev/testing/fixtures/mentors.js';
import { postReport } from '@dandali/dev/testing/fixtures/safety.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import {
  assertApiError,
  createSharedTestApp,
  getItemIds,
} from '@dandali/dev/testing/serverTest.js';

const app = await createSharedTestApp();

test('hides a booking from a third member', async () => {
  const { booking } = await createTestBooking(app);
  const thirdMember = await createTestUser(app);

  assertApiError(
    await thirdMember.client.get(`/bookings/${booking.id}`),
    404,
    'NOT_FOUND',
  );
});

test('lists a booking between members who have a block', async () => {
  const { booking, mentor, mentee } = await createTestBooking(app);

  await mentor.client.put(`/me/blocks/${mentee.id}`);

  assert.deepEqual(getItemIds(await mentee.client.get('/bookings')), [
    booking.id,
  ]);
});

test("omits an abandoned hold from the mentor's past bookings", async () => {
  const { mentor, mentee, booking } = await createTestBooking(app, {
    payMethod: 'card',
  });

  await mentee.client.post(`/bookings/${booking.id}/cancel`);

  assert.deepEqual(
    getItemIds(await mentor.client.get('/bookings?group=past')),
    [],
  );
});

for (const [payMethod, description, expectedNote] of [
  ['coins', 'shows the mentor the note of a confirmed booking', 'Hello'],
  ['card', 'hides the note of an unpaid hold from the mentor', ''],
]) {
  test(description, async () => {
    const { booking, mentor } = await createTestBooking(app, {
      payMethod,
      note: 'Hello',
    });

    const response = await mentor.client.get(`/bookings/${booking.id}`);

    assert.equal(response.json().note, expectedNote);
  });
}

test('lets the mentor report the note', async () => {
  const { booking, mentor } = await createTestBooking(app);

  assert.equal(
    (await postReport(mentor, 'booking', booking.id)).statusCode,
    201,
  );
});

test('rejects a report of the note by a third member', async () => {
  const { booking } = await createTestBooking(app);

  assertApiError(
    await postReport(await createTestUser(app), 'booking', booking.id),
    404,
    'NOT_FOUND',
  );
});

for (const [payMethod, description, expectedStatusCode] of [
  ['coins', 'a confirmed booking', 200],
  ['card', 'an unpaid hold', 404],
]) {
  test(`returns ${expectedStatusCode} for a direct thread about ${description}`, async () => {
    const { booking, mentee } = await createTestBooking(app, { payMethod });

    const response = await mentee.client.post('/direct-threads', {
      reason: 'booking',
      sourceId: booking.id,
    });

    assert.equal(response.statusCode, expectedStatusCode);
  });
}
