import { POST_TYPES } from '@dandali/common/posts.js';
import { z } from 'zod';
import { getImageUrl } from '../media/urls.js';
import { authorSchema, serializeAuthor } from '../users/authors.js';
import { moderationStatusSchema } from '../visibility/filter.js';

const authoredTextSchema = z.object({
  id: z.string(),
  authorId: z.string(),
  author: authorSchema,
  body: z.string(),
  isEdited: z.boolean(),
  moderationStatus: moderationStatusSchema,
  createdAt: z.date(),
});

export const commentResponseSchema = authoredTextSchema.extend({
  postId: z.string(),
});

export const postResponseSchema = authoredTextSchema.extend({
  roomId: z.string().nullable(),
  type: z.enum(POST_TYPES),
  images: z.array(z.string()),
  imageAspectRatio: z.number().nullable(),
  likeCount: z.int(),
  commentCount: z.int(),
  isLiked: z.boolean(),
  idempotencyKey: z.string().nullish(),
});

export function serializeComment(row) {
  return {
    ...row,
    author: serializeAuthor(row.author),
    isEdited: row.editedAt !== null,
  };
}

/** Only the author receives `idempotencyKey`, by which their app recognizes a queued post whose reply was lost. */
export function serializePost(row, viewerId) {
  // Spreading `row` instead makes serializing and validating a feed page five times slower.
  return {
    id: row.id,
    authorId: row.authorId,
    author: serializeAuthor(row.author),
    roomId: row.roomId,
    type: row.type,
    body: row.body,
    images: row.imageIds.map(getImageUrl),
    imageAspectRatio: row.imageAspectRatio,
    likeCount: row.likeCount,
    commentCount: row.visibleCommentCount,
    isLiked: row.isLiked,
    isEdited: row.editedAt !== null,
    moderationStatus: row.moderationStatus,
    createdAt: row.createdAt,
    idempotencyKey: row.authorId === viewerId ? row.idempotencyKey : undefined,
  };
}
