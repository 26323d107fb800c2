import { NotFoundError } from '../../lib/errors.js';
import { selectVisibleBusinesses } from '../businesses/queries.js';
import { selectVisibleListings } from '../listings/queries.js';
import { selectVisibleMentors } from '../mentors/queries.js';
import { applyVisibilityFilter } from '../visibility/filter.js';
import {
  fetchReview,
  fetchReviewPage,
  selectReviewDetails,
} from './queries.js';
import { getStarCounts, selectRating } from './ratings.js';
import { serializeReview } from './serializers.js';

function selectMembersWithVisibleRating(db, viewerId) {
  return db('users')
    .whereNull('users.deletedAt')
    .whereRaw("(users.id = ? OR 'rating' = ANY(users.public_record_parts))", [
      viewerId,
    ])
    .modify(applyVisibilityFilter, {
      viewerId,
      table: 'users',
      authorColumn: 'id',
    });
}

const SUBJECT_SOURCES = {
  listing: {
    selectVisibleRows: selectVisibleListings,
    idColumn: 'listings.id',
  },
  business: {
    selectVisibleRows: selectVisibleBusinesses,
    idColumn: 'businesses.id',
  },
  mentor: {
    selectVisibleRows: selectVisibleMentors,
    idColumn: 'mentorProfiles.id',
  },
  member: {
    selectVisibleRows: selectMembersWithVisibleRating,
    idColumn: 'users.id',
  },
};

/** Throws NotFoundError unless `viewerId` may see the subject. */
async function fetchSubjectRating(db, { viewerId, subjectType, subjectId }) {
  const { selectVisibleRows, idColumn } = SUBJECT_SOURCES[subjectType];
  const subject = await selectVisibleRows(db, viewerId)
    .clearSelect()
    .modify(selectRating, subjectType, idColumn)
    .where(idColumn, subjectId)
    .first();
  if (!subject) {
    throw new NotFoundError(
      `Review subject ${subjectType} ${subjectId} not found for viewerId ${viewerId}`,
    );
  }
  return subject.rating;
}

export async function listReviews({ db }, params) {
  const rating = await fetchSubjectRating(db, params);
  const [page, starCounts] = await Promise.all([
    fetchReviewPage(db, params),
    getStarCounts(db, params),
  ]);
  return { ...page, rating, starCounts };
}

export async function getReview({ db }, { viewerId, reviewId }) {
  return serializeReview(
    await fetchReview(selectReviewDetails(db, viewerId), reviewId),
  );
}
