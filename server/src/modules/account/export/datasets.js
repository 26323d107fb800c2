import { UNPAID_ORDER_STATUSES } from '../../orders/service.js';
import {
  selectOwnIds,
  selectPaymentIds,
  selectPurchaseIds,
} from '../ownership.js';

/** Derived and technical columns, which no dataset includes. */
export const INTERNAL_COLUMNS = ['searchVector', 'idempotencyKey'];

const PROGRAMME_DOCUMENTS_SQL = `(
  SELECT coalesce(json_agg(json_build_object('label', label, 'mediaId', media_id) ORDER BY position), '[]')
  FROM programme_documents WHERE application_id = programme_applications.id
) AS documents`;

/**
 * Each entry becomes `data/<name>.json`: the rows of `table` whose `ownerColumn` is the member, or those that
 * `filterRows(query, db, userId)` keeps. `keyColumn` (default `id`) is unique among these rows.
 * `omittedColumns` hold secrets or what another member keeps private; every other column is exported.
 */
export const DATASETS = {
  profile: { table: 'users', ownerColumn: 'id' },
  files: {
    table: 'media',
    ownerColumn: 'ownerId',
    omittedColumns: ['checkedAt', 'storedByteCount'],
  },
  sessions: {
    table: 'sessions',
    ownerColumn: 'userId',
    omittedColumns: ['id', 'lastUsedTokenHash'],
  },
  notifications: { table: 'notifications', ownerColumn: 'userId' },
  blocks: { table: 'blocks', ownerColumn: 'blockerId', keyColumn: 'blockedId' },
  reports: { table: 'reports', ownerColumn: 'reporterId' },

  posts: { table: 'posts', ownerColumn: 'authorId' },
  comments: { table: 'comments', ownerColumn: 'authorId' },
  likes: { table: 'postLikes', ownerColumn: 'userId', keyColumn: 'postId' },
  messages: { table: 'messages', ownerColumn: 'authorId' },
  conversations: {
    table: 'threadMembers',
    ownerColumn: 'userId',
    keyColumn: 'threadId',
  },
  rooms: {
    table: 'rooms',
    filterRows: (query, db, userId) =>
      query.whereIn(
        'id',
        db('threadMembers').select('threadId').where({ userId }),
      ),
  },
  'articles-podcasts-events': { table: 'contents', ownerColumn: 'authorId' },
  rsvps: { table: 'rsvps', ownerColumn: 'userId', keyColumn: 'contentId' },

  company: {
    table: 'employerProfiles',
    ownerColumn: 'userId',
    keyColumn: 'userId',
  },
  jobs: { table: 'jobs', ownerColumn: 'employerId' },
  'saved-jobs': {
    table: 'savedJobs',
    ownerColumn: 'userId',
    keyColumn: 'jobId',
  },
  'job-applications': {
    table: 'applications',
    ownerColumn: 'userId',
    omittedColumns: ['privateNote'],
  },
  'job-applicant-notes': {
    table: 'applications',
    filterRows: (query, db, userId) =>
      query
        .whereIn('jobId', selectOwnIds(db, 'jobs', { employerId: userId }))
        .whereNot({ privateNote: '' }),
    omittedColumns: ['coverNote', 'cvId'],
  },
  assessments: {
    table: 'assessmentAttempts',
    ownerColumn: 'userId',
    omittedColumns: ['questions', 'answerKey'],
  },
  badges: {
    table: 'badges',
    ownerColumn: 'userId',
    keyColumn: 'track',
    omittedColumns: ['memberCountry'],
  },
  programmes: { table: 'programmes', ownerColumn: 'providerId' },
  'programme-applications': {
    table: 'programmeApplications',
    filterRows: (query, db, userId) =>
      query.where({ userId }).select('*', db.raw(PROGRAMME_DOCUMENTS_SQL)),
    omittedColumns: ['privateNote'],
  },
  'programme-applicant-notes': {
    table: 'programmeApplications',
    filterRows: (query, db, userId) =>
      query
        .whereIn(
          'programmeId',
          selectOwnIds(db, 'programmes', { providerId: userId }),
        )
        .whereNot({ privateNote: '' }),
    omittedColumns: ['statement'],
  },

  'mentor-profile': { table: 'mentorProfiles', ownerColumn: 'id' },
  'bookings-as-mentee': { table: 'bookings', ownerColumn: 'menteeId' },
  'bookings-as-mentor': {
    table: 'bookings',
    ownerColumn: 'mentorId',
    omittedColumns: ['note'],
  },

  business: { table: 'businesses', ownerColumn: 'ownerId' },
  listings: { table: 'listings', ownerColumn: 'sellerId' },
  'enquiries-sent': { table: 'enquiries', ownerColumn: 'fromUserId' },
  'enquiries-received': {
    table: 'enquiries',
    filterRows: (query, db, userId) =>
      query.whereIn(
        'businessId',
        selectOwnIds(db, 'businesses', { ownerId: userId }),
      ),
    omittedColumns: ['contactDetail'],
  },
  cart: { table: 'cartItems', ownerColumn: 'userId', keyColumn: 'listingId' },
  orders: { table: 'orders', ownerColumn: 'buyerId' },
  sales: {
    table: 'orders',
    filterRows: (query, db, userId) =>
      query
        .where({ sellerId: userId })
        .whereNotIn('status', UNPAID_ORDER_STATUSES),
    omittedColumns: ['address'],
  },

  'reviews-written': { table: 'reviews', ownerColumn: 'authorId' },
  'reviews-received': {
    table: 'reviews',
    filterRows: (query, db, userId) =>
      query
        .where({ recipientId: userId })
        .whereIn('moderationStatus', ['visible', 'approved']),
  },
  'review-replies': { table: 'reviewReplies', ownerColumn: 'authorId' },

  pitches: { table: 'pitches', ownerColumn: 'founderId' },
  'pitch-updates': { table: 'pitchUpdates', ownerColumn: 'authorId' },
  backings: { table: 'backings', ownerColumn: 'backerId' },

  'coin-ledger': { table: 'coinLedger', ownerColumn: 'userId' },
  withdrawals: { table: 'withdrawals', ownerColumn: 'userId' },
  purchases: { table: 'purchases', ownerColumn: 'buyerId' },
  earnings: {
    table: 'purchases',
    filterRows: (query, db, userId) =>
      query.where({ payeeId: userId }).whereIn('status', ['paid', 'paid_out']),
    omittedColumns: ['coinsUsed', 'chargeMinor', 'chargeCurrency', 'rates'],
  },
  payments: {
    table: 'payments',
    filterRows: (query, db, userId) =>
      query.whereIn('id', selectPaymentIds(db, userId)),
    omittedColumns: ['checkoutUrl'],
  },
  refunds: {
    table: 'refunds',
    filterRows: (query, db, userId) =>
      query.whereIn('id', selectPaymentIds(db, userId)),
  },
  disputes: {
    table: 'disputes',
    filterRows: (query, db, userId) =>
      query.whereIn('id', selectPurchaseIds(db, userId)),
  },
};
