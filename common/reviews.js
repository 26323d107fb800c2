import { z } from 'zod';
import { buildIssueOptions, createTextSchema } from './schemas.js';

export const STAR_VALUES = [1, 2, 3, 4, 5];
export const REVIEW_LENGTH = { max: 1000 };
export const REPLY_LENGTH = { min: 1, max: 1000 };

/** What a rating can be about. A member's rating covers both their sales and their sessions. */
export const REVIEW_SUBJECT_TYPES = ['listing', 'business', 'mentor', 'member'];

/** The fields of a track record that its member can show or hide. `talentVisible` governs badges. */
export const TRACK_RECORD_PARTS = [
  'rating',
  'orderCount',
  'sessionCount',
  'hireCount',
  'fundedPitchCount',
];

export const reviewSchema = z.object({
  stars: z
    .number()
    .refine(
      stars => STAR_VALUES.includes(stars),
      buildIssueOptions('STARS_REQUIRED'),
    ),
  body: createTextSchema(REVIEW_LENGTH).default(''),
});

export const replySchema = z.object({ body: createTextSchema(REPLY_LENGTH) });
