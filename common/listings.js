import { z } from 'zod';
import { mediaUrlSchema } from './media.js';
import { amountMinorSchema, currencySchema } from './money.js';
import {
  buildIssueOptions,
  countrySchema,
  createLineSchema,
  createTextSchema,
} from './schemas.js';

/** The kinds that are bought through the cart. Customers enquire about the others. */
export const SHOP_KINDS = ['product', 'declutter'];
export const LISTING_KINDS = [...SHOP_KINDS, 'service', 'property'];
export const LISTING_STATUSES = ['active', 'sold', 'hidden'];
export const LISTING_SORTS = ['newest', 'price_asc', 'price_desc'];
export const LISTING_CATEGORIES = [
  'crafts',
  'fashion',
  'food',
  'home',
  'music',
  'beauty',
  'electronics',
  'books',
  'other',
];
export const PRICE_UNITS = ['fixed', 'from', 'hour', 'day', 'month', 'year'];
export const PRICE_UNITS_BY_KIND = {
  product: ['fixed'],
  declutter: ['fixed'],
  service: ['fixed', 'from', 'hour', 'day'],
  property: ['fixed', 'day', 'month', 'year'],
};
export const LISTING_TITLE_LENGTH = { min: 1, max: 100 };
export const LISTING_DESCRIPTION_LENGTH = { min: 1, max: 4000 };
export const MAX_LISTING_IMAGE_COUNT = 6;

const MAX_PRODUCT_STOCK = 100000;

export function isShopKind(kind) {
  return SHOP_KINDS.includes(kind);
}

export function getMaxStock(kind) {
  return kind === 'product' ? MAX_PRODUCT_STOCK : 1;
}

const listingShape = {
  images: z.array(mediaUrlSchema).max(MAX_LISTING_IMAGE_COUNT),
  title: createLineSchema(LISTING_TITLE_LENGTH),
  description: createTextSchema(LISTING_DESCRIPTION_LENGTH),
  category: z.enum(LISTING_CATEGORIES),
  currency: currencySchema,
  // Zero means free for a Declutter item, and "price on request" for a service or property.
  priceMinor: amountMinorSchema,
  priceUnit: z.enum(PRICE_UNITS),
  stock: z.int().min(0).max(MAX_PRODUCT_STOCK),
  country: countrySchema,
  city: createLineSchema({ max: 80 }),
  offersDelivery: z.boolean(),
  deliveryFeeMinor: amountMinorSchema,
  offersPickup: z.boolean(),
};

/** An omitted `country` is the seller's. */
export const listingSchema = z
  .object({
    ...listingShape,
    kind: z.enum(LISTING_KINDS),
    images: listingShape.images.default([]),
    category: listingShape.category.default('other'),
    priceUnit: listingShape.priceUnit.default('fixed'),
    stock: listingShape.stock.default(1),
    country: listingShape.country.optional(),
    city: listingShape.city.default(''),
    offersDelivery: listingShape.offersDelivery.default(true),
    deliveryFeeMinor: listingShape.deliveryFeeMinor.default(0),
    offersPickup: listingShape.offersPickup.default(false),
  })
  .refine(({ kind, priceMinor }) => kind !== 'product' || priceMinor > 0, {
    path: ['priceMinor'],
    ...buildIssueOptions('PRODUCT_PRICE_ZERO'),
  })
  .refine(
    ({ kind, priceUnit }) => PRICE_UNITS_BY_KIND[kind].includes(priceUnit),
    {
      path: ['priceUnit'],
      ...buildIssueOptions('REQUIRED'),
    },
  )
  .refine(({ kind, stock }) => kind === 'product' || stock <= 1, {
    path: ['stock'],
    ...buildIssueOptions('VALUE_TOO_LARGE', { max: 1 }),
  })
  .refine(
    listing =>
      !isShopKind(listing.kind) ||
      listing.offersDelivery ||
      listing.offersPickup,
    { path: ['offersPickup'], ...buildIssueOptions('FULFILMENT_REQUIRED') },
  );

/** The kind is immutable, and the status `sold` follows from a stock of zero. */
export const listingUpdateSchema = z
  .object({ ...listingShape, status: z.enum(['active', 'hidden']) })
  .partial();
