import { z } from 'zod';
import { mediaUrlSchema } from './media.js';
import {
  buildIssueOptions,
  countrySchema,
  createLineSchema,
  createTextSchema,
} from './schemas.js';

export const BUSINESS_CATEGORIES = [
  'design',
  'technology',
  'fashion',
  'crafts',
  'food',
  'agriculture',
  'property',
  'logistics',
  'professional',
  'education',
  'health',
  'other',
];
export const BUSINESS_LISTING_KINDS = ['service', 'property', 'product'];
export const BUSINESS_DESCRIPTION_LENGTH = { max: 2000 };

/** A draft needs only a name and a country. Publishing also requires a category and a description. */
export const businessSchema = z
  .object({
    logoUrl: mediaUrlSchema.nullable().default(null),
    name: createLineSchema({ min: 1, max: 80 }),
    category: z.enum(BUSINESS_CATEGORIES).nullable().default(null),
    description: createTextSchema(BUSINESS_DESCRIPTION_LENGTH).default(''),
    country: countrySchema,
    city: createLineSchema({ max: 80 }).default(''),
    openingHours: createLineSchema({ max: 80 }).default(''),
    published: z.boolean(),
  })
  .refine(({ published, category }) => !published || category !== null, {
    path: ['category'],
    ...buildIssueOptions('REQUIRED'),
  })
  .refine(({ published, description }) => !published || description !== '', {
    path: ['description'],
    ...buildIssueOptions('REQUIRED'),
  });
