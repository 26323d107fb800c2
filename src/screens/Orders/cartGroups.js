import {
  FULFILMENT_METHODS,
  hasFulfilmentMethod,
} from '@dandali/common/orders.js';

/** Splits cart `items` into `{ id, seller, currency, items }` groups, each of which becomes one order. */
export function groupCartItems(items) {
  const groups = new Map();
  for (const item of items) {
    const { seller, currency } = item;
    const id = `${seller.id}:${currency}`;
    if (!groups.has(id)) {
      groups.set(id, { id, seller, currency, items: [] });
    }
    groups.get(id).items.push(item);
  }
  return Array.from(groups.values());
}

export function hasInsufficientStock(item) {
  return item.qty > item.stock;
}

/** Returns `{ fulfilment, items }` for each method that some of `items` offer, the most widely offered first. */
export function listFulfilmentOptions(items) {
  return FULFILMENT_METHODS.map(fulfilment => ({
    fulfilment,
    items: items.filter(item => hasFulfilmentMethod(item, fulfilment)),
  }))
    .filter(option => option.items.length > 0)
    .sort((first, second) => second.items.length - first.items.length);
}
