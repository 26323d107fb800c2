import { SHOP_KINDS } from '@dandali/common/listings.js';
import { MAX_AMOUNT_MINOR } from '@dandali/common/money.js';
import {
  calculateMaxOrderCoins,
  calculateOrderTotals,
  hasFulfilmentMethod,
} from '@dandali/common/orders.js';
import { BusinessRuleError, ConflictError } from '../../lib/errors.js';
import { assertSameRequest } from '../../lib/idempotency.js';
import { addMilliseconds } from '../../lib/time.js';
import { LISTING_COLUMNS, selectVisibleListings } from '../listings/queries.js';
import { createPurchase } from '../payments/purchases.js';
import { findPurchase } from '../payments/queries.js';
import { getExchangeRates } from '../payments/rates.js';
import { lockUser } from '../users/queries.js';
import { ORDER_TIMEOUTS_MS } from './lifecycle.js';
import { getOrder } from './service.js';

/** Returns the listing of each requested item with its `qty`. Stock is not checked until the payment succeeds. */
async function fetchOrderItems(trx, { userId, items }) {
  const listings = await selectVisibleListings(trx, userId)
    .select(LISTING_COLUMNS)
    .whereIn('listings.kind', SHOP_KINDS)
    .whereIn(
      'listings.id',
      items.map(item => item.listingId),
    );
  return items.map(({ listingId, qty }) => {
    const listing = listings.find(({ id }) => id === listingId);
    if (!listing) {
      throw new BusinessRuleError(
        'LISTING_UNAVAILABLE',
        `Listing ${listingId} cannot be ordered by user ${userId}`,
      );
    }
    return { ...listing, qty };
  });
}

function assertItemsFormOneOrder(items, fulfilment) {
  const [{ sellerId, currency }] = items;
  for (const item of items) {
    if (item.sellerId !== sellerId || item.currency !== currency) {
      throw new BusinessRuleError(
        'ORDER_ITEMS_MIXED',
        `Listing ${item.id} does not have sellerId ${sellerId} and currency ${currency}`,
      );
    }
    if (!hasFulfilmentMethod(item, fulfilment)) {
      throw new BusinessRuleError(
        'FULFILMENT_UNAVAILABLE',
        `Listing ${item.id} does not offer ${fulfilment}`,
      );
    }
  }
}

function assertValidTotal({ amountMinor, currency }, expectedTotal) {
  if (amountMinor > MAX_AMOUNT_MINOR) {
    throw new BusinessRuleError(
      'AMOUNT_TOO_LARGE',
      `Total of ${amountMinor} ${currency} exceeds ${MAX_AMOUNT_MINOR}`,
    );
  }
  if (
    expectedTotal &&
    (expectedTotal.amountMinor !== amountMinor ||
      expectedTotal.currency !== currency)
  ) {
    throw new ConflictError(
      'ORDER_TOTAL_CHANGED',
      `expectedTotal differs from the total of ${amountMinor} ${currency}`,
    );
  }
}

function assertCoinLimit({ coins, price, rates }) {
  const max = calculateMaxOrderCoins(price, rates);
  if (coins > max) {
    throw new BusinessRuleError(
      'COINS_OVER_LIMIT',
      `coins (${coins}) exceeds half of the order (${max} coins)`,
      {
        max,
        fields: [{ path: 'coins', code: 'VALUE_TOO_LARGE', max }],
      },
    );
  }
}

function buildItemSnapshot({
  id,
  kind,
  title,
  imageIds,
  priceMinor,
  qty,
  country,
  city,
}) {
  return {
    listingId: id,
    kind,
    title,
    imageId: imageIds[0],
    priceMinor,
    qty,
    country,
    city,
  };
}

async function insertOrder(context, trx, request) {
  const { userId, fulfilment, address, expectedTotal, idempotencyKey } =
    request;
  const coins = request.coins ?? 0;
  const items = await fetchOrderItems(trx, request);
  assertItemsFormOneOrder(items, fulfilment);
  const [{ sellerId, currency }] = items;
  const { deliveryFeeMinor, totalMinor } = calculateOrderTotals(
    items,
    fulfilment,
  );
  const price = { amountMinor: totalMinor, currency };
  assertValidTotal(price, expectedTotal);
  assertCoinLimit({
    coins,
    price,
    rates: await getExchangeRates(context, trx),
  });

  const createdAt = context.clock.getCurrentTime();
  const [order] = await trx('orders')
    .insert({
      buyerId: userId,
      sellerId,
      // pg would encode an array as a PostgreSQL array instead of JSON.
      items: JSON.stringify(items.map(buildItemSnapshot)),
      listingIds: items.map(item => item.id),
      deliveryFeeMinor,
      totalMinor,
      currency,
      fulfilment,
      address,
      statusDates: { pending_payment: createdAt },
      dueAt: addMilliseconds(createdAt, ORDER_TIMEOUTS_MS.pending_payment),
      idempotencyKey,
      createdAt,
    })
    .returning('*');
  await trx('cartItems')
    .where({ userId })
    .whereIn('listingId', order.listingIds)
    .delete();
  await createPurchase(context, trx, {
    id: order.id,
    type: 'order',
    buyerId: userId,
    payeeId: sellerId,
    title: items.map(item => item.title).join(', '),
    price,
    coins,
    expiresAt: order.dueAt,
  });
  return order;
}

function listQuantities(items) {
  return items.map(({ listingId, qty }) => ({ listingId, qty }));
}

async function assertSameOrder(
  trx,
  order,
  { items, fulfilment, address, coins },
) {
  const { coinsUsed } = await findPurchase(trx, order.id);
  assertSameRequest(
    { ...order, items: listQuantities(order.items), coins: coinsUsed },
    {
      items: listQuantities(items),
      fulfilment,
      address: address ?? null,
      coins: coins ?? 0,
    },
  );
}

export async function createOrder(context, request) {
  const { userId, idempotencyKey } = request;
  const order = await context.db.transaction(async trx => {
    // The lock makes a concurrent repeat wait, and then find the order, whatever has changed in its listings.
    await lockUser(trx, userId);
    const existingOrder =
      idempotencyKey &&
      (await trx('orders').where({ buyerId: userId, idempotencyKey }).first());
    if (!existingOrder) {
      return insertOrder(context, trx, request);
    }
    await assertSameOrder(trx, existingOrder, request);
    return existingOrder;
  });
  return getOrder(context, { userId, orderId: order.id });
}
