import { BACKING_STATUSES, PITCH_STATUSES } from '@dandali/common/pitches.js';
import { z } from 'zod';
import { getImageUrl } from '../media/urls.js';
import { moneySchema, purchaseSchema } from '../payments/summaries.js';
import { authorSchema } from '../users/authors.js';
import { moderationStatusSchema } from '../visibility/filter.js';

export const pitchSummarySchema = z.object({
  id: z.string(),
  title: z.string(),
  coverUrl: z.string().nullable(),
  currency: z.string(),
  goalMinor: z.int(),
  raisedMinor: z.int(),
  refundedMinor: z.int(),
  backerCount: z.int(),
  deadline: z.string(),
  status: z.enum(PITCH_STATUSES),
});

export const pitchUpdateResponseSchema = z.object({
  id: z.string(),
  body: z.string(),
  author: authorSchema,
  moderationStatus: moderationStatusSchema,
  createdAt: z.date(),
});

export const pitchDetailSchema = pitchSummarySchema.extend({
  summary: z.string(),
  founder: authorSchema,
  moderationStatus: moderationStatusSchema,
  viewerBackedMinor: z.int(),
  updates: z.array(pitchUpdateResponseSchema),
  hasMoreUpdates: z.boolean(),
});

const backingBaseSchema = z.object({
  id: z.string(),
  amountMinor: z.int(),
  currency: z.string(),
  status: z.enum(BACKING_STATUSES),
  createdAt: z.date(),
});

export const receivedBackingSchema = backingBaseSchema.extend({
  backer: authorSchema,
});

export const ownBackingSchema = backingBaseSchema.extend({
  charge: moneySchema,
  // Null once the backer can no longer see the pitch.
  pitch: pitchSummarySchema.nullable(),
});

export const backingDetailSchema = ownBackingSchema.extend({
  paymentRef: z.string().nullable(),
  purchase: purchaseSchema,
});

export function serializePitch(row) {
  return {
    ...row,
    coverUrl: getImageUrl(row.coverId),
  };
}
