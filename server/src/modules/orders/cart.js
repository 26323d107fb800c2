import { isShopKind } from '@dandali/common/listings.js';
import { MAX_CART_ITEM_COUNT } from '@dandali/common/orders.js';
import { compileQuery } from '../../lib/compiledQueries.js';
import { countRows } from '../../lib/database.js';
import { BusinessRuleError } from '../../lib/errors.js';
import {
  fetchListing,
  LISTING_COLUMNS,
  selectVisibleListings,
} from '../listings/queries.js';
import { serializeListing } from '../listings/serializers.js';
import { joinAuthor, serializeAuthor } from '../users/authors.js';
import { lockUser } from '../users/queries.js';

function selectCartListings(db, userId) {
  return selectVisibleListings(db, userId)
    .join('cartItems', 'cartItems.listingId', 'listings.id')
    .where('cartItems.userId', userId);
}

async function findLastAddress(db, buyerId) {
  const order = await db('orders')
    .where({ buyerId })
    .whereNotNull('address')
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .first('address');
  return order?.address ?? null;
}

const fetchCartListingRows = compileQuery((db, { userId }) =>
  selectCartListings(db, userId).select('listings.id'),
);

export async function listCartListingIds(db, userId) {
  const rows = await fetchCartListingRows(db, { userId });
  return rows.map(row => row.id);
}

/** `unavailableCount` counts the items whose listings the member may no longer see. */
export async function getCart({ db }, { userId }) {
  const [rows, itemCount, lastAddress] = await Promise.all([
    selectCartListings(db, userId)
      .select(...LISTING_COLUMNS, 'cartItems.listingId', 'cartItems.qty')
      .modify(joinAuthor, 'listings.sellerId', 'seller')
      .orderBy('cartItems.createdAt', 'desc')
      .orderBy('listings.id'),
    countRows(db('cartItems').where({ userId })),
    findLastAddress(db, userId),
  ]);
  return {
    items: rows.map(row => ({
      ...serializeListing(row),
      seller: serializeAuthor(row.seller),
    })),
    unavailableCount: itemCount - rows.length,
    lastAddress,
  };
}

function assertCanAddToCart(listing, { userId, qty }) {
  if (!isShopKind(listing.kind)) {
    throw new BusinessRuleError(
      'LISTING_UNAVAILABLE',
      `Listing ${listing.id} of kind ${listing.kind} cannot be ordered`,
    );
  }
  if (listing.sellerId === userId) {
    throw new BusinessRuleError(
      'SELF_PURCHASE',
      `User ${userId} is the seller of listing ${listing.id}`,
    );
  }
  if (qty > listing.stock) {
    throw new BusinessRuleError(
      'INSUFFICIENT_STOCK',
      `qty ${qty} exceeds the stock of listing ${listing.id} (${listing.stock})`,
      { count: listing.stock },
    );
  }
}

export async function setCartItem(context, { userId, listingId, qty }) {
  await context.db.transaction(async trx => {
    await lockUser(trx, userId);
    const listing = await fetchListing(
      selectVisibleListings(trx, userId),
      listingId,
    );
    assertCanAddToCart(listing, { userId, qty });
    const otherItemCount = await countRows(
      trx('cartItems').where({ userId }).whereNot({ listingId }),
    );
    if (otherItemCount >= MAX_CART_ITEM_COUNT) {
      throw new BusinessRuleError(
        'CART_FULL',
        `The cart of user ${userId} has ${otherItemCount} items`,
        {
          max: MAX_CART_ITEM_COUNT,
        },
      );
    }
    await trx('cartItems')
      .insert({
        userId,
        listingId,
        qty,
        createdAt: context.clock.getCurrentTime(),
      })
      .onConflict(['userId', 'listingId'])
      .merge(['qty']);
  });
  return getCart(context, { userId });
}

export async function removeCartItem(context, { userId, listingId }) {
  await context.db('cartItems').where({ userId, listingId }).delete();
  return getCart(context, { userId });
}

export async function removeUnavailableCartItems(context, { userId }) {
  const { db } = context;
  await db('cartItems')
    .where({ userId })
    .whereNotIn(
      'listingId',
      selectCartListings(db, userId).select('listings.id'),
    )
    .delete();
  return getCart(context, { userId });
}
