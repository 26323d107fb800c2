import { ConflictError, NotFoundError } from '../../lib/errors.js';
import {
  sendDeduplicatedNotification,
  sendNotification,
} from '../notifications/service.js';
import { notifyStaff } from '../notifications/staff.js';
import {
  assertBuyer,
  emitPurchaseChange,
  lockPurchase,
  lockPurchaseWithTarget,
} from './queries.js';
import { getPurchaseSummary } from './summaries.js';

export async function hasOpenDispute(db, purchaseId) {
  const dispute = await db('disputes')
    .where({ id: purchaseId, status: 'open' })
    .first('id');
  return dispute !== undefined;
}

/** Drops the rows of `query` whose `idColumn` is a purchase with an open dispute. */
export function excludeDisputed(query, idColumn) {
  return query.whereNotIn(idColumn, subquery =>
    subquery
      .select('disputes.id')
      .from('disputes')
      .where('disputes.status', 'open'),
  );
}

async function insertDispute(context, trx, { purchaseId, reason }) {
  const { hooks, target, purchase } = await lockPurchaseWithTarget(
    context,
    trx,
    purchaseId,
  );
  const dispute = await trx('disputes').where({ id: purchaseId }).first();
  if (dispute?.status === 'open') {
    return;
  }
  const isDisputable =
    !dispute &&
    purchase.status === 'paid' &&
    hooks.canDispute?.(context, target);
  if (!isDisputable) {
    throw new ConflictError(
      'DISPUTE_NOT_ALLOWED',
      `Purchase ${purchaseId} with status ${purchase.status} cannot be disputed`,
    );
  }
  await trx('disputes').insert({
    id: purchaseId,
    reason,
    createdAt: context.clock.getCurrentTime(),
  });
  const notification = { actorId: purchase.buyerId, params: { purchaseId } };
  await sendNotification(context, trx, {
    ...notification,
    userId: purchase.payeeId,
    type: 'dispute_opened',
  });
  await notifyStaff(context, trx, { ...notification, type: 'dispute_queued' });
  emitPurchaseChange(context, trx, purchase);
}

/** Opens the one dispute of a purchase. Repeating the request while it is open changes nothing. */
export async function openDispute(context, { userId, purchaseId, reason }) {
  const { db } = context;
  await assertBuyer(db, { userId, purchaseId });
  await db.transaction(trx =>
    insertDispute(context, trx, { purchaseId, reason }),
  );
  return getPurchaseSummary(db, { purchaseId, viewerId: userId });
}

/** Stores the payee's response to an open dispute, for staff and the buyer to read. */
export async function respondToDispute(
  context,
  { userId, purchaseId, response },
) {
  await context.db.transaction(async trx => {
    const purchase = await lockPurchase(trx, purchaseId);
    if (
      purchase?.payeeId !== userId ||
      !(await hasOpenDispute(trx, purchaseId))
    ) {
      throw new NotFoundError(
        `Open dispute ${purchaseId} not found for payeeId ${userId}`,
      );
    }
    await trx('disputes').where({ id: purchaseId }).update({ response });
    await sendDeduplicatedNotification(context, trx, {
      userId: purchase.buyerId,
      actorId: userId,
      type: 'dispute_answered',
      params: { purchaseId },
      sourceId: purchaseId,
    });
    emitPurchaseChange(context, trx, purchase);
  });
  return getPurchaseSummary(context.db, { purchaseId, viewerId: userId });
}
