import { z } from 'zod';
import { mediaUrlSchema } from './media.js';
import { buildIssueOptions, createTextSchema } from './schemas.js';

export const POST_TYPES = ['post', 'question', 'work'];
export const POST_BODY_LENGTH = { max: 2000 };
export const COMMENT_BODY_LENGTH = { min: 1, max: 500 };
export const MAX_POST_IMAGE_COUNT = 4;

export function hasPostContent({ body, images }) {
  return body.trim() !== '' || images.length > 0;
}

/** `imageSchema` is a URL in the API, and a photo on the phone in the composer. */
export function createPostSchema(imageSchema) {
  return z
    .object({
      type: z.enum(POST_TYPES),
      body: createTextSchema(POST_BODY_LENGTH).default(''),
      images: z.array(imageSchema).max(MAX_POST_IMAGE_COUNT).default([]),
    })
    .refine(hasPostContent, {
      ...buildIssueOptions('REQUIRED'),
      path: ['body'],
    });
}

export const postSchema = createPostSchema(mediaUrlSchema);

// Declared without defaults: zod applies a default to an omitted key, which would erase the stored value.
export const postUpdateSchema = z
  .object({
    type: postSchema.shape.type,
    body: postSchema.shape.body.unwrap(),
    images: postSchema.shape.images.unwrap(),
  })
  .partial();

export const commentSchema = z.object({
  body: createTextSchema(COMMENT_BODY_LENGTH),
});
