import { z } from 'zod';

export const moderationStatusSchema = z.enum([
  'visible',
  'approved',
  'hidden',
  'removed',
]);

const VISIBILITY_CONDITION = `(
  :status: <> 'removed' AND (
    :author: = :viewerId OR (
      (:status: <> 'hidden' OR (SELECT 'moderator' = ANY(roles) FROM users WHERE id = :viewerId))
      AND :author: NOT IN (
        SELECT id FROM users WHERE suspended_at IS NOT NULL
        UNION ALL SELECT blocked_id FROM blocks WHERE blocker_id = :viewerId
        UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = :viewerId
      )
    )
  )
)`;

/**
 * Restricts `query` to the rows of `table` that `viewerId` (null for a signed-out visitor) may see.
 * It excludes removed rows; hidden rows, except for their author and staff; and rows whose author
 * is suspended or has a block with the viewer in either direction.
 */
export function applyVisibilityFilter(
  query,
  { viewerId, table, authorColumn },
) {
  query.whereRaw(VISIBILITY_CONDITION, {
    viewerId,
    status: `${table}.moderationStatus`,
    author: `${table}.${authorColumn}`,
  });
}

/** Returns the `moderationStatus` value for an edit, which ends the exemption that a dismissal grants. */
export function buildEditedModerationStatus(db) {
  return db.raw(
    "CASE moderation_status WHEN 'approved' THEN 'visible' ELSE moderation_status END",
  );
}
