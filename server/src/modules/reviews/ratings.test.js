import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestBusiness } from '@dandali/dev/testing/fixtures/businesses.js';
import { createTestListing } from '@dandali/dev/testing/fixtures/listings.js';
import { createTestMentor } from '@dandali/dev/testing/fixtures/mentors.js';
import { createTestOrder } from '@dandali/dev/testing/fixtures/orders.js';
import {
  createCompletedTestBooking,
  createTestReview,
} from '@dandali/dev/testing/fixtures/reviews.js';
import { createTestReports } from '@dandali/dev/testing/fixtures/safety.js';
import { callApi } from '@dandali/dev/testing/fixtures/server.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import {
  assertApiError,
  createSharedTestApp,
} from '@dandali/dev/testing/serverTest.js';

const app = await createSharedTestApp();
const viewer = await createTestUser(app);

function getJson(path) {
  return callApi(app, viewer, 'GET', path);
}

async function getListedRating(path, itemId) {
  const { items } = await getJson(path);
  return items.find(item => item.id === itemId).rating;
}

/** Creates a published business with one listing, which has a review for each of `starValues`. */
async function createRatedListing(starValues) {
  const { business, owner: seller } = await createTestBusiness(app);
  const { listing } = await createTestListing(app, { seller, stock: 10 });
  const sales = [];
  for (const stars of starValues) {
    sales.push(await createTestReview(app, { listing, seller, stars }));
  }
  const reviewsPath = `/reviews?subjectType=listing&subjectId=${listing.id}`;
  return { business, listing, seller, sales, reviewsPath };
}

/** Returns `{ listing, seller }` for a free item with one review. */
async function createReviewedGiveaway() {
  const { order, buyer, listing, seller } = await createTestOrder(app, {
    kind: 'declutter',
    category: 'other',
    condition: 'good',
    priceMinor: 0,
    fulfilment: 'pickup',
  });
  await callApi(app, seller, 'POST', `/orders/${order.id}/ship`, {});
  await callApi(app, buyer, 'POST', `/orders/${order.id}/confirm-receipt`);
  await callApi(app, buyer, 'POST', '/reviews', {
    purchaseId: order.id,
    stars: 5,
  });
  return { listing, seller };
}

test('gives a listing without reviews no rating', async () => {
  const { listing } = await createRatedListing([]);

  assert.equal(
    await getListedRating('/listings?kind=product', listing.id),
    null,
  );
});

test('rounds the average in the Shop to one decimal', async () => {
  const { listing } = await createRatedListing([5, 5, 4]);

  assert.deepEqual(
    await getListedRating('/listings?kind=product', listing.id),
    { average: 4.7, count: 3 },
  );
});

test('embeds the two latest reviews in a listing', async () => {
  const { listing } = await createRatedListing([1, 2, 3]);

  const { latestReviews } = await getJson(`/listings/${listing.id}`);

  assert.deepEqual(
    latestReviews.map(review => review.stars),
    [3, 2],
  );
});

test('rates a business by all of its products but not by Declutter sales', async () => {
  const { business, seller } = await createRatedListing([5]);

  await createTestReview(app, { seller, stars: 4 });
  await createTestReview(app, { seller, stars: 1, kind: 'declutter' });

  assert.deepEqual(await getListedRating('/businesses', business.id), {
    average: 4.5,
    count: 2,
  });
});

/** Returns a mentor with a five-star session and a two-star sale. */
async function createRatedMentor() {
  const { booking, mentor, mentee } = await createCompletedTestBooking(app);
  await mentor.client.put('/me/roles/seller');
  await mentee.client.post('/reviews', { purchaseId: booking.id, stars: 5 });
  await createTestReview(app, { seller: mentor, stars: 2 });
  return mentor;
}

test('rates a mentor by sessions only', async () => {
  const mentor = await createRatedMentor();

  const rating = await getListedRating('/mentors', mentor.id);

  assert.deepEqual(rating, { average: 5, count: 1 });
});

test('rates a member by sessions and sales', async () => {
  const mentor = await createRatedMentor();

  const { trackRecord } = await getJson(`/users/${mentor.id}`);

  assert.deepEqual(trackRecord.rating, { average: 3.5, count: 2 });
});

test('counts the reviews for each number of stars', async () => {
  const { reviewsPath } = await createRatedListing([5, 2, 5]);

  assert.deepEqual((await getJson(reviewsPath)).starCounts, [0, 1, 0, 0, 2]);
});

test('keeps the counts exact under concurrent edits', async () => {
  const { sales, reviewsPath } = await createRatedListing([1, 5, 1, 5, 1]);

  await Promise.all(
    sales.map(({ buyer, review }) =>
      callApi(app, buyer, 'PUT', `/reviews/${review.id}`, {
        stars: 6 - review.stars,
      }),
    ),
  );

  assert.deepEqual((await getJson(reviewsPath)).starCounts, [2, 0, 0, 0, 3]);
});

test('excludes a hidden review from the list and the average', async () => {
  const { sales, reviewsPath } = await createRatedListing([1, 5]);

  await createTestReports(app, {
    targetType: 'review',
    targetId: sales[0].review.id,
  });

  const { items, rating } = await getJson(reviewsPath);
  assert.deepEqual(
    items.map(review => review.stars),
    [5],
  );
  assert.deepEqual(rating, { average: 5, count: 1 });
});

for (const [moderationStatus, expectedRating] of [
  ['approved', { average: 1, count: 1 }],
  ['removed', null],
]) {
  test(`updates the rating when a hidden review becomes ${moderationStatus}`, async () => {
    const { sales, reviewsPath } = await createRatedListing([1]);
    const { id } = sales[0].review;
    await createTestReports(app, { targetType: 'review', targetId: id });

    await app.context.db('reviews').where({ id }).update({ moderationStatus });

    assert.deepEqual((await getJson(reviewsPath)).rating, expectedRating);
  });
}

test('keeps a review in the average when the seller blocks its author', async () => {
  const { sales, seller, reviewsPath } = await createRatedListing([1]);

  await seller.client.put(`/me/blocks/${sales[0].buyer.id}`);

  assert.deepEqual((await getJson(reviewsPath)).rating, {
    average: 1,
    count: 1,
  });
});

test('returns 404 for the reviews of a hidden listing', async () => {
  const { listing, reviewsPath } = await createRatedListing([5]);

  await createTestReports(app, { targetType: 'listing', targetId: listing.id });

  assertApiError(await viewer.client.get(reviewsPath), 404, 'NOT_FOUND');
});

test('lists the review of a free order without counting it', async () => {
  const { seller } = await createReviewedGiveaway();

  const { items, rating } = await getJson(
    `/reviews?subjectType=member&subjectId=${seller.id}`,
  );

  assert.deepEqual(
    items.map(review => review.isFree),
    [true],
  );
  assert.equal(rating, null);
});

test('does not count a free order as a sale in the track record', async () => {
  const { seller } = await createReviewedGiveaway();

  const trackRecord = await callApi(app, seller, 'GET', '/me/track-record');

  assert.equal(trackRecord.orderCount, 0);
});

test('does not count the review of a free session', async () => {
  const mentor = await createTestMentor(app, { priceCoins: 0, priceMinor: 0 });
  const { booking, mentee } = await createCompletedTestBooking(app, { mentor });

  await callApi(app, mentee, 'POST', '/reviews', {
    purchaseId: booking.id,
    stars: 5,
  });

  assert.equal((await getJson(`/mentors/${mentor.id}`)).rating, null);
});
