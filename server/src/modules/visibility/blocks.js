import { ForbiddenError } from '../../lib/errors.js';

/** Rejects new contact between two members if either has blocked the other. */
export async function assertNotBlocked(db, userId, otherUserId) {
  const block = await db('blocks')
    .whereIn(
      ['blockerId', 'blockedId'],
      [
        [userId, otherUserId],
        [otherUserId, userId],
      ],
    )
    .first('blockerId');
  if (block) {
    throw new ForbiddenError(
      'CONTACT_BLOCKED',
      `User ${userId} cannot contact user ${otherUserId}`,
    );
  }
}
