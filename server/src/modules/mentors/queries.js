import { PAYMENT_HOLD_MINUTES } from '@dandali/common/bookings.js';
import { NotFoundError } from '../../lib/errors.js';
import { extractSearchTokens } from '../../lib/search.js';
import { getCutoffTime, MINUTE_MS } from '../../lib/time.js';
import { selectRating } from '../reviews/ratings.js';
import { joinAuthor } from '../users/authors.js';
import { applyVisibilityFilter } from '../visibility/filter.js';

/** Gives "UX design" and "ux-design" the same key. */
export function getTopicKey(topic) {
  return extractSearchTokens(topic).join('') || topic;
}

export function selectVisibleMentors(db, viewerId) {
  return db('mentorProfiles')
    .select('mentorProfiles.*')
    .modify(selectRating, 'mentor', 'mentorProfiles.id')
    .modify(joinAuthor, 'mentorProfiles.id', 'member')
    .modify(applyVisibilityFilter, {
      viewerId,
      table: 'mentorProfiles',
      authorColumn: 'id',
    })
    .whereNull('member.deletedAt');
}

export function selectBookableMentors(db, viewerId) {
  return selectVisibleMentors(db, viewerId).whereRaw('is_bookable');
}

/** Returns the row of `query` with id `mentorId`, or throws NotFoundError. */
export async function fetchMentor(query, mentorId) {
  const mentor = await query.where('mentorProfiles.id', mentorId).first();
  if (!mentor) {
    throw new NotFoundError(`Mentor ${mentorId} not found`);
  }
  return mentor;
}

/** Returns `{ userId, startAt, endAt }` for each confirmed booking and unexpired hold of `userIds`, in either role. */
export function listBusyPeriods({ db, clock }, userIds) {
  return db('bookingParticipants')
    .join('bookings', 'bookings.id', 'bookingId')
    .select('userId', 'bookings.startAt', 'bookings.endAt')
    .whereRaw('user_id = ANY(?)', [userIds])
    .where({ isActive: true })
    .where(query =>
      query
        .where({ status: 'confirmed' })
        .orWhere(
          'createdAt',
          '>',
          getCutoffTime(clock, PAYMENT_HOLD_MINUTES * MINUTE_MS),
        ),
    );
}
