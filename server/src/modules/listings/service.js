import { isShopKind } from '@dandali/common/listings.js';
import { compileQuery } from '../../lib/compiledQueries.js';
import { NotFoundError } from '../../lib/errors.js';
import { compilePageQuery } from '../../lib/pagination.js';
import { applySearchFilter, buildSearchQuery } from '../../lib/search.js';
import { findVisibleBusiness } from '../businesses/queries.js';
import { serializeBusiness } from '../businesses/serializers.js';
import { listBusinesses } from '../businesses/service.js';
import { listLatestReviews } from '../reviews/queries.js';
import { selectRating } from '../reviews/ratings.js';
import { joinAuthor, serializeAuthor } from '../users/authors.js';
import {
  LISTING_COLUMNS,
  selectListingSummaries,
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

function selectListedListings(db, { viewerId, searchQuery, kind, ...filters }) {
  const query = selectListingSummaries(db, viewerId, kind).modify(
    applySearchFilter,
    'listings.searchVector',
    searchQuery,
  );
  for (const [column, value] of Object.entries(filters)) {
    query.where(`listings.${column}`, value);
  }
  return query;
}

const fetchListingPage = compilePageQuery(selectListedListings, {
  staticParamNames: ['kind'],
});

/** `filters` holds equality conditions on columns of the listings table. */
export function listListings(
  { db },
  { viewerId, cursor, pageSize, q: searchText, sort = 'newest', ...filters },
) {
  const searchQuery = buildSearchQuery(searchText);
  return fetchListingPage(
    db,
    { viewerId, searchQuery, ...filters },
    {
      ...SORT_ORDERS[sort],
      idColumn: 'listings.id',
      cursor,
      pageSize,
      serializeRow: serializeListing,
    },
  );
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
  const business = await findVisibleBusiness(db, { viewerId, businessId });
  return business?.published ? serializeBusiness(business) : null;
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

const fetchListingDetails = compileQuery((db, { viewerId, listingId }) =>
  selectVisibleListings(db, viewerId)
    .select(...LISTING_COLUMNS, 'listings.description')
    .modify(selectRating, 'listing', 'listings.id')
    .modify(joinAuthor, 'listings.sellerId', 'seller')
    .where('listings.id', listingId),
);

export async function getListing(context, { viewerId, listingId }) {
  const { db } = context;
  const [listing] = await fetchListingDetails(db, { viewerId, listingId });
  if (!listing) {
    throw new NotFoundError(`Listing ${listingId} not found`);
  }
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
