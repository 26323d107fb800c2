import { lockListings } from '../listings/stock.js';
import { joinAuthor } from '../users/authors.js';

export function findOrder(db, orderId) {
  return db('orders').where({ id: orderId }).first();
}

/** Locks the order's listings and then the order, because most status changes also change stock. */
export async function lockOrder(trx, orderId) {
  const { listingIds } = await findOrder(trx, orderId);
  await lockListings(trx, listingIds);
  return findOrder(trx, orderId).forNoKeyUpdate();
}

/** Selects the input of `serializeOrder`. */
export function selectOrders(db) {
  return db('orders')
    .join('purchases', 'purchases.id', 'orders.id')
    .leftJoin('disputes', join =>
      join.on('disputes.id', 'orders.id').andOnVal('disputes.status', 'open'),
    )
    .select('orders.*', 'purchases.coinsUsed', {
      paymentRef: 'purchases.paymentId',
      isDisputed: db.raw('disputes.id IS NOT NULL'),
    })
    .modify(joinAuthor, 'orders.buyerId', 'buyer')
    .modify(joinAuthor, 'orders.sellerId', 'seller');
}

export async function hasHiddenListing(db, orderId) {
  const { listingIds } = await findOrder(db, orderId);
  const listing = await db('listings')
    .whereIn('id', listingIds)
    .where({ moderationStatus: 'hidden' })
    .first('id');
  return listing !== undefined;
}
