import { countRows, fetchColumnValues } from '../../../lib/database.js';
import { processEachId } from '../../../lib/tasks.js';
import { addMilliseconds, HOUR_MS } from '../../../lib/time.js';
import { revokeSessions } from '../../auth/sessions.js';
import { selectPurchaseIds } from '../ownership.js';
import { anonymizeProfile, closeAccount } from './closure.js';
import { eraseAccount } from './erasure.js';
import { selectOpenWithdrawals } from './queries.js';

/** Stores the result of `processDeletion` in `dueColumn`. A deletion that fails stays due. */
async function processDueDeletions(context, dueColumn, processDeletion) {
  const { db, clock } = context;
  const userIds = await fetchColumnValues(
    db('accountDeletions').where(dueColumn, '<=', clock.getCurrentTime()),
    'userId',
  );
  await processEachId(context, userIds, async userId => {
    const deletion = await db('accountDeletions').where({ userId }).first();
    const nextDueTime = await processDeletion(deletion);
    await db('accountDeletions')
      .where({ userId })
      .update({ [dueColumn]: nextDueTime });
  });
}

export function closeDeletedAccounts(context) {
  return processDueDeletions(context, 'closureDueAt', async deletion => {
    const { userId } = deletion;
    await context.db.transaction(async trx => {
      await anonymizeProfile(trx, userId);
      await revokeSessions(context, trx, { userId });
    });
    await closeAccount(context, deletion);
    return null;
  });
}

async function hasOpenStaffCase(context, userId) {
  const { db } = context;
  const withdrawalCount = await countRows(
    selectOpenWithdrawals(context, userId),
  );
  const disputeCount = await countRows(
    db('disputes')
      .where({ status: 'open' })
      .whereIn('id', selectPurchaseIds(db, userId)),
  );
  return withdrawalCount + disputeCount > 0;
}

/** Repeats hourly for an account whose withdrawal or dispute is still open, until those details are erased too. */
export function eraseDeletedAccounts(context) {
  return processDueDeletions(context, 'erasureDueAt', async ({ userId }) => {
    // Read first: a case that staff close during the erasure then causes one more run.
    const shouldRepeat = await hasOpenStaffCase(context, userId);
    await eraseAccount(context, userId);
    return shouldRepeat
      ? addMilliseconds(context.clock.getCurrentTime(), HOUR_MS)
      : null;
  });
}
