import { BUSINESS_CATEGORIES } from '@dandali/common/businesses.js';
import { normalizeLine, sliceCharacters } from '@dandali/common/text.js';
import { z } from 'zod';
import { getImageUrl } from '../media/urls.js';
import { ratingSchema } from '../reviews/ratings.js';
import { moderationStatusSchema } from '../visibility/filter.js';

const EXCERPT_LENGTH = 140;

const businessBaseSchema = z.object({
  id: z.string(),
  name: z.string(),
  category: z.enum(BUSINESS_CATEGORIES).nullable(),
  country: z.string(),
  city: z.string(),
  logoUrl: z.string().nullable(),
  rating: ratingSchema,
});

export const businessSummarySchema = businessBaseSchema.extend({
  excerpt: z.string(),
});

export const businessDetailSchema = businessBaseSchema.extend({
  ownerId: z.string(),
  description: z.string(),
  openingHours: z.string(),
  published: z.boolean(),
  moderationStatus: moderationStatusSchema,
  createdAt: z.date(),
});

export function serializeBusiness(row) {
  return {
    logoUrl: getImageUrl(row.logoId),
    excerpt: sliceCharacters(normalizeLine(row.description), EXCERPT_LENGTH),
    ...row,
  };
}
