import { z } from 'zod';
import { mediaUrlSchema } from './media.js';
import { currencySchema } from './money.js';
import {
  buildIssueOptions,
  countrySchema,
  createLineSchema,
  createTagListSchema,
  createTextSchema,
} from './schemas.js';

export const MINIMUM_AGE = 17;
export const EARLIEST_BIRTH_DATE = '1900-01-01';
export const HEADLINE_LENGTH = { max: 80 };
export const BIO_LENGTH = { max: 1000 };
export const MAX_SKILL_COUNT = 30;

/** Compares calendar dates as text, so the time zone of the process cannot shift `birthDate`. */
export function hasMinimumAge(birthDate, currentTime) {
  const qualifyingYear = Number(birthDate.slice(0, 4)) + MINIMUM_AGE;
  const currentYear = currentTime.getUTCFullYear();
  if (qualifyingYear !== currentYear) {
    return qualifyingYear < currentYear;
  }
  return birthDate.slice(5) <= currentTime.toISOString().slice(5, 10);
}

const nameSchema = createLineSchema({ min: 1, max: 80 });

export const profileSetupSchema = z.object({
  name: nameSchema,
  country: countrySchema,
  dob: z.iso
    .date()
    .refine(
      date => date >= EARLIEST_BIRTH_DATE,
      buildIssueOptions('INVALID_FORMAT'),
    ),
});

export const publicProfileSchema = z.object({
  avatarUrl: mediaUrlSchema.nullable(),
  name: nameSchema,
  headline: createLineSchema(HEADLINE_LENGTH),
  country: countrySchema,
  bio: createTextSchema(BIO_LENGTH),
  skills: createTagListSchema(MAX_SKILL_COUNT),
});

export const profileUpdateSchema = publicProfileSchema
  .extend({
    ...profileSetupSchema.shape,
    talentVisible: z.boolean(),
    currency: currencySchema,
  })
  .partial();
