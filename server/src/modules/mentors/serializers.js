import { z } from 'zod';
import { ratingSchema } from '../reviews/ratings.js';
import { reviewResponseSchema } from '../reviews/serializers.js';
import { authorSchema } from '../users/authors.js';
import { moderationStatusSchema } from '../visibility/filter.js';

const mentorBaseSchema = z.object({
  id: z.string(),
  topics: z.array(z.string()),
  priceCoins: z.int(),
  priceMinor: z.int(),
  currency: z.string(),
  beginnerFriendly: z.boolean(),
});

export const mentorSummarySchema = mentorBaseSchema.extend({
  member: authorSchema,
  sessionCount: z.int(),
  rating: ratingSchema,
  nextSlotAt: z.date().nullable(),
});

export const mentorDetailSchema = mentorSummarySchema.extend({
  userId: z.string(),
  about: z.string(),
  durationsMin: z.array(z.int()),
  latestReviews: z.array(reviewResponseSchema),
  moderationStatus: moderationStatusSchema,
  freeSlots: z.array(
    z.object({
      startAt: z.date(),
      durationMin: z.int(),
      mentorTime: z.string(),
    }),
  ),
});

export const ownMentorProfileSchema = mentorBaseSchema.extend({
  about: z.string(),
  timeZone: z.string().nullable(),
  slots: z.array(
    z.object({
      weekday: z.int(),
      startTime: z.string(),
      endTime: z.string(),
      durationMin: z.int(),
    }),
  ),
  datesOff: z.array(z.string()),
  isPaused: z.boolean(),
  moderationStatus: moderationStatusSchema,
});
