import { z } from 'zod';
import { authorSchema, serializeAuthor } from '../users/authors.js';
import { moderationStatusSchema } from '../visibility/filter.js';

const authoredTextSchema = z.object({
  id: z.string(),
  author: authorSchema,
  body: z.string(),
  moderationStatus: moderationStatusSchema,
  createdAt: z.date(),
  editedAt: z.date().nullable(),
});

export const reviewResponseSchema = authoredTextSchema.extend({
  recipientId: z.string(),
  purchaseType: z.enum(['order', 'booking']),
  listingTitle: z.string().nullable(),
  stars: z.int(),
  isFree: z.boolean(),
  reply: authoredTextSchema.nullable(),
});

/** The fields that `getPurchaseReviewState` adds to an order or a booking. */
export const purchaseReviewShape = {
  review: reviewResponseSchema.nullable(),
  canReview: z.boolean(),
};

function serializeReply(row) {
  return {
    id: row.replyId,
    author: serializeAuthor(row.replyAuthor),
    body: row.replyBody,
    moderationStatus: row.replyModerationStatus,
    createdAt: row.replyCreatedAt,
    editedAt: row.replyEditedAt,
  };
}

export function serializeReview(row) {
  return {
    ...row,
    author: serializeAuthor(row.author),
    purchaseType: row.mentorId ? 'booking' : 'order',
    reply: row.replyId ? serializeReply(row) : null,
  };
}
