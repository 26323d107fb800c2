import { HOUR_MS } from '@dandali/server/src/lib/time.js';
import { setTimeFromStart } from '../../testing/fixtures/mentors.js';
import { createTestOrder } from '../../testing/fixtures/orders.js';
import { ORDER_REVIEWS, SESSION_REVIEWS } from '../data/reviews.js';

async function postReview(
  { callApi },
  { author, recipient, reply, ...values },
) {
  const { id } = await callApi(author, 'POST', '/reviews', values);
  if (reply) {
    await callApi(recipient, 'PUT', `/reviews/${id}/reply`, { body: reply });
  }
}

async function seedOrderReview(seed, { title, buyerKey, daysAgo, ...values }) {
  const { app, members, setHoursAgo } = seed;
  const listing = await app.context.db('listings').where({ title }).first();
  const seller = Object.values(members).find(
    member => member.id === listing.sellerId,
  );
  const buyer = members[buyerKey];
  setHoursAgo(daysAgo * 24);
  const { order } = await createTestOrder(app, {
    listing,
    seller,
    buyer,
    fulfilment: 'pickup',
    status: 'delivered',
  });
  await postReview(seed, {
    ...values,
    purchaseId: order.id,
    author: buyer,
    recipient: seller,
  });
}

async function seedSessionReview(seed, { mentorKey, menteeKey, ...values }) {
  const { app, members } = seed;
  const author = members[menteeKey];
  const recipient = members[mentorKey];
  const booking = await app.context
    .db('bookings')
    .where({ mentorId: recipient.id, menteeId: author.id, status: 'completed' })
    .first();
  setTimeFromStart(app, booking, 2 * HOUR_MS);
  await postReview(seed, {
    ...values,
    purchaseId: booking.id,
    author,
    recipient,
  });
}

/** Requires the shop and mentors seeds. */
export default async function seedReviews(seed) {
  for (const review of ORDER_REVIEWS) {
    await seedOrderReview(seed, review);
  }
  for (const review of SESSION_REVIEWS) {
    await seedSessionReview(seed, review);
  }
}
