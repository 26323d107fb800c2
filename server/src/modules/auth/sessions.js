import { createHash, randomBytes } from 'node:crypto';
import { getSessionChannel } from '../../lib/channels.js';
import { runAfterCommit } from '../../lib/database.js';
import { UnauthorizedError } from '../../lib/errors.js';
import { DAY_MS, getCutoffTime } from '../../lib/time.js';
import { findUser } from '../users/queries.js';

export const SESSION_IDLE_TIMEOUT_MS = 180 * DAY_MS;

function hashToken(token) {
  return createHash('sha256').update(token).digest('base64url');
}

async function issueTokens(
  { clock, signAccessToken },
  trx,
  { sessionId, parentTokenHash },
) {
  const refreshToken = randomBytes(32).toString('base64url');
  await trx('refreshTokens').insert({
    tokenHash: hashToken(refreshToken),
    parentTokenHash,
    sessionId,
    createdAt: clock.getCurrentTime(),
  });
  return { accessToken: signAccessToken(sessionId), refreshToken };
}

export async function createSession(context, trx, userId) {
  const [session] = await trx('sessions')
    .insert({ userId, refreshedAt: context.clock.getCurrentTime() })
    .returning('id');
  return issueTokens(context, trx, {
    sessionId: session.id,
    parentTokenHash: null,
  });
}

/** Ends the sessions that match `conditions` (`{ id }` or `{ userId }`) and disconnects their sockets. */
export async function revokeSessions({ io }, trx, conditions) {
  const sessions = await trx('sessions')
    .where(conditions)
    .delete()
    .returning('id');
  runAfterCommit(trx, () => {
    for (const session of sessions) {
      io.in(getSessionChannel(session.id)).disconnectSockets(true);
    }
  });
}

async function rotateRefreshToken(context, trx, tokenHash) {
  const { clock } = context;
  const session = await trx('refreshTokens')
    .join('sessions', 'sessions.id', 'refreshTokens.sessionId')
    .where({ tokenHash })
    .where('refreshedAt', '>', getCutoffTime(clock, SESSION_IDLE_TIMEOUT_MS))
    .forUpdate('sessions')
    .first('sessions.id', 'lastUsedTokenHash', 'parentTokenHash');
  if (!session) {
    return null;
  }
  // A reply can be lost, so the last used token stays valid until one of its successors is used.
  const isRetry = tokenHash === session.lastUsedTokenHash;
  const isSuccessor = session.parentTokenHash === session.lastUsedTokenHash;
  if (!isRetry && !isSuccessor) {
    await revokeSessions(context, trx, { id: session.id });
    return null;
  }
  await trx('sessions').where({ id: session.id }).update({
    lastUsedTokenHash: tokenHash,
    refreshedAt: clock.getCurrentTime(),
  });
  return issueTokens(context, trx, {
    sessionId: session.id,
    parentTokenHash: tokenHash,
  });
}

/** On ACCOUNT_DELETED the app erases the drafts and queued posts, which otherwise persist across sessions. */
async function assertNotDeleted(db, userId) {
  const user = await findUser(db, userId);
  if (user?.deletedAt) {
    throw new UnauthorizedError('ACCOUNT_DELETED', `User ${userId} is deleted`);
  }
}

/** The optional `userId` is the account that the client holds data for. It only selects the error code. */
export async function refreshSession(context, { refreshToken, userId }) {
  if (userId) {
    await assertNotDeleted(context.db, userId);
  }
  const tokens = await context.db.transaction(trx =>
    rotateRefreshToken(context, trx, hashToken(refreshToken)),
  );
  if (!tokens) {
    throw new UnauthorizedError(
      'UNAUTHORIZED',
      'refreshToken is unknown, expired or superseded',
    );
  }
  return tokens;
}
