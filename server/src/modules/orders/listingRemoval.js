import { fetchColumnValues } from '../../lib/database.js';
import { lockPurchase } from '../payments/queries.js';
import { voidOrder } from './lifecycle.js';
import { lockOrder } from './queries.js';

const OPEN_PURCHASE_STATUSES = ['unpaid', 'paid'];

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
