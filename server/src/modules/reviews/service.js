import {
  BusinessRuleError,
  ConflictError,
  NotFoundError,
} from '../../lib/errors.js';
import { sendNotification } from '../notifications/service.js';
import { listBlockCounterpartIds } from '../visibility/blocks.js';
import { buildEditedModerationStatus } from '../visibility/filter.js';
import { getReview } from './browsing.js';
import { selectReviewablePurchases } from './purchases.js';
import { fetchReview, selectVisibleReviews } from './queries.js';

// The lock makes concurrent reviews of one purchase see each other.
async function lockOwnPurchase(trx, { buyerId, purchaseId }) {
  const purchase = await trx('purchases')
    .where({ id: purchaseId, buyerId })
    .forNoKeyUpdate()
    .first('id');
  if (!purchase) {
    throw new NotFoundError(
      `Purchase ${purchaseId} not found for buyerId ${buyerId}`,
    );
  }
}

/** Returns the columns that a new review takes from its purchase, or throws unless the purchase can be reviewed. */
async function fetchPurchaseColumns(trx, { buyerId, purchaseId }) {
  const purchaseColumns = await selectReviewablePurchases(trx, buyerId)
    .where('purchases.id', purchaseId)
    .first({
      recipientId: 'purchases.payeeId',
      mentorId: 'bookings.mentorId',
      isFree: trx.raw('purchases.payout_coins = 0'),
      listingIds: trx.raw("coalesce(orders.listing_ids, '{}')"),
      // NULL for an order of Declutter items, which belong to no business.
      businessId: trx('listings')
        .select('listings.businessId')
        .whereRaw('listings.id = ANY(orders.listing_ids)')
        .whereNotNull('listings.businessId')
        .limit(1),
    });
  if (!purchaseColumns) {
    throw new BusinessRuleError(
      'PURCHASE_NOT_REVIEWABLE',
      `Purchase ${purchaseId} is not a delivered order or a completed session of an existing member`,
    );
  }
  return purchaseColumns;
}

// A block suppresses the notification but not the review. Otherwise a seller could block to avoid a low rating.
async function notifyRecipient(
  context,
  trx,
  { id, authorId, recipientId, stars },
) {
  const blockedIds = await listBlockCounterpartIds(trx, authorId);
  if (!blockedIds.includes(recipientId)) {
    await sendNotification(context, trx, {
      userId: recipientId,
      actorId: authorId,
      type: 'review_received',
      params: { reviewId: id, stars },
    });
  }
}

/** A repeated `idempotencyKey` returns the stored review. */
export async function createReview(context, { authorId, values }) {
  const { purchaseId, idempotencyKey } = values;
  const purchaseParams = { buyerId: authorId, purchaseId };
  const reviewId = await context.db.transaction(async trx => {
    await lockOwnPurchase(trx, purchaseParams);
    const existingReview = await trx('reviews')
      .where({ purchaseId })
      .first('id', 'idempotencyKey');
    if (existingReview && existingReview.idempotencyKey === idempotencyKey) {
      return existingReview.id;
    }
    if (existingReview) {
      throw new ConflictError(
        'ALREADY_REVIEWED',
        `Purchase ${purchaseId} already has a review`,
      );
    }
    const purchaseColumns = await fetchPurchaseColumns(trx, purchaseParams);
    const [review] = await trx('reviews')
      .insert({
        ...values,
        ...purchaseColumns,
        authorId,
        createdAt: context.clock.getCurrentTime(),
      })
      .returning('*');
    await notifyRecipient(context, trx, review);
    return review.id;
  });
  return getReview(context, { viewerId: authorId, reviewId });
}

/** A hidden or removed row cannot change, so that staff decide on the text that was reported. */
async function editRow({ clock }, db, { table, id, values }) {
  const rowCount = await db(table)
    .where({ id })
    .whereIn('moderationStatus', ['visible', 'approved'])
    .update({
      ...values,
      editedAt: clock.getCurrentTime(),
      moderationStatus: buildEditedModerationStatus(db),
    });
  if (rowCount === 0) {
    throw new ConflictError(
      'REVIEW_MODERATED',
      `Row ${id} of ${table} is hidden or removed`,
    );
  }
}

export async function updateReview(context, { authorId, reviewId, values }) {
  const { db } = context;
  await fetchReview(
    selectVisibleReviews(db, authorId).where({ authorId }),
    reviewId,
  );
  await editRow(context, db, { table: 'reviews', id: reviewId, values });
  return getReview(context, { viewerId: authorId, reviewId });
}

/** Creates the recipient's reply, or replaces its text. Only the first call notifies the reviewer. */
export async function saveReply(context, { userId, reviewId, body }) {
  await context.db.transaction(async trx => {
    const review = await fetchReview(
      selectVisibleReviews(trx, userId)
        .where({ recipientId: userId })
        .forNoKeyUpdate(),
      reviewId,
    );
    const reply = await trx('reviewReplies').where({ reviewId }).first();
    if (!reply) {
      await trx('reviewReplies').insert({
        reviewId,
        authorId: userId,
        body,
        createdAt: context.clock.getCurrentTime(),
      });
      await sendNotification(context, trx, {
        userId: review.authorId,
        actorId: userId,
        type: 'review_replied',
        params: { reviewId },
      });
    } else if (reply.body !== body) {
      await editRow(context, trx, {
        table: 'reviewReplies',
        id: reply.id,
        values: { body },
      });
    }
  });
  return getReview(context, { viewerId: userId, reviewId });
}
