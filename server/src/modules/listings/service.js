import { isShopKind } from '@dandali/common/listings.js';
import { fetchPage } from '../../lib/pagination.js';
import { applySearchFilter } from '../../lib/search.js';
import { selectVisibleBusinesses } from '../businesses/queries.js';
import { serializeBusiness } from '../businesses/serializers.js';
import { listBusinesses } from '../businesses/service.js';
import { listLatestReviews } from '../reviews/queries.js';
import { selectRating } from '../reviews/ratings.js';
import { joinAuthor, serializeAuthor } from '../users/authors.js';
import {
  fetchListing,
  LISTING_COLUMNS,
  selectPublicListings,
  selectVisibleListings,
} from './queries.js';
import { serializeListing } from './serializers.js';

const RELATED_LISTING_COUNT = 6;
const MATCHING_BUSINESS_COUNT = 3;

const PRICE_ORDER = { sortColumn: 'listings.sortPrice', sortType: 'integer' };
const SORT_ORDERS = {
  newest: { sortColumn: 'listings.createdAt' },
  price_asc: { ...PRICE_ORDER, direction: 'asc' },
  price_desc: { ...PRICE_ORDER, direction: 'desc' },
};

/** `filters` holds equality conditions on columns of the listings table; undefined values are ignored. */
export function listListings(
  { db },
  {
    viewerId,
    cursor,
    pageSize,
    q: searchText,
    sort = 'newest',
    kind,
    ...filters
  },
) {
  const query = selectPublicListings(db, viewerId, kind)
    .select(LISTING_COLUMNS)
    .modify(selectRating, 'listing', 'listings.id')
    .modify(applySearchFilter, 'listings.searchVector', searchText);
  for (const [column, value] of Object.entries(filters)) {
    if (value !== undefined) {
      query.where(`listings.${column}`, value);
    }
  }
  return fetchPage(query, {
    ...SORT_ORDERS[sort],
    idColumn: 'listings.id',
    cursor,
    pageSize,
    serializeRow: serializeListing,
  });
}

async function listMatchingBusinesses(context, { viewerId, q, cursor }) {
  if (!q || cursor) {
    return [];
  }
  const { items } = await listBusinesses(context, {
    viewerId,
    q,
    pageSize: MATCHING_BUSINESS_COUNT,
  });
  return items;
}

/** Returns a page of `listListings`. The first page of a text search also holds matching `businesses`. */
export async function searchShop(context, params) {
  const [page, businesses] = await Promise.all([
    listListings(context, params),
    listMatchingBusinesses(context, params),
  ]);
  return { ...page, businesses };
}

async function findPublishedBusiness(db, { viewerId, businessId }) {
  const business = await selectVisibleBusinesses(db, viewerId)
    .where({ 'businesses.id': businessId, 'businesses.published': true })
    .first();
  return business ? serializeBusiness(business) : null;
}

async function listRelatedListings(context, { viewerId, listing }) {
  const { id, kind, category, businessId } = listing;
  const { items } = await listListings(context, {
    viewerId,
    pageSize: RELATED_LISTING_COUNT + 1,
    ...(isShopKind(kind) ? { kind, category } : { businessId }),
  });
  return items.filter(item => item.id !== id).slice(0, RELATED_LISTING_COUNT);
}

export async function getListing(context, { viewerId, listingId }) {
  const { db } = context;
  const listing = await fetchListing(
    selectVisibleListings(db, viewerId)
      .select('listings.description')
      .modify(selectRating, 'listing', 'listings.id')
      .modify(joinAuthor, 'listings.sellerId', 'seller'),
    listingId,
  );
  const [business, relatedListings, latestReviews] = await Promise.all([
    findPublishedBusiness(db, { viewerId, businessId: listing.businessId }),
    listRelatedListings(context, { viewerId, listing }),
    listLatestReviews(db, {
      viewerId,
      subjectType: 'listing',
      subjectId: listingId,
    }),
  ]);
  return {
    ...serializeListing(listing),
    seller: serializeAuthor(listing.seller),
    business,
    relatedListings,
    latestReviews,
  };
}
