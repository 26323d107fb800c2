import { z } from 'zod';
import { COUNTRY_CODES } from './countries.js';
import { countCharacters, normalizeLine, normalizeText } from './text.js';

export const MAX_TAG_LENGTH = 40;
export const MAX_SEARCH_LENGTH = 200;

/** Builds `refine` options. The app translates `code` under `fieldErrors`, with `values` interpolated. */
export function buildIssueOptions(code, values = {}) {
  return { params: { code, ...values } };
}

function addLengthChecks(schema, { min = 0, max }) {
  return schema
    .refine(text => min === 0 || text !== '', buildIssueOptions('REQUIRED'))
    .refine(
      text => text === '' || countCharacters(text) >= min,
      buildIssueOptions('TEXT_TOO_SHORT', { min }),
    )
    .refine(
      text => countCharacters(text) <= max,
      buildIssueOptions('TEXT_TOO_LONG', { max }),
    );
}

/** Multi-line text of `length.min` (default 0) to `length.max` characters. */
export function createTextSchema(length) {
  return addLengthChecks(z.string().overwrite(normalizeText), length);
}

/** Single-line text of `length.min` (default 0) to `length.max` characters. */
export function createLineSchema(length) {
  return addLengthChecks(z.string().overwrite(normalizeLine), length);
}

/** Keeps the first of each group of tags that differ only in letter case. */
export function deduplicateTags(tags) {
  const lowerCaseTags = tags.map(tag => tag.toLowerCase());
  return tags.filter(
    (tag, index) => lowerCaseTags.indexOf(tag.toLowerCase()) === index,
  );
}

export function createTagListSchema(maxCount) {
  return z
    .array(createLineSchema({ min: 1, max: MAX_TAG_LENGTH }))
    .max(maxCount, { abort: true })
    .overwrite(deduplicateTags);
}

export const idSchema = z.uuid().toLowerCase();
export const countrySchema = z
  .string()
  .trim()
  .toUpperCase()
  .pipe(z.enum(COUNTRY_CODES));
export const searchSchema = createLineSchema({ max: MAX_SEARCH_LENGTH });
export const idempotencyKeySchema = z.string().regex(/^[\w-]{1,64}$/);
