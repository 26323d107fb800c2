import { BusinessRuleError } from '../../lib/errors.js';
import { addMilliseconds, DAY_MS } from '../../lib/time.js';
import {
  debitCoins,
  emitWalletChange,
  reverseDebit,
} from '../wallet/ledger.js';
import {
  findPurchase,
  LEDGER_REASONS,
  lockPurchase,
  lockPurchaseWithTarget,
  updatePurchaseStatus,
} from './queries.js';
import { quotePurchase } from './quotes.js';
import { requestRefund } from './refunds.js';

const DEFAULT_PAYMENT_WINDOW_MS = DAY_MS;

/**
 * Cancels an unpaid purchase or refunds a paid one, coins and card. Repeating it changes nothing.
 * Throws INVALID_TRANSITION once the payee has been paid.
 */
export async function cancelPurchase(context, trx, purchaseId) {
  const purchase = await lockPurchase(trx, purchaseId);
  if (['cancelled', 'refunded'].includes(purchase.status)) {
    return;
  }
  await updatePurchaseStatus(context, trx, purchase, {
    status: purchase.paidAt ? 'refunded' : 'cancelled',
  });
  await reverseDebit(context, trx, {
    userId: purchase.buyerId,
    reason: LEDGER_REASONS[purchase.type].debit,
    refId: purchaseId,
  });
  if (purchase.paymentId) {
    await requestRefund(context, trx, purchase.paymentId);
  }
  if (purchase.paidAt) {
    await trx('disputes')
      .where({ id: purchaseId, status: 'open' })
      .update({ status: 'refunded' });
    emitWalletChange(context, trx, purchase.payeeId);
  }
}

/** Marks a locked purchase as paid and calls the feature's `confirmTarget`. A rejection refunds it. */
export async function fundPurchase(
  context,
  trx,
  { hooks, target, purchase, paymentId },
) {
  await updatePurchaseStatus(context, trx, purchase, {
    status: 'paid',
    paymentId,
    paidAt: context.clock.getCurrentTime(),
  });
  if (await hooks.confirmTarget(context, trx, target)) {
    emitWalletChange(context, trx, purchase.payeeId);
  } else {
    await cancelPurchase(context, trx, purchase.id);
  }
}

/**
 * Creates the purchase of the feature row `id`, fixes its charge at the current rates and debits `coins`.
 * If nothing remains to pay by card, it is confirmed immediately. Returns the purchase.
 */
export async function createPurchase(
  context,
  trx,
  {
    id,
    type,
    sourceId = id,
    buyerId,
    payeeId,
    title,
    price,
    coins = 0,
    expiresAt,
  },
) {
  if (buyerId === payeeId) {
    throw new BusinessRuleError(
      'SELF_PURCHASE',
      `buyerId and payeeId are both ${buyerId}`,
    );
  }
  const quote = await quotePurchase(context, trx, { buyerId, price, coins });
  const createdAt = context.clock.getCurrentTime();
  await trx('purchases').insert({
    id,
    type,
    sourceId,
    buyerId,
    payeeId,
    title,
    priceMinor: price.amountMinor,
    priceCurrency: price.currency,
    coinsUsed: coins,
    ...quote,
    createdAt,
    expiresAt:
      expiresAt ?? addMilliseconds(createdAt, DEFAULT_PAYMENT_WINDOW_MS),
  });
  await debitCoins(context, trx, {
    userId: buyerId,
    coins,
    reason: LEDGER_REASONS[type].debit,
    refId: id,
    purchaseId: id,
    counterpartyId: payeeId,
  });
  if (quote.chargeMinor === 0) {
    const lockedRows = await lockPurchaseWithTarget(context, trx, id);
    await fundPurchase(context, trx, lockedRows);
  }
  return findPurchase(trx, id);
}
