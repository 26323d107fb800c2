import { fetchColumnValues } from '../../lib/database.js';
import { processEachIdInTransaction } from '../../lib/tasks.js';
import { sendNotification } from '../notifications/service.js';
import { findUser } from '../users/queries.js';
import { creditCoins } from '../wallet/ledger.js';
import { hasOpenDispute } from './disputes.js';
import {
  LEDGER_REASONS,
  lockPurchase,
  updatePurchaseStatus,
} from './queries.js';

async function isPayoutHeld(context, trx, { id, type, payeeId }) {
  const payee = await findUser(trx, payeeId);
  return (
    payee.suspendedAt !== null ||
    (await hasOpenDispute(trx, id)) ||
    context.purchaseTypes.get(type).isItemHidden(trx, id)
  );
}

async function releasePayoutIfDue(context, trx, purchaseId) {
  const purchase = await lockPurchase(trx, purchaseId)
    .where({ status: 'paid' })
    .where('payoutDueAt', '<=', context.clock.getCurrentTime());
  if (!purchase || (await isPayoutHeld(context, trx, purchase))) {
    return;
  }
  await updatePurchaseStatus(context, trx, purchase, { status: 'paid_out' });
  const isCredited = await creditCoins(context, trx, {
    userId: purchase.payeeId,
    coins: purchase.payoutCoins,
    reason: LEDGER_REASONS[purchase.type].payout,
    refId: purchaseId,
    purchaseId,
    counterpartyId: purchase.buyerId,
  });
  // All backings of a pitch are paid out together, and the pitch sends one notification for them.
  if (isCredited && purchase.type !== 'backing') {
    await sendNotification(context, trx, {
      userId: purchase.payeeId,
      actorId: purchase.buyerId,
      type: 'payout_released',
      params: { purchaseId, coins: purchase.payoutCoins },
    });
  }
}

/**
 * Pays the payee at `dueAt`, by default immediately. An open dispute, a hidden item or a suspended payee
 * holds the payout, and `releaseDuePayouts` pays it when the hold ends.
 */
export async function schedulePayout(
  context,
  trx,
  { purchaseId, dueAt = context.clock.getCurrentTime() },
) {
  await trx('purchases')
    .where({ id: purchaseId, status: 'paid' })
    .update({ payoutDueAt: dueAt });
  await releasePayoutIfDue(context, trx, purchaseId);
}

export async function releaseDuePayouts(context) {
  const { db, clock } = context;
  const purchaseIds = await fetchColumnValues(
    db('purchases')
      .where({ status: 'paid' })
      .where('payoutDueAt', '<=', clock.getCurrentTime()),
    'id',
  );
  await processEachIdInTransaction(context, purchaseIds, (trx, purchaseId) =>
    releasePayoutIfDue(context, trx, purchaseId),
  );
}
