import { ERASURE_DEADLINE_DAYS } from '@dandali/common/privacy.js';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../../lib/time.js';
import { revokeSessions } from '../../auth/sessions.js';
import { anonymizeProfile, closeAccount } from './closure.js';

// The closure runs again after this delay, for writes that were in flight and in case the process stops.
const CLOSURE_REPEAT_DELAY_MS = MINUTE_MS;
// Two days before the deadline leave time to recover from an outage.
const ERASURE_DELAY_MS = (ERASURE_DEADLINE_DAYS - 2) * DAY_MS;

/** Returns false if the account was already deleted. */
async function markAccountDeleted(context, trx, { userId, shouldErasePosts }) {
  const deletedAt = context.clock.getCurrentTime();
  const rowCount = await trx('users')
    .where({ id: userId, deletedAt: null })
    .update({ deletedAt });
  if (rowCount === 0) {
    return false;
  }
  await anonymizeProfile(trx, userId);
  await revokeSessions(context, trx, { userId });
  await trx('accountDeletions').insert({
    userId,
    shouldErasePosts,
    closureDueAt: addMilliseconds(deletedAt, CLOSURE_REPEAT_DELAY_MS),
    erasureDueAt: addMilliseconds(deletedAt, ERASURE_DELAY_MS),
  });
  return true;
}

/** Deletes the account `{ userId, shouldErasePosts }`. No business rule rejects it, and a repeat changes nothing. */
export async function deleteAccount(context, deletion) {
  const { db, log } = context;
  if (await db.transaction(trx => markAccountDeleted(context, trx, deletion))) {
    // The deletion has committed, and closeDeletedAccounts retries a failure.
    await closeAccount(context, deletion).catch(error =>
      log.error({ err: error }, `Cannot close account ${deletion.userId}`),
    );
  }
}
