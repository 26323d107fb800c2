import { isShopKind, SHOP_KINDS } from '@dandali/common/listings.js';
import { NotFoundError } from '../../lib/errors.js';
import { selectVisibleBusinesses } from '../businesses/queries.js';
import { selectRating } from '../reviews/ratings.js';
import { applyVisibilityFilter } from '../visibility/filter.js';

/** The input of `serializeListing`. */
export const LISTING_COLUMNS = [
  'id',
  'sellerId',
  'businessId',
  'kind',
  'title',
  'category',
  'imageIds',
  'priceMinor',
  'priceUnit',
  'currency',
  'stock',
  'country',
  'city',
  'offersDelivery',
  'deliveryFeeMinor',
  'offersPickup',
  'status',
  'moderationStatus',
  'createdAt',
].map(column => `listings.${column}`);

/** A service or property is only as visible as its business. */
function applyBusinessVisibility(query, db, viewerId) {
  // With EXISTS, PostgreSQL may hash all businesses instead of probing for one.
  const isBusinessVisible = selectVisibleBusinesses(db, viewerId)
    .clearSelect()
    .select(db.raw('true'))
    .where('businesses.id', db.ref('listings.businessId'));
  query.where(condition =>
    condition
      .whereIn('listings.kind', SHOP_KINDS)
      .orWhereRaw('?', [isBusinessVisible]),
  );
}

/**
 * The listings, of `kind` if given, that `viewerId` may open, including sold ones and their own hidden ones.
 * It selects no columns.
 */
export function selectVisibleListings(db, viewerId, kind) {
  const query = db('listings')
    .whereNull('listings.deletedAt')
    .where(condition =>
      condition
        .whereNot('listings.status', 'hidden')
        .orWhere('listings.sellerId', viewerId),
    )
    .modify(applyVisibilityFilter, {
      viewerId,
      table: 'listings',
      authorColumn: 'sellerId',
    });
  if (kind) {
    query.where('listings.kind', kind);
  }
  if (!isShopKind(kind)) {
    query.modify(applyBusinessVisibility, db, viewerId);
  }
  return query;
}

/** The visible listings, of `kind` if given, that are on offer. It selects no columns. */
export function selectPublicListings(db, viewerId, kind) {
  return selectVisibleListings(db, viewerId, kind).whereRaw(
    "listings.status = 'active'",
  );
}

/** Selects the public listings, of `kind` if given, with the columns of `listingSummarySchema`. */
export function selectListingSummaries(db, viewerId, kind) {
  return selectPublicListings(db, viewerId, kind)
    .select(LISTING_COLUMNS)
    .modify(selectRating, 'listing', 'listings.id');
}

/** Returns the row of `query` with id `listingId`, or throws NotFoundError. */
export async function fetchListing(query, listingId) {
  const listing = await query
    .where('listings.id', listingId)
    .first(LISTING_COLUMNS);
  if (!listing) {
    throw new NotFoundError(`Listing ${listingId} not found`);
  }
  return listing;
}
