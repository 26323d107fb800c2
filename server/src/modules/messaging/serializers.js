import { z } from 'zod';
import { authorSchema, serializeAuthor } from '../users/authors.js';

const postPreviewSchema = z.object({
  id: z.string(),
  excerpt: z.string(),
  imageUrl: z.string().nullable(),
  likeCount: z.int(),
  commentCount: z.int(),
});

export const messageSchema = z.object({
  id: z.string(),
  threadId: z.string(),
  sequence: z.int(),
  createdAt: z.date(),
  isPlaceholder: z.boolean(),
  // A placeholder has none of the fields below.
  author: authorSchema.omit({ headline: true, country: true }).optional(),
  body: z.string().optional(),
  post: postPreviewSchema.optional(),
  isHidden: z.boolean().optional(),
  idempotencyKey: z.string().nullish(),
});

export const messagePageSchema = z.object({
  items: z.array(messageSchema),
  thread: z.object({
    kind: z.string(),
    lastSequence: z.int(),
    lastReadSequence: z.int(),
    isMuted: z.boolean(),
    canSend: z.boolean(),
    otherMember: authorSchema.nullable(),
  }),
});

/** The query string of a route that can add the latest `messagePage` of its thread to the reply. */
export const threadSubjectQuerySchema = z.object({
  includeMessages: z.stringbool().optional(),
});

/** The response fields that `serializeThreadSummary` fills. */
export const threadSummaryShape = {
  unreadCount: z.int(),
  isMuted: z.boolean(),
  lastMessage: z
    .object({
      author: authorSchema.pick({ id: true, name: true }),
      excerpt: z.string(),
      createdAt: z.date(),
    })
    .nullable(),
};

/** `post` is the preview of the room post that the message references, if any. */
export function serializeMessage(row, post) {
  const { id, name, avatarUrl, isDeleted } = serializeAuthor(row.author);
  return {
    id: row.id,
    threadId: row.threadId,
    sequence: row.sequence,
    createdAt: row.createdAt,
    isPlaceholder: false,
    author: { id, name, avatarUrl, isDeleted },
    body: row.body,
    post,
    isHidden: row.moderationStatus === 'hidden',
    idempotencyKey: row.idempotencyKey,
  };
}

/** Replaces a message that the viewer may not see, so that their sequence numbers have no gap. */
export function serializePlaceholder({ id, threadId, sequence, createdAt }) {
  return { id, threadId, sequence, createdAt, isPlaceholder: true };
}

/** `row` comes from a query with `joinThreadSummary`. */
export function serializeThreadSummary(row) {
  return {
    unreadCount: row.unreadCount ?? 0,
    isMuted: row.isMuted ?? false,
    lastMessage: row.lastMessageAuthor && {
      author: serializeAuthor(row.lastMessageAuthor),
      excerpt: row.lastMessageExcerpt,
      createdAt: row.lastMessageCreatedAt,
    },
  };
}
