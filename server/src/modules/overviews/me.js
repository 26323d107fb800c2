import { z } from 'zod';
import { compileQuery } from '../../lib/compiledQueries.js';
import { selectOwnBookings } from '../bookings/queries.js';
import {
  bookingSummarySchema,
  serializeBooking,
} from '../bookings/serializers.js';
import { selectUnreadCount } from '../messaging/queries.js';
import { findUnreviewedPurchase } from '../reviews/purchases.js';
import { authorSchema } from '../users/authors.js';
import { getRoleSummaries, roleSummariesSchema } from './roleSummaries.js';
import { getOwnTrackRecord, ownTrackRecordSchema } from './trackRecord.js';

const meOverviewSchema = z.object({
  unreadMessageCount: z.int(),
  unreadEnquiryReplyCount: z.int(),
  unpaidBookingCount: z.int(),
  unpaidOrderCount: z.int(),
  trackRecord: ownTrackRecordSchema,
  nextBooking: bookingSummarySchema
    .pick({ id: true, otherMember: true, startAt: true })
    .nullable(),
  unreviewedPurchase: z
    .object({
      id: z.string(),
      type: z.enum(['order', 'booking']),
      payee: authorSchema,
    })
    .nullable(),
  roles: roleSummariesSchema,
});

function selectUnreadTotal(db, userId) {
  return db('threadMembers')
    .join('threads', 'threads.id', 'threadMembers.threadId')
    .where('threadMembers.userId', userId)
    .whereRaw('threads.last_sequence > thread_members.last_read_sequence')
    .select(
      db.raw('coalesce(sum(?), 0)::int', [selectUnreadCount(db, userId)]),
    );
}

const fetchAttentionCounts = compileQuery((db, { userId }) =>
  db.select({
    unreadMessageCount: selectUnreadTotal(db, userId).where(
      'threads.kind',
      'direct',
    ),
    unreadEnquiryReplyCount: selectUnreadTotal(db, userId).whereIn(
      'threads.id',
      db('enquiries').select('threadId').where({ fromUserId: userId }),
    ),
    unpaidBookingCount: db('bookings')
      .where({ menteeId: userId, status: 'pending_payment' })
      .count(),
    unpaidOrderCount: db('orders')
      .where({ buyerId: userId, status: 'pending_payment' })
      .count(),
  }),
);

const fetchNextBookings = compileQuery((db, { userId }) =>
  selectOwnBookings(db, { userId, isActive: true })
    .where('bookings.status', 'confirmed')
    .orderBy('own.startAt')
    .limit(1, { skipBinding: true }),
);

async function findNextBooking({ db }, userId) {
  const [booking] = await fetchNextBookings(db, { userId });
  return booking ? serializeBooking(booking, userId) : null;
}

async function getMeOverview(context, { userId, roles }) {
  const [
    [counts],
    trackRecord,
    nextBooking,
    unreviewedPurchase,
    roleSummaries,
  ] = await Promise.all([
    fetchAttentionCounts(context.db, { userId }),
    getOwnTrackRecord(context, { userId }),
    findNextBooking(context, userId),
    findUnreviewedPurchase(context, userId),
    getRoleSummaries(context, { userId, roles }),
  ]);
  return {
    ...counts,
    trackRecord,
    nextBooking,
    unreviewedPurchase,
    roles: roleSummaries,
  };
}

export function registerMeRoutes(app) {
  app.get(
    '/me/overview',
    { schema: { response: { 200: meOverviewSchema } } },
    ({ user }) =>
      getMeOverview(app.context, { userId: user.id, roles: user.roles }),
  );
}
