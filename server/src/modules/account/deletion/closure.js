import { lockPosts } from '../../posts/locks.js';
import { leaveRoom } from '../../rooms/service.js';
import { dismissOpenReports } from '../../visibility/reports.js';
import {
  closeJobs,
  closeProgrammes,
  pauseMentorProfile,
  unpublishBusiness,
} from '../offers.js';
import { selectOwnIds } from '../ownership.js';
import { deleteUnusedUploadsOfUser } from '../unusedUploads.js';
import {
  cancelBookings,
  cancelEvents,
  cancelOrders,
  cancelPitches,
  cancelUnpaidBackings,
} from './cancellations.js';
import { rejectReceivedApplications } from './receivedApplications.js';
import {
  deleteReportableRows,
  eraseMessages,
  lockAndDismissReports,
} from './reportableRows.js';

/** Clearing `email` and `phone` also lets the person sign up again. */
export async function anonymizeProfile(db, userId) {
  await db('users').where({ id: userId }).update({
    name: null,
    email: null,
    phone: null,
    dob: null,
    avatarId: null,
    headline: '',
    bio: '',
    skills: [],
    roles: [],
    searchVector: '',
    talentVisible: false,
  });
}

async function closeOffers(context, userId) {
  const { db, clock } = context;
  await db('listings')
    .where({ sellerId: userId, deletedAt: null })
    .update({ status: 'hidden', deletedAt: clock.getCurrentTime() });
  await unpublishBusiness(context, userId);
  await pauseMentorProfile(context, userId);
  await closeJobs(context, userId);
  await closeProgrammes(context, userId);
}

async function closeEnquiries({ db }, userId) {
  await db('enquiries').where({ fromUserId: userId }).update({
    status: 'closed',
    contactPreference: 'chat',
    contactDetail: null,
  });
  await db('enquiries')
    .whereIn('businessId', selectOwnIds(db, 'businesses', { ownerId: userId }))
    .update({ status: 'closed' });
}

async function leaveRoomsAndEvents(context, userId) {
  const { db } = context;
  const rooms = await db('rooms')
    .join('threadMembers', 'threadMembers.threadId', 'rooms.id')
    .where({ userId })
    .select('rooms.id');
  for (const { id } of rooms) {
    await leaveRoom(context, { userId, roomId: id });
  }
  await db('rsvps').where({ userId }).delete();
}

function deleteApplications(context, userId) {
  return context.db.transaction(async trx => {
    await trx('programmeDocuments')
      .whereIn(
        'applicationId',
        selectOwnIds(trx, 'programmeApplications', { userId }),
      )
      .delete();
    for (const targetType of ['application', 'programmeApplication']) {
      await deleteReportableRows(context, trx, { userId, targetType });
    }
  });
}

async function deletePostsAndComments(context, trx, userId) {
  const postIds = selectOwnIds(trx, 'posts', { authorId: userId });
  await lockPosts(
    trx,
    trx('comments').select('postId').where({ authorId: userId }).union(postIds),
  );
  // The deletion of a post cascades to other members' comments.
  await lockAndDismissReports(
    trx,
    'comment',
    trx('comments').select('id').whereIn('postId', postIds),
  );
  for (const targetType of ['post', 'comment']) {
    await deleteReportableRows(context, trx, { userId, targetType });
  }
}

async function deleteReviews(trx, userId) {
  const reviewIds = selectOwnIds(trx, 'reviews', { authorId: userId });
  await lockAndDismissReports(trx, 'review', reviewIds);
  // The deletion of a review cascades to its reply.
  await lockAndDismissReports(
    trx,
    'reviewReply',
    trx('reviewReplies').select('id').whereIn('reviewId', reviewIds),
  );
  await trx('reviews').where({ authorId: userId }).delete();
}

function deletePublishedContent(context, userId) {
  return context.db.transaction(async trx => {
    await deletePostsAndComments(context, trx, userId);
    await deleteReviews(trx, userId);
    await deleteReportableRows(context, trx, { userId, targetType: 'content' });
    await eraseMessages(
      trx,
      selectOwnIds(trx, 'messages', { authorId: userId }),
    );
  });
}

// A company name starts as the member's own name, and these notifications store a copy of it.
function deleteCompanyNotifications({ db }, userId) {
  return db('notifications')
    .where({ actorId: userId })
    .whereRaw("params ->> 'companyName' IS NOT NULL")
    .delete();
}

/** Ends everything that a deleted account has open. Every step is idempotent, so a failed run can be repeated. */
export async function closeAccount(context, { userId, shouldErasePosts }) {
  // Offers close first, so that no purchase starts while the existing ones are cancelled.
  await closeOffers(context, userId);
  await cancelOrders(context, userId);
  await cancelBookings(context, userId);
  await cancelPitches(context, userId);
  await cancelUnpaidBackings(context, userId);
  await cancelEvents(context, userId);
  await closeEnquiries(context, userId);
  await leaveRoomsAndEvents(context, userId);
  await rejectReceivedApplications(context, userId);
  await deleteApplications(context, userId);
  await deleteCompanyNotifications(context, userId);
  await dismissOpenReports(context.db, 'profile', [userId]);
  if (shouldErasePosts) {
    await deletePublishedContent(context, userId);
  }
  await deleteUnusedUploadsOfUser(context, userId);
}
