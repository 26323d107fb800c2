import { getUserChannel } from '../../lib/channels.js';
import { runAfterCommit } from '../../lib/database.js';
import { BusinessRuleError } from '../../lib/errors.js';
import { lockUser } from '../users/queries.js';

export async function getCoinBalance(db, userId) {
  const { balance } = await db('coinLedger')
    .where({ userId })
    .first(db.raw('coalesce(sum(delta), 0)::bigint AS balance'));
  return balance;
}

export function emitWalletChange({ io }, trx, userId) {
  runAfterCommit(trx, () =>
    io.to(getUserChannel(userId)).emit('wallet:changed'),
  );
}

async function appendLedgerEntry(
  context,
  trx,
  { userId, delta, reason, refId, counterpartyId, purchaseId },
) {
  if (delta === 0) {
    return false;
  }
  const entries = await trx('coinLedger')
    .insert({
      userId,
      delta,
      reason,
      refId,
      counterpartyId,
      purchaseId,
      createdAt: context.clock.getCurrentTime(),
    })
    .onConflict(['userId', 'reason', 'refId'])
    .ignore()
    .returning('id');
  if (entries.length === 0) {
    return false;
  }
  emitWalletChange(context, trx, userId);
  return true;
}

/** Appends a credit, once per (`userId`, `reason`, `refId`). Returns true if it wrote an entry. */
export function creditCoins(context, trx, { coins, ...entry }) {
  return appendLedgerEntry(context, trx, { ...entry, delta: coins });
}

/** Appends a debit, or throws INSUFFICIENT_COINS. */
export async function debitCoins(context, trx, { coins, ...entry }) {
  if (coins === 0) {
    return;
  }
  // Under READ COMMITTED, two concurrent debits would otherwise read the same SUM(delta).
  await lockUser(trx, entry.userId);
  const balance = await getCoinBalance(trx, entry.userId);
  if (balance < coins) {
    throw new BusinessRuleError(
      'INSUFFICIENT_COINS',
      `Debit of ${coins} coins exceeds the balance of ${balance}`,
      { balance },
    );
  }
  await appendLedgerEntry(context, trx, { ...entry, delta: -coins });
}

/** Credits back the debit with `refId`, once. It does nothing if there is no such debit. */
export async function reverseDebit(context, trx, { userId, reason, refId }) {
  const debit = await trx('coinLedger')
    .where({ userId, reason, refId })
    .first();
  if (debit) {
    await appendLedgerEntry(context, trx, {
      ...debit,
      reason: 'reversal',
      delta: -debit.delta,
    });
  }
}
