import { PAYMENT_HOLD_MINUTES } from '@dandali/common/bookings.js';
import { NotFoundError } from '../../lib/errors.js';
import { getCutoffTime, MINUTE_MS } from '../../lib/time.js';
import { selectRating } from '../reviews/ratings.js';
import { joinAuthor } from '../users/authors.js';
import { applyVisibilityFilter } from '../visibility/filter.js';

export const MENTOR_ORDER = {
  sortColumn: 'mentorProfiles.sessionCount',
  idColumn: 'mentorProfiles.id',
  sortType: 'integer',
};

const SUMMARY_COLUMNS = [
  'id',
  'topics',
  'priceCoins',
  'priceMinor',
  'currency',
  'beginnerFriendly',
  'sessionCount',
].map(column => `mentorProfiles.${column}`);

const BUSY_PERIODS_SQL = `(
  SELECT coalesce(json_agg(ARRAY[date_part('epoch', start_at) * 1000, date_part('epoch', end_at) * 1000]::bigint[]), '[]')
  FROM booking_participants
  WHERE user_id = ANY(ARRAY[mentor_profiles.id, :viewerId]) AND is_active
    AND booking_id NOT IN (SELECT id FROM bookings WHERE status = 'pending_payment' AND created_at <= :holdCutoffTime)
) AS busy_periods`;

/** Selects `columns`, `rating` and `member`. */
export function selectVisibleMentors(
  db,
  viewerId,
  columns = 'mentorProfiles.*',
) {
  return db('mentorProfiles')
    .select(columns)
    .modify(selectRating, 'mentor', 'mentorProfiles.id')
    .modify(joinAuthor, 'mentorProfiles.id', 'member')
    .modify(applyVisibilityFilter, {
      viewerId,
      table: 'mentorProfiles',
      authorColumn: 'id',
    })
    .whereNull('member.deletedAt');
}

/** Selects the bookable mentors, with the columns that a list shows. */
export function selectMentorSummaries(db, viewerId) {
  return selectVisibleMentors(db, viewerId, SUMMARY_COLUMNS).whereRaw(
    'is_bookable',
  );
}

/** Returns the row of `query` with id `mentorId`, or throws NotFoundError. */
export async function fetchMentor(query, mentorId) {
  const mentor = await query.where('mentorProfiles.id', mentorId).first();
  if (!mentor) {
    throw new NotFoundError(`Mentor ${mentorId} not found`);
  }
  return mentor;
}

/** An unpaid booking that was created at or before this time no longer holds its slot. */
export function getHoldCutoffTime(clock) {
  return getCutoffTime(clock, PAYMENT_HOLD_MINUTES * MINUTE_MS);
}

/**
 * Selects `row.busyPeriods`: `[startMs, endMs]` for each confirmed booking and unexpired hold of the mentor or of
 * `viewerId`, in either role.
 */
export function selectBusyPeriods(query, { viewerId, holdCutoffTime }) {
  query.select(
    query.client.raw(BUSY_PERIODS_SQL, { viewerId, holdCutoffTime }),
  );
}
