import { NotFoundError } from '../../lib/errors.js';
import { fetchPage } from '../../lib/pagination.js';
import { completeRefund, processRefunds } from '../payments/refunds.js';
import { joinAuthor, serializeAuthor } from '../users/authors.js';
import { assertNoConflictOfInterest, logStaffAction } from '../users/staff.js';

function selectFailedRefunds(db) {
  return db('refunds')
    .join('payments', 'payments.id', 'refunds.id')
    .join('purchases', 'purchases.id', 'payments.purchaseId')
    .where('refunds.status', 'failed');
}

export function listFailedRefunds({ db }, { cursor }) {
  const query = selectFailedRefunds(db)
    .select('refunds.*', 'amountMinor', 'payments.currency', 'type', 'title')
    .modify(joinAuthor, 'purchases.buyerId', 'buyer');
  return fetchPage(query, {
    cursor,
    sortColumn: 'refunds.createdAt',
    idColumn: 'refunds.id',
    direction: 'asc',
    serializeRow: row => ({ ...row, buyer: serializeAuthor(row.buyer) }),
  });
}

async function lockFailedRefund(trx, { staffId, refundId }) {
  const refund = await selectFailedRefunds(trx)
    .where('refunds.id', refundId)
    .forNoKeyUpdate('refunds')
    .first('buyerId');
  if (!refund) {
    throw new NotFoundError(`Failed refund ${refundId} not found`);
  }
  assertNoConflictOfInterest(staffId, [refund.buyerId]);
}

/** Starts a new series of attempts at the gateway. */
export async function retryRefund(context, { staffId, refundId }) {
  await context.db.transaction(async trx => {
    await lockFailedRefund(trx, { staffId, refundId });
    await trx('refunds').where({ id: refundId }).update({
      status: 'pending',
      attemptCount: 0,
      nextAttemptAt: context.clock.getCurrentTime(),
    });
    await logStaffAction(context, trx, {
      actorId: staffId,
      action: 'refund_retried',
      targetId: refundId,
      reason: 'Automatic attempts exhausted',
    });
  });
  await processRefunds(context, { id: refundId });
}

/** Records a refund that staff made outside the gateway interface. `note` is its reference. */
export function recordManualRefund(context, { staffId, refundId, note }) {
  return context.db.transaction(async trx => {
    await lockFailedRefund(trx, { staffId, refundId });
    await completeRefund(context, trx, refundId);
    await logStaffAction(context, trx, {
      actorId: staffId,
      action: 'refund_recorded',
      targetId: refundId,
      reason: note,
    });
  });
}
