import { idSchema } from '@dandali/common/schemas.js';
import { UnauthorizedError } from '../../lib/errors.js';
import { DAY_MS, getCutoffTime } from '../../lib/time.js';
import { sendDeduplicatedNotification } from '../notifications/service.js';
import { callGateway } from './gateway.js';
import { fundPurchase } from './purchases.js';
import {
  emitPurchaseChange,
  findPurchase,
  lockPurchaseWithTarget,
} from './queries.js';
import { processRefunds, requestRefund } from './refunds.js';
import { processDueRows } from './retries.js';

const MAX_POLLING_AGE_MS = 7 * DAY_MS;

async function recordFailure(context, trx, payment) {
  const rowCount = await trx('payments')
    .where({ id: payment.id, status: 'pending' })
    .update({ status: 'failed' });
  if (rowCount === 0) {
    return;
  }
  const purchase = await findPurchase(trx, payment.purchaseId);
  emitPurchaseChange(context, trx, purchase);
  if (purchase.status === 'unpaid') {
    await sendDeduplicatedNotification(context, trx, {
      userId: purchase.buyerId,
      type: 'payment_failed',
      params: { purchaseId: purchase.id },
      sourceId: purchase.id,
    });
  }
}

async function recordSuccess(context, trx, payment, { amountMinor, currency }) {
  const lockedRows = await lockPurchaseWithTarget(
    context,
    trx,
    payment.purchaseId,
  );
  // The row takes the amount that the gateway charged, which is what a refund returns.
  const rowCount = await trx('payments')
    .where({ id: payment.id })
    .whereNot({ status: 'succeeded' })
    .update({ status: 'succeeded', amountMinor, currency });
  if (rowCount === 0) {
    return;
  }
  const { purchase } = lockedRows;
  const canFundPurchase =
    purchase.status === 'unpaid' &&
    amountMinor === purchase.chargeMinor &&
    currency === purchase.chargeCurrency;
  if (canFundPurchase) {
    await fundPurchase(context, trx, { ...lockedRows, paymentId: payment.id });
  } else {
    await requestRefund(context, trx, payment.id);
    emitPurchaseChange(context, trx, purchase);
  }
}

/**
 * Reads a payment from the gateway and applies its outcome, once. The webhook, the return from checkout and
 * polling all call it. A failed payment is read again, because a provider can report a success after a failure.
 */
export async function settlePayment(context, paymentId) {
  const { db } = context;
  const payment = await db('payments').where({ id: paymentId }).first();
  if (!payment || payment.status === 'succeeded') {
    return;
  }
  const result = await callGateway(context, 'getPayment', paymentId);
  if (result?.status === 'failed') {
    await db.transaction(trx => recordFailure(context, trx, payment));
  } else if (result?.status === 'succeeded') {
    await db.transaction(trx => recordSuccess(context, trx, payment, result));
    await processRefunds(context, { id: paymentId });
  }
}

/** A webhook only names the payment to read; its content is never trusted. */
export async function handleWebhook(context, { rawBody, headers }) {
  let event;
  try {
    event = await context.paymentGateway.parseWebhook({ rawBody, headers });
  } catch (error) {
    context.log.warn({ err: error }, 'PaymentGateway.parseWebhook failed');
    throw new UnauthorizedError(
      'UNAUTHORIZED',
      'PaymentGateway.parseWebhook rejected the request',
    );
  }
  const { data: paymentId } = idSchema.safeParse(event?.reference);
  if (paymentId) {
    await settlePayment(context, paymentId);
  }
}

async function pollPayment(context, payment) {
  // Decided first, so that the last poll starts after the cutoff.
  const isLastPoll =
    payment.createdAt < getCutoffTime(context.clock, MAX_POLLING_AGE_MS);
  await settlePayment(context, payment.id);
  // Only polling stops: a webhook still settles an abandoned payment.
  if (isLastPoll) {
    await context
      .db('payments')
      .where({ id: payment.id, status: 'pending' })
      .update({ status: 'abandoned' });
  }
}

export function pollPendingPayments(context) {
  return processDueRows(context, {
    table: 'payments',
    processRow: payment => pollPayment(context, payment),
  });
}
