import {
  LISTING_CATEGORIES,
  LISTING_KINDS,
  LISTING_STATUSES,
  PRICE_UNITS,
} from '@dandali/common/listings.js';
import { z } from 'zod';
import { businessSummarySchema } from '../businesses/serializers.js';
import { getImageUrl } from '../media/urls.js';
import { ratingSchema } from '../reviews/ratings.js';
import { reviewResponseSchema } from '../reviews/serializers.js';
import { authorSchema } from '../users/authors.js';
import { moderationStatusSchema } from '../visibility/filter.js';

const listingBaseSchema = z.object({
  id: z.string(),
  kind: z.enum(LISTING_KINDS),
  title: z.string(),
  imageUrl: z.string().nullable(),
  priceMinor: z.int(),
  priceUnit: z.enum(PRICE_UNITS),
  currency: z.string(),
  stock: z.int(),
  status: z.enum(LISTING_STATUSES),
  country: z.string(),
  city: z.string(),
});

export const listingSummarySchema = listingBaseSchema.extend({
  rating: ratingSchema,
});

export const ownListingSchema = listingBaseSchema.extend({
  moderationStatus: moderationStatusSchema,
});

/** What a buyer needs to place an order. */
export const listingOfferSchema = listingBaseSchema.extend({
  seller: authorSchema,
  offersDelivery: z.boolean(),
  deliveryFeeMinor: z.int(),
  offersPickup: z.boolean(),
});

export const listingDetailSchema = listingOfferSchema.extend({
  sellerId: z.string(),
  businessId: z.string().nullable(),
  business: businessSummarySchema.nullable(),
  description: z.string(),
  category: z.enum(LISTING_CATEGORIES),
  images: z.array(z.string()),
  moderationStatus: moderationStatusSchema,
  createdAt: z.date(),
  rating: ratingSchema,
  latestReviews: z.array(reviewResponseSchema),
  relatedListings: z.array(listingSummarySchema),
});

export function serializeListing(row) {
  return {
    imageUrl: getImageUrl(row.imageIds[0]),
    images: row.imageIds.map(getImageUrl),
    ...row,
  };
}
