import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestBooking } from '@dandali/dev/testing/fixtures/mentors.js';
import { listNotificationsOfType } from '@dandali/dev/testing/fixtures/notifications.js';
import {
  createTestOrder,
  getTestOrder,
} from '@dandali/dev/testing/fixtures/orders.js';
import {
  createTestBacking,
  createTestPitch,
} from '@dandali/dev/testing/fixtures/pitches.js';
import {
  createCompletedTestBooking,
  createTestReview,
} from '@dandali/dev/testing/fixtures/reviews.js';
import { createTestReports } from '@dandali/dev/testing/fixtures/safety.js';
import { runPeriodicTasks } from '@dandali/dev/testing/fixtures/server.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import {
  assertApiError,
  createSharedTestApp,
} from '@dandali/dev/testing/serverTest.js';

const app = await createSharedTestApp();

function createDeliveredOrder() {
  return createTestOrder(app, { status: 'delivered' });
}

function postReview(user, purchase, overrides) {
  return user.client.post('/reviews', {
    purchaseId: purchase.id,
    stars: 4,
    ...overrides,
  });
}

function putReply(user, review, body = 'Thank you!') {
  return user.client.put(`/reviews/${review.id}/reply`, { body });
}

async function listNotificationParams(user, type) {
  const notifications = await listNotificationsOfType(app, user, type);
  return notifications.map(({ params }) => params);
}

test('offers a review only to the buyer of a delivered order', async () => {
  const { order, seller } = await createDeliveredOrder();

  const sellerOrder = await getTestOrder(app, seller, order);

  assert.deepEqual([order.canReview, sellerOrder.canReview], [true, false]);
});

test('shows the review on its order in place of the offer', async () => {
  const { order, buyer } = await createDeliveredOrder();

  await postReview(buyer, order, { body: ' Good basket. ' });

  const { canReview, review } = await getTestOrder(app, buyer, order);
  assert.deepEqual(
    [canReview, review.stars, review.body, review.listingTitle],
    [false, 4, 'Good basket.', 'Bolga market basket'],
  );
});

test('shows the review of a completed session to the mentor', async () => {
  const { booking, mentor, mentee } = await createCompletedTestBooking(app);

  await postReview(mentee, booking);

  const { review } = (
    await mentor.client.get(`/bookings/${booking.id}`)
  ).json();
  assert.deepEqual([review.stars, review.purchaseType], [4, 'booking']);
});

for (const status of [undefined, 'paid', 'shipped']) {
  test(`rejects a review of an order that is ${status ?? 'unpaid'}`, async () => {
    const { order, buyer } = await createTestOrder(app, { status });

    assertApiError(
      await postReview(buyer, order),
      422,
      'PURCHASE_NOT_REVIEWABLE',
    );
  });
}

test('rejects a review of a session that is not completed', async () => {
  const { booking, mentee } = await createTestBooking(app);

  assertApiError(
    await postReview(mentee, booking),
    422,
    'PURCHASE_NOT_REVIEWABLE',
  );
});

test('rejects a review of a backing', async () => {
  const { pitch } = await createTestPitch(app);
  const { backing, backer } = await createTestBacking(app, pitch);

  assertApiError(
    await postReview(backer, backing),
    422,
    'PURCHASE_NOT_REVIEWABLE',
  );
});

test('rejects a review by the seller', async () => {
  const { order, seller } = await createDeliveredOrder();

  assertApiError(await postReview(seller, order), 404, 'NOT_FOUND');
});

test('rejects a review by a third member', async () => {
  const { order } = await createDeliveredOrder();

  assertApiError(
    await postReview(await createTestUser(app), order),
    404,
    'NOT_FOUND',
  );
});

test('accepts one of three concurrent reviews of an order', async () => {
  const { order, buyer } = await createDeliveredOrder();

  const responses = await Promise.all(
    [1, 3, 5].map(stars => postReview(buyer, order, { stars })),
  );

  assert.deepEqual(
    responses.map(response => response.statusCode).sort(),
    [201, 409, 409],
  );
});

test('rejects a new review after the first was removed', async () => {
  const { review, order, buyer } = await createTestReview(app);
  await app.context
    .db('reviews')
    .where({ id: review.id })
    .update({ moderationStatus: 'removed' });

  assertApiError(await postReview(buyer, order), 409, 'ALREADY_REVIEWED');
});

test('returns the stored review for a repeated idempotency key', async () => {
  const { order, buyer } = await createDeliveredOrder();
  const firstResponse = await postReview(buyer, order, {
    idempotencyKey: 'key',
  });

  const response = await postReview(buyer, order, { idempotencyKey: 'key' });

  assert.deepEqual(
    [response.statusCode, response.json().id],
    [201, firstResponse.json().id],
  );
});

for (const stars of [0, 6, 4.5, '5', null]) {
  test(`rejects stars ${JSON.stringify(stars)}`, async () => {
    const { order, buyer } = await createDeliveredOrder();

    assertApiError(
      await postReview(buyer, order, { stars }),
      400,
      'VALIDATION_FAILED',
    );
  });
}

test('rejects an edit by the seller', async () => {
  const { review, seller } = await createTestReview(app, { stars: 1 });

  assertApiError(
    await seller.client.put(`/reviews/${review.id}`, { stars: 5 }),
    404,
    'NOT_FOUND',
  );
});

test('rejects an edit of a hidden review', async () => {
  const { review, buyer } = await createTestReview(app);
  await createTestReports(app, { targetType: 'review', targetId: review.id });

  assertApiError(
    await buyer.client.put(`/reviews/${review.id}`, { stars: 1 }),
    409,
    'REVIEW_MODERATED',
  );
});

test('replaces the reply instead of adding a second one', async () => {
  const { review, seller } = await createTestReview(app);
  const firstReply = (await putReply(seller, review)).json().reply;

  const { reply } = (await putReply(seller, review, 'Come again!')).json();

  assert.deepEqual([reply.id, reply.body], [firstReply.id, 'Come again!']);
});

test('rejects a reply by anyone but the recipient', async () => {
  const { review, buyer } = await createTestReview(app);

  assertApiError(await putReply(buyer, review), 404, 'NOT_FOUND');
});

test('hides a reply after three reports and keeps its review', async () => {
  const { review, buyer, seller } = await createTestReview(app);
  const { reply } = (await putReply(seller, review)).json();

  await createTestReports(app, {
    targetType: 'reviewReply',
    targetId: reply.id,
  });

  assert.equal(
    (await buyer.client.get(`/reviews/${review.id}`)).json().reply,
    null,
  );
});

test('notifies the seller of a review', async () => {
  const { review, seller } = await createTestReview(app, { stars: 3 });

  assert.deepEqual(await listNotificationParams(seller, 'review_received'), [
    { reviewId: review.id, stars: 3 },
  ]);
});

test('accepts the review of a blocked buyer without notifying the seller', async () => {
  const { order, buyer, seller } = await createDeliveredOrder();
  await seller.client.put(`/me/blocks/${buyer.id}`);

  const response = await postReview(buyer, order);

  assert.equal(response.statusCode, 201);
  assert.deepEqual(await listNotificationParams(seller, 'review_received'), []);
});

test('notifies the reviewer once of concurrent replies', async () => {
  const { review, buyer, seller } = await createTestReview(app);

  await Promise.all(
    ['Thanks', 'Thank you'].map(body => putReply(seller, review, body)),
  );

  assert.deepEqual(await listNotificationParams(buyer, 'review_replied'), [
    { reviewId: review.id },
  ]);
});

test('asks the mentee for a review when a session completes', async () => {
  const { booking, mentee } = await createCompletedTestBooking(app);

  assert.deepEqual(
    await listNotificationParams(mentee, 'booking_review_requested'),
    [{ bookingId: booking.id }],
  );
});

test('asks the buyer for a review when an order completes without their confirmation', async () => {
  const { order, buyer } = await createTestOrder(app, { status: 'shipped' });

  app.context.clock.setTime(order.dueAt);
  await runPeriodicTasks(app);

  const [params] = await listNotificationParams(
    buyer,
    'order_review_requested',
  );
  assert.equal(params.orderId, order.id);
});
