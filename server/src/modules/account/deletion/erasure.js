import { OPEN_WITHDRAWAL_STATUSES } from '@dandali/common/withdrawals.js';
import { getTranslator } from '../../../lib/translation.js';
import { refundHeldPayouts } from '../../moderation/heldPayouts.js';
import { lockPosts } from '../../posts/locks.js';
import { findUser } from '../../users/queries.js';
import {
  selectOwnIds,
  selectPaymentIds,
  selectPurchaseIds,
} from '../ownership.js';
import { deleteUnusedUploadsOfUser } from '../unusedUploads.js';
import { selectOpenWithdrawals } from './queries.js';
import {
  deleteReportableRows,
  eraseMessages,
  lockAndDismissReports,
  updateReportableRows,
} from './reportableRows.js';

// Tables whose rows with the member's `userId` are deleted, since no other row depends on them.
const PRIVATE_TABLES = [
  'assessmentAttempts',
  'badges',
  'cartItems',
  'mediaGrants',
  'notifications',
  'savedJobs',
  'userDevices',
];

/**
 * The erased column values per report target. These rows stay because other members' applications, enquiries,
 * orders, bookings and backings refer to them. `placeholder` replaces a title that those members still see.
 */
function buildErasedOffers(placeholder) {
  return {
    job: { title: placeholder, description: '', salaryText: '', skills: [] },
    programme: {
      title: placeholder,
      organisationName: '',
      logoId: null,
      award: '',
      description: '',
      eligibility: '',
      requiredDocuments: [],
    },
    business: {
      name: '',
      description: '',
      city: '',
      openingHours: '',
      logoId: null,
    },
    listing: { title: placeholder, description: '', city: '', imageIds: [] },
    mentor: {
      about: '',
      topics: [],
      topicKeys: [],
      timeZone: null,
      slots: '[]',
      datesOff: [],
    },
    pitch: { title: placeholder, summary: '', coverId: null },
  };
}

async function eraseOffers(context, trx, { userId, placeholder }) {
  const erasedOffers = buildErasedOffers(placeholder);
  for (const [targetType, values] of Object.entries(erasedOffers)) {
    await updateReportableRows(context, trx, {
      userId,
      targetType,
      values: { ...values, searchVector: '', moderationStatus: 'removed' },
    });
  }
  await updateReportableRows(context, trx, {
    userId,
    targetType: 'company',
    values: { companyName: '', logoId: null },
  });
}

async function deleteReceivedReviews(context, trx, { userId }) {
  const reviewIds = selectOwnIds(trx, 'reviews', { recipientId: userId });
  await lockAndDismissReports(trx, 'review', reviewIds);
  await deleteReportableRows(context, trx, {
    userId,
    targetType: 'reviewReply',
  });
  await trx('reviews').whereIn('id', reviewIds).delete();
}

async function eraseEventsAndUpdates(context, trx, { userId }) {
  // The venue of a past event may be a home address.
  const eventIds = selectOwnIds(trx, 'contents', {
    authorId: userId,
    kind: 'event',
  });
  await lockAndDismissReports(trx, 'content', eventIds);
  await trx('contents').whereIn('id', eventIds).delete();
  await deleteReportableRows(context, trx, {
    userId,
    targetType: 'pitchUpdate',
  });
}

async function erasePrivateTexts(context, trx, { userId }) {
  await eraseMessages(
    trx,
    selectOwnIds(trx, 'messages', { authorId: userId }).whereNotIn(
      'threadId',
      trx('rooms').select('id'),
    ),
  );
  const bookingIds = selectOwnIds(trx, 'bookings', { menteeId: userId });
  await lockAndDismissReports(trx, 'booking', bookingIds);
  await trx('bookings').whereIn('id', bookingIds).update({ note: '' });
  await trx('applications')
    .whereIn('jobId', selectOwnIds(trx, 'jobs', { employerId: userId }))
    .update({ privateNote: '' });
  await trx('programmeApplications')
    .whereIn(
      'programmeId',
      selectOwnIds(trx, 'programmes', { providerId: userId }),
    )
    .update({ privateNote: '' });
  await trx('reports')
    .where({ reporterId: userId })
    .orWhere({ authorId: userId })
    .update({ details: '' });
}

async function eraseOrderDetails(context, trx, { userId, placeholder }) {
  const erasedItem = { title: placeholder, imageId: null, city: '' };
  await trx('orders')
    .where({ buyerId: userId })
    .update({ address: null, trackingNote: '' });
  await trx('orders')
    .where({ sellerId: userId })
    .update({
      trackingNote: '',
      items: trx.raw(
        '(SELECT jsonb_agg(item || ?::jsonb) FROM jsonb_array_elements(items) AS item)',
        [JSON.stringify(erasedItem)],
      ),
    });
}

/** An open dispute or withdrawal keeps its details, without which staff could not decide or pay it. */
async function erasePaymentDetails(context, trx, { userId, placeholder }) {
  await trx('purchases')
    .where({ payeeId: userId })
    .whereNotNull('title')
    .update({ title: placeholder });
  // A gateway may put the customer's details in the URL. NULL would mean that the checkout never opened.
  await trx('payments')
    .whereIn('id', selectPaymentIds(trx, userId))
    .whereNotNull('checkoutUrl')
    .update({ checkoutUrl: '' });
  await trx('disputes')
    .whereIn('id', selectPurchaseIds(trx, userId))
    .whereNot({ status: 'open' })
    .update({ reason: placeholder, response: null, note: null });
  await trx('withdrawals')
    .where({ userId })
    .whereNotIn('status', OPEN_WITHDRAWAL_STATUSES)
    .update({ bankName: placeholder, accountNumber: '', accountName: '' });
  // The note of a paid withdrawal is its bank reference, which accounting needs.
  await trx('withdrawals')
    .where({ userId, status: 'rejected' })
    .update({ note: placeholder });
}

/** Deletes other members' notifications that store a title which the member wrote. */
async function deleteDerivedNotifications(context, trx, { userId }) {
  await trx('notifications').where({ actorId: userId }).delete();
  await trx.raw(
    `DELETE FROM notifications USING backings JOIN pitches ON pitches.id = backings.pitch_id
    WHERE pitches.founder_id = ? AND notifications.user_id = backings.backer_id
      AND (params ->> 'pitchId' = pitches.id::text OR params ->> 'backingId' = backings.id::text)`,
    [userId],
  );
}

/** A reason may quote the member's details. That of a paid withdrawal is its bank reference. */
async function eraseStaffReasons(context, trx, { userId }) {
  await trx('staffActions')
    .where({ memberId: userId })
    .whereNot({ action: 'withdrawal_paid' })
    .update({ reason: '' });
  // The decision of a dispute is logged under the payee.
  await trx('staffActions')
    .whereIn(
      'targetId',
      trx('purchases').select(trx.raw('id::text')).where({ buyerId: userId }),
    )
    .update({ reason: '' });
}

async function deleteLikes(context, trx, { userId }) {
  await lockPosts(trx, trx('postLikes').select('postId').where({ userId }));
  await trx('postLikes').where({ userId }).delete();
}

async function eraseAccountRows(context, trx, { userId }) {
  for (const table of PRIVATE_TABLES) {
    await trx(table).where({ userId }).delete();
  }
  await trx('blocks').where({ blockerId: userId }).delete();
  await trx('media').where({ ownerId: userId }).update({ fileName: null });
  await trx('users').where({ id: userId }).update({
    referredBy: null,
    // The column is unique and required, and a shared code could identify the member.
    referralCode: userId,
    topBadgeScore: 0,
  });
  // Staff pay a withdrawal in the member's currency.
  await trx('users')
    .where({ id: userId })
    .whereNotExists(selectOpenWithdrawals(context, userId))
    .update({ country: null, currency: null });
}

const ERASURE_STEPS = [
  // First, because eraseOffers closes the cases through which staff could refund these buyers.
  refundHeldPayouts,
  eraseOffers,
  deleteReceivedReviews,
  eraseEventsAndUpdates,
  erasePrivateTexts,
  eraseOrderDetails,
  erasePaymentDetails,
  deleteDerivedNotifications,
  eraseStaffReasons,
  deleteLikes,
  eraseAccountRows,
];

/** Erases the personal data and files of a closed account. Every step is idempotent. */
export async function eraseAccount(context, userId) {
  const { db } = context;
  const { language } = await findUser(db, userId);
  const placeholder = getTranslator(language)('deletion.erasedText');
  for (const runStep of ERASURE_STEPS) {
    await db.transaction(trx => runStep(context, trx, { userId, placeholder }));
  }
  await deleteUnusedUploadsOfUser(context, userId);
}
