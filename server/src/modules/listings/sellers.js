import { isShopKind, listingSchema } from '@dandali/common/listings.js';
import { countRowsByColumn, insertIdempotently } from '../../lib/database.js';
import { fetchPage } from '../../lib/pagination.js';
import { buildSearchVector } from '../../lib/search.js';
import { parseInput } from '../../lib/validation.js';
import { resolveOwnImageId } from '../media/service.js';
import { assertPayableCurrency, getExchangeRates } from '../payments/rates.js';
import { findUser } from '../users/queries.js';
import { buildEditedModerationStatus } from '../visibility/filter.js';
import {
  fetchListing,
  LISTING_COLUMNS,
  selectVisibleListings,
} from './queries.js';
import { serializeListing } from './serializers.js';
import { getListing } from './service.js';
import { calculateSortPrice } from './sortPrices.js';
import { deriveListingStatus } from './stock.js';

function selectOwnListings(db, sellerId) {
  return selectVisibleListings(db, sellerId).where(
    'listings.sellerId',
    sellerId,
  );
}

function findSellerBusiness(db, ownerId) {
  return db('businesses').where({ ownerId }).first('id', 'published');
}

export async function listOwnListings({ db }, { userId, cursor, status }) {
  const query = selectOwnListings(db, userId).select(LISTING_COLUMNS);
  if (status) {
    query.where('listings.status', status);
  }
  const [page, counts, business] = await Promise.all([
    fetchPage(query, {
      cursor,
      sortColumn: 'listings.createdAt',
      idColumn: 'listings.id',
      serializeRow: serializeListing,
    }),
    countRowsByColumn(selectOwnListings(db, userId), 'status'),
    findSellerBusiness(db, userId),
  ]);
  return { ...page, counts, isBusinessPublished: business.published };
}

async function buildContentColumns(trx, ownerId, { images, ...values }) {
  const imageIds = [];
  for (const url of new Set(images)) {
    imageIds.push(await resolveOwnImageId(trx, ownerId, url));
  }
  const { title, category, city, description } = values;
  return {
    ...values,
    imageIds,
    searchVector: buildSearchVector([title, category, city, description]),
  };
}

/** Rejects a currency without a rate, unless nothing about `listing` is paid in the app. */
async function buildSortPriceColumns(context, trx, listing) {
  const { kind, currency, priceMinor, deliveryFeeMinor } = listing;
  if (!isShopKind(kind) || priceMinor + deliveryFeeMinor === 0) {
    return { sortPrice: 0, sortRateMicros: null };
  }
  await assertPayableCurrency(context, trx, currency);
  const rates = await getExchangeRates(context, trx);
  return {
    sortPrice: calculateSortPrice(listing, rates),
    sortRateMicros: rates[currency],
  };
}

export async function createListing(context, { userId, values }) {
  const { row: listing } = await context.db.transaction(async trx => {
    const seller = await findUser(trx, userId);
    const business = await findSellerBusiness(trx, userId);
    return insertIdempotently(trx, {
      table: 'listings',
      ownerColumn: 'sellerId',
      values: {
        ...(await buildContentColumns(trx, userId, values)),
        ...(await buildSortPriceColumns(context, trx, values)),
        sellerId: userId,
        businessId: values.kind === 'declutter' ? null : business.id,
        country: values.country ?? seller.country,
        status: deriveListingStatus(values),
        createdAt: context.clock.getCurrentTime(),
      },
    });
  });
  return getListing(context, { viewerId: userId, listingId: listing.id });
}

function hasPriceChanged(listing, values) {
  return ['priceMinor', 'deliveryFeeMinor', 'currency'].some(
    key => listing[key] !== values[key],
  );
}

export async function updateListing(context, { userId, listingId, changes }) {
  await context.db.transaction(async trx => {
    const listing = await fetchListing(
      selectOwnListings(trx, userId)
        .select('listings.description')
        .forNoKeyUpdate('listings'),
      listingId,
    );
    const changedListing = { ...serializeListing(listing), ...changes };
    const values = parseInput(listingSchema, changedListing);
    // An expired rate must not stop the seller from hiding or restocking the listing.
    const sortPriceColumns = hasPriceChanged(listing, values)
      ? await buildSortPriceColumns(context, trx, values)
      : {};
    await trx('listings')
      .where({ id: listingId })
      .update({
        ...(await buildContentColumns(trx, userId, values)),
        ...sortPriceColumns,
        status: deriveListingStatus(changedListing),
        moderationStatus: buildEditedModerationStatus(trx),
      });
  });
  return getListing(context, { viewerId: userId, listingId });
}

/** Keeps the row, because orders, enquiries and reports refer to it. */
export async function deleteListing({ db, clock }, { userId, listingId }) {
  await fetchListing(db('listings').where({ sellerId: userId }), listingId);
  await db('listings')
    .where({ id: listingId, deletedAt: null })
    .update({ status: 'hidden', deletedAt: clock.getCurrentTime() });
}
