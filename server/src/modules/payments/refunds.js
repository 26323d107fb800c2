import { MINUTE_MS } from '../../lib/time.js';
import { sendNotification } from '../notifications/service.js';
import { notifyStaff } from '../notifications/staff.js';
import { callGateway } from './gateway.js';
import { emitPurchaseChange, findPurchase } from './queries.js';
import { processDueRows } from './retries.js';

export const MAX_REFUND_ATTEMPT_COUNT = 5;
export const REFUND_LEASE_MS = MINUTE_MS;

/** Records that a payment must be returned. `processRefunds` calls the gateway after the commit. */
export async function requestRefund({ clock }, trx, paymentId) {
  const createdAt = clock.getCurrentTime();
  await trx('refunds').insert({
    id: paymentId,
    createdAt,
    nextAttemptAt: createdAt,
  });
}

/** Marks a refund as confirmed and notifies the buyer, once. */
export async function completeRefund(context, trx, refundId) {
  const rowCount = await trx('refunds')
    .where({ id: refundId })
    .whereNot({ status: 'succeeded' })
    .update({ status: 'succeeded' });
  if (rowCount === 0) {
    return;
  }
  const { purchaseId } = await trx('payments').where({ id: refundId }).first();
  const purchase = await findPurchase(trx, purchaseId);
  await sendNotification(context, trx, {
    userId: purchase.buyerId,
    type: 'refund_completed',
    params: { purchaseId },
  });
  emitPurchaseChange(context, trx, purchase);
}

async function escalateRefundIfExhausted(context, trx, refundId) {
  const rowCount = await trx('refunds')
    .where({ id: refundId, status: 'pending' })
    .where('attemptCount', '>=', MAX_REFUND_ATTEMPT_COUNT)
    .update({ status: 'failed' });
  if (rowCount > 0) {
    await notifyStaff(context, trx, { type: 'refund_failed' });
  }
}

/** Returns the refund's status at the gateway, submitting it if no earlier attempt took effect. */
async function submitRefund(context, { id, attemptCount }) {
  // The reply to an earlier createRefund may have been lost.
  const existingRefund = await callGateway(context, 'getRefund', id);
  if (existingRefund && existingRefund.status !== 'failed') {
    return existingRefund.status;
  }
  if (attemptCount >= MAX_REFUND_ATTEMPT_COUNT) {
    return 'failed';
  }
  await context.db('refunds').where({ id }).increment('attemptCount');
  return (await callGateway(context, 'createRefund', id)).status;
}

/**
 * Returns the pending refund unless another process is submitting it. The lease uses PostgreSQL's time,
 * because nextAttemptAt alone would let a process whose clock is ahead submit the refund a second time.
 */
async function acquireRefundLease(db, id) {
  const [refund] = await db('refunds')
    .where({ id, status: 'pending' })
    .whereRaw('(leased_until IS NULL OR leased_until <= now())')
    .update({
      leasedUntil: db.raw("now() + ? * interval '1 millisecond'", [
        REFUND_LEASE_MS,
      ]),
    })
    .returning('*');
  return refund;
}

function releaseRefundLease(db, id) {
  return db('refunds').where({ id }).update({ leasedUntil: null });
}

async function processRefund(context, refundId) {
  const refund = await acquireRefundLease(context.db, refundId);
  if (!refund) {
    return;
  }
  const status = await submitRefund(context, refund).finally(() =>
    releaseRefundLease(context.db, refundId),
  );
  if (status === 'succeeded') {
    await context.db.transaction(trx =>
      completeRefund(context, trx, refund.id),
    );
  } else if (status === 'failed') {
    await context.db.transaction(trx =>
      escalateRefundIfExhausted(context, trx, refund.id),
    );
  }
}

/** Submits or checks every due refund that matches `conditions`. */
export function processRefunds(context, conditions) {
  return processDueRows(context, {
    table: 'refunds',
    conditions,
    processRow: refund => processRefund(context, refund.id),
  });
}
