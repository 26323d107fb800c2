import { OPEN_PURCHASE_STATUSES } from '@dandali/common/purchases.js';
import { fetchColumnValues } from '../../lib/database.js';
import { lockListings } from '../listings/stock.js';
import { lockPurchase } from '../payments/queries.js';
import { voidOrder } from './lifecycle.js';
import { lockOrder } from './queries.js';

/**
 * The orders of a listing can hold any other listing of its seller. Locking all of them first, in the id order
 * that `lockOrder` uses, keeps a removal from deadlocking with a payment or cancellation of such an order.
 */
export async function lockSellerListings(trx, { targetId }) {
  const sellerId = trx('listings').select('sellerId').where({ id: targetId });
  await lockListings(trx, trx('listings').select('id').where({ sellerId }));
}

/** Once staff have removed `listing`, voids each of its orders for which the seller has not been paid. */
export async function refundOrdersIfRemoved(context, trx, listing) {
  if (listing.moderationStatus !== 'removed') {
    return;
  }
  const orderIds = await fetchColumnValues(
    trx('orders')
      .join('purchases', 'purchases.id', 'orders.id')
      .where('orders.listingIds', '@>', [listing.id])
      .whereIn('purchases.status', OPEN_PURCHASE_STATUSES),
    'orders.id',
  );
  for (const orderId of orderIds) {
    const order = await lockOrder(trx, orderId);
    // A payout may have been released between the SELECT and the lock.
    const purchase = await lockPurchase(trx, orderId);
    if (OPEN_PURCHASE_STATUSES.includes(purchase.status)) {
      await voidOrder(context, trx, order, 'listing_removed');
    }
  }
}
