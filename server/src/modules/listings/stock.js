import { getMaxStock } from '@dandali/common/listings.js';

export function deriveListingStatus({ status, stock }) {
  if (status === 'hidden') {
    return 'hidden';
  }
  return stock > 0 ? 'active' : 'sold';
}

/** Locks in id order, so that two orders with the same listings cannot deadlock. */
export function lockListings(trx, listingIds) {
  return trx('listings')
    .whereIn('id', listingIds)
    .select('id', 'kind', 'status', 'stock')
    .orderBy('id')
    .forNoKeyUpdate();
}

export async function adjustStock(trx, { listingId, delta }) {
  const [listing] = await lockListings(trx, [listingId]);
  // The seller may have relisted a single item before its order was cancelled.
  const stock = Math.min(listing.stock + delta, getMaxStock(listing.kind));
  await trx('listings')
    .where({ id: listingId })
    .update({ stock, status: deriveListingStatus({ ...listing, stock }) });
}
