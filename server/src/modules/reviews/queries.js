import { NotFoundError } from '../../lib/errors.js';
import { compilePageQuery } from '../../lib/pagination.js';
import { joinAuthor } from '../users/authors.js';
import { applyVisibilityFilter } from '../visibility/filter.js';
import { serializeReview } from './serializers.js';

const LATEST_REVIEW_COUNT = 2;

const SUBJECT_CONDITIONS = {
  // The subquery hides the value from the planner, so that one plan serves every listing.
  listing: 'reviews.listing_ids @> (SELECT ARRAY[?::uuid])',
  business: 'reviews.business_id = ?',
  mentor: 'reviews.mentor_id = ?',
  member: 'reviews.recipient_id = ?',
};

function selectVisibleReply(db, viewerId) {
  return db('reviewReplies')
    .select('reviewReplies.*')
    .modify(joinAuthor, 'reviewReplies.authorId')
    .where('reviewReplies.reviewId', db.ref('reviews.id'))
    .modify(applyVisibilityFilter, {
      viewerId,
      table: 'reviewReplies',
      authorColumn: 'authorId',
    });
}

function selectFirstListingTitle(db, viewerId) {
  return db('listings')
    .select('listings.title')
    .whereRaw('listings.id = reviews.listing_ids[1]')
    .whereNot('listings.status', 'hidden')
    .modify(applyVisibilityFilter, {
      viewerId,
      table: 'listings',
      authorColumn: 'sellerId',
    });
}

export function selectVisibleReviews(db, viewerId) {
  return db('reviews').select('reviews.*').modify(applyVisibilityFilter, {
    viewerId,
    table: 'reviews',
    authorColumn: 'authorId',
  });
}

/** Selects the input of `serializeReview`. */
export function selectReviewDetails(db, viewerId) {
  return selectVisibleReviews(db, viewerId)
    .modify(joinAuthor, 'reviews.authorId')
    .joinRaw('LEFT JOIN LATERAL ? AS reply ON true', [
      selectVisibleReply(db, viewerId),
    ])
    .select({
      listingTitle: selectFirstListingTitle(db, viewerId),
      replyId: 'reply.id',
      replyAuthor: 'reply.author',
      replyBody: 'reply.body',
      replyModerationStatus: 'reply.moderationStatus',
      replyCreatedAt: 'reply.createdAt',
      replyEditedAt: 'reply.editedAt',
    });
}

/** Returns the row of `query` with id `reviewId`, or throws NotFoundError. */
export async function fetchReview(query, reviewId) {
  const review = await query.where('reviews.id', reviewId).first();
  if (!review) {
    throw new NotFoundError(`Review ${reviewId} not found`);
  }
  return review;
}

const fetchSubjectReviewPage = compilePageQuery(
  (db, { viewerId, subjectType, subjectId }) =>
    selectReviewDetails(db, viewerId).whereRaw(
      SUBJECT_CONDITIONS[subjectType],
      [subjectId],
    ),
  { staticParamNames: ['subjectType'] },
);

/** The caller checks that `viewerId` may see the subject. */
export function fetchReviewPage(
  db,
  { viewerId, subjectType, subjectId, cursor, pageSize },
) {
  return fetchSubjectReviewPage(
    db,
    { viewerId, subjectType, subjectId },
    {
      cursor,
      pageSize,
      sortColumn: 'reviews.createdAt',
      idColumn: 'reviews.id',
      serializeRow: serializeReview,
    },
  );
}

/** Returns the reviews that the subject's own screen shows. */
export async function listLatestReviews(
  db,
  { viewerId, subjectType, subjectId },
) {
  const page = await fetchReviewPage(db, {
    viewerId,
    subjectType,
    subjectId,
    pageSize: LATEST_REVIEW_COUNT,
  });
  return page.items;
}
