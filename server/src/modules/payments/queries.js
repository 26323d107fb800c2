import { PURCHASE_TRANSITIONS } from '@dandali/common/purchases.js';
import { getUserChannel } from '../../lib/channels.js';
import { runAfterCommit } from '../../lib/database.js';
import { NotFoundError } from '../../lib/errors.js';
import { assertTransition } from '../../lib/transitions.js';

/** The ledger reasons of the buyer's debit and the payee's credit, by purchase type. */
export const LEDGER_REASONS = {
  order: { debit: 'purchase', payout: 'sale' },
  booking: { debit: 'mentor', payout: 'mentor' },
  backing: { debit: 'purchase', payout: 'backing' },
};

export function findPurchase(db, purchaseId) {
  return db('purchases').where({ id: purchaseId }).first();
}

export function lockPurchase(trx, purchaseId) {
  return findPurchase(trx, purchaseId).forNoKeyUpdate();
}

/** Locks the feature's rows and then the purchase. Returns `{ hooks, target, purchase }`. */
export async function lockPurchaseWithTarget(context, trx, purchaseId) {
  const { type } = await findPurchase(trx, purchaseId);
  const hooks = context.purchaseTypes.get(type);
  const target = await hooks.lockTarget(trx, purchaseId);
  return { hooks, target, purchase: await lockPurchase(trx, purchaseId) };
}

export async function assertBuyer(db, { userId, purchaseId }) {
  const purchase = await findPurchase(db, purchaseId);
  if (purchase?.buyerId !== userId) {
    throw new NotFoundError(
      `Purchase ${purchaseId} not found for buyerId ${userId}`,
    );
  }
}

export function emitPurchaseChange({ io }, trx, { id, buyerId, payeeId }) {
  runAfterCommit(trx, () =>
    io
      .to([getUserChannel(buyerId), getUserChannel(payeeId)])
      .emit('purchase:changed', { purchaseId: id }),
  );
}

/** Moves a locked `purchase` to `changes.status` and returns the updated row. */
export async function updatePurchaseStatus(context, trx, purchase, changes) {
  assertTransition(PURCHASE_TRANSITIONS, purchase.status, changes.status);
  const [updatedPurchase] = await trx('purchases')
    .where({ id: purchase.id })
    .update(changes)
    .returning('*');
  emitPurchaseChange(context, trx, purchase);
  return updatedPurchase;
}
