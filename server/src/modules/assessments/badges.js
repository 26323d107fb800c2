import { trackSchema } from '@dandali/common/assessments.js';
import { z } from 'zod';
import { lockUser } from '../users/queries.js';

export const badgeListSchema = z.array(
  z.object({ track: trackSchema, score: z.int() }),
);

/** Selects `row.badges`, best first, for the member that `userIdColumn` references. */
export function selectBadges(query, userIdColumn) {
  query.select(
    query.client.raw(
      `(
        SELECT coalesce(json_agg(json_build_object('track', track, 'score', score) ORDER BY score DESC, track), '[]')
        FROM badges WHERE badges.user_id = ??
      ) AS badges`,
      [userIdColumn],
    ),
  );
}

/** Keeps the members who hold the badge of `track`, if given. `userTable` is the users table or its alias. */
export function applyBadgeFilter(query, { userTable, track }) {
  if (track) {
    query
      .join({ trackBadge: 'badges' }, 'trackBadge.userId', `${userTable}.id`)
      .where('trackBadge.track', track);
  }
}

/** Returns the column that ranks the rows of `applyBadgeFilter`: the score on `track`, or else the best score. */
export function getScoreColumn({ userTable, track }) {
  return track ? 'trackBadge.score' : `${userTable}.topBadgeScore`;
}

/** `trx` must hold the lock of the user. */
export async function updateBadgeCountry(trx, { userId, country }) {
  await trx('badges').where({ userId }).update({ memberCountry: country });
}

/** A retake never lowers a badge. */
export async function grantBadge(trx, { userId, track, score }) {
  // The lock keeps a concurrent change of country from missing the new badge.
  const { country } = await lockUser(trx, userId);
  await trx('badges')
    .insert({ userId, track, score, memberCountry: country })
    .onConflict(['userId', 'track'])
    .merge()
    .where('badges.score', '<', score);
  await trx('users')
    .where({ id: userId })
    .where('topBadgeScore', '<', score)
    .update({ topBadgeScore: score });
}
