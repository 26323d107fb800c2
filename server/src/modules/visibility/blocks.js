import {
  BusinessRuleError,
  ForbiddenError,
  NotFoundError,
} from '../../lib/errors.js';
import { fetchPage } from '../../lib/pagination.js';
import { joinAuthor, serializeAuthor } from '../users/authors.js';
import { findUser } from '../users/queries.js';

const BLOCKED_USER_IDS_SQL = `ARRAY(
  SELECT blocked_id FROM blocks WHERE blocker_id = :userId
  UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = :userId
)`;

/** An SQL array of the members who have a block with `userId`, in either direction. */
export function selectBlockedUserIds(db, userId) {
  return db.raw(BLOCKED_USER_IDS_SQL, { userId });
}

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

/** Returns the ids of the members who have a block with `userId` in either direction. */
export async function listBlockCounterpartIds(db, userId) {
  const blocks = await db('blocks')
    .where({ blockerId: userId })
    .orWhere({ blockedId: userId });
  return blocks.map(({ blockerId, blockedId }) =>
    blockerId === userId ? blockedId : blockerId,
  );
}

export async function blockUser({ db, clock }, { blockerId, blockedId }) {
  if (blockerId === blockedId) {
    throw new BusinessRuleError(
      'SELF_BLOCK',
      `blockedId ${blockedId} is the caller's own id`,
    );
  }
  const user = await findUser(db, blockedId);
  if (!user?.profileCompletedAt) {
    throw new NotFoundError(`User ${blockedId} not found`);
  }
  await db('blocks')
    .insert({ blockerId, blockedId, createdAt: clock.getCurrentTime() })
    .onConflict()
    .ignore();
  return { isBlocked: true };
}

export async function unblockUser({ db }, { blockerId, blockedId }) {
  await db('blocks').where({ blockerId, blockedId }).delete();
  return { isBlocked: false };
}

export function listBlockedUsers({ db }, { blockerId, cursor }) {
  const query = db('blocks')
    .modify(joinAuthor, 'blocks.blockedId', 'member')
    .where({ blockerId });
  return fetchPage(query, {
    cursor,
    sortColumn: 'blocks.createdAt',
    idColumn: 'blocks.blockedId',
    serializeRow: row => serializeAuthor(row.member),
  });
}
