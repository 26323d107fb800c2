import { getUserChannel } from '../../lib/channels.js';
import { runAfterCommit } from '../../lib/database.js';

export async function getCoinBalance(db, userId) {
  const { balance } = await db('coinLedger')
    .where({ userId })
    .first(db.raw('coalesce(sum(delta), 0)::bigint AS balance'));
  return balance;
}

/** Appends a credit, once per (`userId`, `reason`, `refId`). Returns true if it wrote an entry. */
export async function creditCoins(
  { clock, io },
  trx,
  { userId, coins, reason, refId, counterpartyId },
) {
  if (coins === 0) {
    return false;
  }
  const entries = await trx('coinLedger')
    .insert({
      userId,
      delta: coins,
      reason,
      refId,
      counterpartyId,
      createdAt: clock.getCurrentTime(),
    })
    .onConflict(['userId', 'reason', 'refId'])
    .ignore()
    .returning('id');
  if (entries.length === 0) {
    return false;
  }
  runAfterCommit(trx, () =>
    io.to(getUserChannel(userId)).emit('wallet:changed'),
  );
  return true;
}
