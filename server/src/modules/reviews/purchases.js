import { compileQuery } from '../../lib/compiledQueries.js';
import { DAY_MS, getCutoffTime } from '../../lib/time.js';
import { joinAuthor, serializeAuthor } from '../users/authors.js';
import { selectReviewDetails } from './queries.js';
import { serializeReview } from './serializers.js';

// An order or a session can complete up to 28 days after its purchase.
const MAX_PROMPT_AGE_MS = 45 * DAY_MS;

/** The delivered orders and completed sessions of `buyerId` that have no review. It selects no columns. */
export function selectReviewablePurchases(db, buyerId) {
  return db('purchases')
    .leftJoin('orders', 'orders.id', 'purchases.id')
    .leftJoin('bookings', 'bookings.id', 'purchases.id')
    .where('purchases.buyerId', buyerId)
    .where(condition =>
      condition
        .where('orders.status', 'delivered')
        .orWhere('bookings.status', 'completed'),
    )
    .whereExists(
      db('users').where({
        'users.id': db.ref('purchases.payeeId'),
        'users.deletedAt': null,
      }),
    )
    .whereNotExists(
      db('reviews').where('reviews.purchaseId', db.ref('purchases.id')),
    );
}

/** Returns `{ review, canReview }`. The caller checks that `viewerId` is a party to the purchase. */
export async function getPurchaseReviewState(db, { viewerId, purchaseId }) {
  const [review, reviewablePurchase] = await Promise.all([
    selectReviewDetails(db, viewerId)
      .where('reviews.purchaseId', purchaseId)
      .first(),
    selectReviewablePurchases(db, viewerId)
      .where('purchases.id', purchaseId)
      .first('purchases.id'),
  ]);
  return {
    review: review ? serializeReview(review) : null,
    canReview: reviewablePurchase !== undefined,
  };
}

const fetchLatestReviewablePurchases = compileQuery(
  (db, { buyerId, cutoffTime }) =>
    selectReviewablePurchases(db, buyerId)
      .select('purchases.id', 'purchases.type')
      .modify(joinAuthor, 'purchases.payeeId', 'payee')
      .where('purchases.createdAt', '>', cutoffTime)
      .orderBy('purchases.createdAt', 'desc')
      .limit(1, { skipBinding: true }),
);

/** Returns `{ id, type, payee }` of the latest recent purchase that `buyerId` can review, or null. */
export async function findUnreviewedPurchase({ db, clock }, buyerId) {
  const [purchase] = await fetchLatestReviewablePurchases(db, {
    buyerId,
    cutoffTime: getCutoffTime(clock, MAX_PROMPT_AGE_MS),
  });
  return purchase
    ? { ...purchase, payee: serializeAuthor(purchase.payee) }
    : null;
}
