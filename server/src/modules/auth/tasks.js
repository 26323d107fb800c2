import { DAY_MS, getCutoffTime } from '../../lib/time.js';
import { SESSION_IDLE_TIMEOUT_MS } from './sessions.js';
import { CODE_RATE_WINDOW_MS } from './signInCodes.js';

const SIGN_UP_TIMEOUT_MS = 2 * DAY_MS;

export async function deleteExpiredCredentials({ db, clock }) {
  const sessionCutoffTime = getCutoffTime(clock, SESSION_IDLE_TIMEOUT_MS);
  await db('signInCodes')
    .where('createdAt', '<=', getCutoffTime(clock, CODE_RATE_WINDOW_MS))
    .delete();
  await db('sessions').where('refreshedAt', '<=', sessionCutoffTime).delete();
  await db('refreshTokens')
    .where('createdAt', '<=', sessionCutoffTime)
    .delete();
}

/** Erases the contact address of anyone who never completed a profile, including those rejected for age. */
export async function deleteAbandonedSignUps({ db, clock }) {
  const recentSessions = db('sessions')
    .where('userId', db.ref('users.id'))
    .where('refreshedAt', '>', getCutoffTime(clock, SIGN_UP_TIMEOUT_MS));
  await db('users')
    .whereNull('profileCompletedAt')
    .whereNotExists(recentSessions)
    .delete();
}
