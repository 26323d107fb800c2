import { ConflictError } from '../../lib/errors.js';
import { findUser } from '../users/queries.js';
import { assertGatewayAccepts, callGateway } from './gateway.js';
import { assertBuyer, lockPurchase } from './queries.js';
import { settlePayment } from './settlement.js';
import { getPurchaseSummary } from './summaries.js';

async function findOrCreatePayment(
  context,
  trx,
  { purchaseId, idempotencyKey },
) {
  const currentTime = context.clock.getCurrentTime();
  const purchase = await lockPurchase(trx, purchaseId);
  if (purchase.status !== 'unpaid' || purchase.expiresAt <= currentTime) {
    throw new ConflictError(
      'PURCHASE_NOT_PAYABLE',
      `Purchase ${purchaseId} has status ${purchase.status} and expiresAt ${purchase.expiresAt.toISOString()}`,
    );
  }
  assertGatewayAccepts(context, purchase.chargeCurrency);
  const existingPayment = await trx('payments')
    .where({ purchaseId })
    .whereRaw("(status = 'pending' OR idempotency_key = ?)", [
      idempotencyKey ?? null,
    ])
    .orderBy('id', 'desc')
    .first();
  if (existingPayment) {
    return existingPayment;
  }
  const [payment] = await trx('payments')
    .insert({
      purchaseId,
      amountMinor: purchase.chargeMinor,
      currency: purchase.chargeCurrency,
      idempotencyKey,
      createdAt: currentTime,
      nextAttemptAt: currentTime,
    })
    .returning('*');
  return payment;
}

/** Returns the checkout of a purchase. A pending payment is resumed, so a purchase has one open checkout at a time. */
export async function startPayment(
  context,
  { userId, purchaseId, idempotencyKey },
) {
  const { db, config } = context;
  await assertBuyer(db, { userId, purchaseId });
  // The row commits first, so that polling finds the payment even if this process stops during the call.
  const payment = await db.transaction(trx =>
    findOrCreatePayment(context, trx, { purchaseId, idempotencyKey }),
  );
  const returnUrl = `${config.PUBLIC_URL}/payments/${payment.id}/return`;
  if (payment.checkoutUrl) {
    return { ...payment, returnUrl };
  }
  const { name, email, phone } = await findUser(db, userId);
  const { checkoutUrl } = await callGateway(context, 'createCheckout', {
    reference: payment.id,
    amountMinor: payment.amountMinor,
    currency: payment.currency,
    customer: { name, email, phone },
    returnUrl,
  });
  await db('payments').where({ id: payment.id }).update({ checkoutUrl });
  return { ...payment, checkoutUrl, returnUrl };
}

/** Settles the latest payment of a purchase and returns the purchase's summary. */
export async function verifyPurchase(context, { userId, purchaseId }) {
  const { db } = context;
  await assertBuyer(db, { userId, purchaseId });
  const payment = await db('payments')
    .where({ purchaseId })
    .orderBy('id', 'desc')
    .first('id');
  if (payment) {
    await settlePayment(context, payment.id);
  }
  return getPurchaseSummary(db, { purchaseId, viewerId: userId });
}
