import { z } from 'zod';
import { convertMoneyToCoins } from './exchange.js';
import { amountMinorSchema } from './money.js';
import { normalizePhoneNumber } from './phone.js';
import {
  buildIssueOptions,
  countrySchema,
  createLineSchema,
  createTextSchema,
  idempotencyKeySchema,
  idSchema,
} from './schemas.js';

export const ORDER_TRANSITIONS = {
  pending_payment: ['paid', 'cancelled'],
  paid: ['shipped', 'refunded'],
  shipped: ['delivered', 'refunded'],
  // Only when staff remove a listing while its payout is on hold.
  delivered: ['refunded'],
  cancelled: [],
  refunded: [],
};
export const ORDER_STATUSES = Object.keys(ORDER_TRANSITIONS);
export const CANCELLABLE_ORDER_STATUSES = ['pending_payment', 'paid'];
export const ORDER_GROUPS = {
  all: ORDER_STATUSES,
  active: ['pending_payment', 'paid', 'shipped'],
  paid: ['paid'],
  shipped: ['shipped'],
  closed: ['delivered', 'cancelled', 'refunded'],
};

export const FULFILMENT_METHODS = ['delivery', 'pickup'];
export const MAX_CART_ITEM_COUNT = 50;
export const MAX_QUANTITY = 99;
export const DIRECTIONS_LENGTH = { min: 1, max: 300 };
export const TRACKING_NOTE_LENGTH = { max: 300 };

export function hasFulfilmentMethod(listing, fulfilment) {
  return fulfilment === 'delivery'
    ? listing.offersDelivery
    : listing.offersPickup;
}

/** `items` are listings with a `qty`. An order has one delivery fee, the highest among its items. */
export function calculateOrderTotals(items, fulfilment) {
  const subtotalMinor = items.reduce(
    (sum, item) => sum + item.priceMinor * item.qty,
    0,
  );
  const deliveryFeeMinor =
    fulfilment === 'delivery'
      ? Math.max(0, ...items.map(item => item.deliveryFeeMinor))
      : 0;
  return {
    subtotalMinor,
    deliveryFeeMinor,
    totalMinor: subtotalMinor + deliveryFeeMinor,
  };
}

/** Coins cover at most half of an order. */
export function calculateMaxOrderCoins(price, rates) {
  return rates[price.currency]
    ? Math.floor(convertMoneyToCoins(price, rates) / 2)
    : 0;
}

export const quantitySchema = z.int().min(1).max(MAX_QUANTITY);

const addressSchema = z
  .object({
    name: createLineSchema({ min: 1, max: 80 }),
    phone: createLineSchema({ min: 1, max: 40 }),
    country: countrySchema,
    city: createLineSchema({ min: 1, max: 80 }),
    directions: createTextSchema(DIRECTIONS_LENGTH),
    postcode: createLineSchema({ max: 20 }).default(''),
  })
  .refine(
    ({ phone, country }) =>
      phone === '' || normalizePhoneNumber(phone, country),
    {
      path: ['phone'],
      ...buildIssueOptions('ADDRESS_PHONE_INVALID'),
    },
  )
  .overwrite(address => ({
    ...address,
    phone: normalizePhoneNumber(address.phone, address.country),
  }));

/** The buyer's choices. `address` is required for delivery and ignored for pickup. */
function createCheckoutSchema(shape) {
  const coins = z.int().min(0).nullish();
  return z.discriminatedUnion('fulfilment', [
    z.object({
      ...shape,
      coins,
      fulfilment: z.literal('delivery'),
      address: addressSchema,
    }),
    z.object({ ...shape, coins, fulfilment: z.literal('pickup') }),
  ]);
}

export const checkoutSchema = createCheckoutSchema({});

export const orderSchema = createCheckoutSchema({
  items: z
    .array(z.object({ listingId: idSchema, qty: quantitySchema }))
    .min(1)
    .max(MAX_CART_ITEM_COUNT)
    .refine(
      items => new Set(items.map(item => item.listingId)).size === items.length,
      buildIssueOptions('INVALID_FORMAT'),
    ),
  // The total that the buyer saw. The server prices the order, and rejects it if the two differ.
  expectedTotal: z
    .object({ amountMinor: amountMinorSchema, currency: z.string() })
    .optional(),
  idempotencyKey: idempotencyKeySchema.optional(),
});

export const shipmentSchema = z.object({
  trackingNote: createTextSchema(TRACKING_NOTE_LENGTH).default(''),
});
