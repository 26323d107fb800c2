import { SHOP_KINDS } from '@dandali/common/listings.js';
import { FULFILMENT_METHODS, ORDER_STATUSES } from '@dandali/common/orders.js';
import { z } from 'zod';
import { listingOfferSchema } from '../listings/serializers.js';
import { getImageUrl } from '../media/urls.js';
import { purchaseSchema } from '../payments/summaries.js';
import { purchaseReviewShape } from '../reviews/serializers.js';
import { authorSchema, serializeAuthor } from '../users/authors.js';

const addressResponseSchema = z.object({
  name: z.string(),
  phone: z.string(),
  country: z.string(),
  city: z.string(),
  directions: z.string(),
  postcode: z.string(),
});

export const cartSchema = z.object({
  items: z.array(
    listingOfferSchema.extend({ listingId: z.string(), qty: z.int() }),
  ),
  unavailableCount: z.int(),
  lastAddress: addressResponseSchema.nullable(),
});

const orderItemSchema = z.object({
  listingId: z.string(),
  kind: z.enum(SHOP_KINDS),
  title: z.string(),
  imageUrl: z.string().nullable(),
  priceMinor: z.int(),
  qty: z.int(),
  country: z.string(),
  city: z.string(),
});

// A list row holds the whole order except its payment details, so that the app can open it offline.
export const orderSummarySchema = z.object({
  id: z.string(),
  number: z.int(),
  buyerId: z.string(),
  sellerId: z.string(),
  role: z.enum(['buyer', 'seller']),
  counterparty: authorSchema,
  items: z.array(orderItemSchema),
  deliveryFeeMinor: z.int(),
  totalMinor: z.int(),
  currency: z.string(),
  coinsUsed: z.int(),
  fulfilment: z.enum(FULFILMENT_METHODS),
  address: addressResponseSchema.nullable(),
  trackingNote: z.string(),
  status: z.enum(ORDER_STATUSES),
  statusDates: z.record(z.string(), z.string()),
  isDisputed: z.boolean(),
  cancellationReason: z.string().nullable(),
  dueAt: z.date().nullable(),
  createdAt: z.date(),
});

export const orderDetailSchema = orderSummarySchema.extend({
  paymentRef: z.string().nullable(),
  purchase: purchaseSchema,
  ...purchaseReviewShape,
});

export function serializeOrder(row, role) {
  const order = {
    ...row,
    role,
    trackingNote: row.moderationStatus === 'removed' ? '' : row.trackingNote,
    items: row.items.map(item => ({
      ...item,
      imageUrl: getImageUrl(item.imageId),
    })),
  };
  if (role === 'buyer') {
    return { ...order, counterparty: serializeAuthor(row.seller) };
  }
  // How the buyer paid is private, and so is their address once there is nothing to deliver.
  const canReadAddress = row.status !== 'refunded' && !row.buyer.isDeleted;
  return {
    ...order,
    counterparty: serializeAuthor(row.buyer),
    coinsUsed: 0,
    address: canReadAddress ? row.address : null,
  };
}
