import { z } from 'zod';
import { MINUTE_MS } from '../../lib/time.js';
import { getImageUrl, getMediaUrl } from '../media/urls.js';
import { authorSchema, serializeAuthor } from '../users/authors.js';
import { moderationStatusSchema } from '../visibility/filter.js';

const baseSchema = z.object({
  id: z.string(),
  title: z.string(),
  coverUrl: z.string().nullable(),
  author: authorSchema,
  moderationStatus: moderationStatusSchema,
  createdAt: z.date(),
});

const articleSummarySchema = baseSchema.extend({
  kind: z.literal('article'),
  excerpt: z.string(),
  readingMinutes: z.int(),
});

const podcastSummarySchema = baseSchema.extend({
  kind: z.literal('podcast'),
  mediaUrl: z.string(),
  durationSeconds: z.int(),
  byteCount: z.int(),
});

const eventSummarySchema = baseSchema.extend({
  kind: z.literal('event'),
  startsAt: z.date(),
  endsAt: z.date(),
  location: z.string(),
  isOnline: z.boolean(),
  attendeeCount: z.int(),
  isGoing: z.boolean(),
});

export const contentSummarySchema = z.discriminatedUnion('kind', [
  articleSummarySchema,
  podcastSummarySchema,
  eventSummarySchema,
]);

export const contentDetailSchema = z.discriminatedUnion('kind', [
  articleSummarySchema.extend({ body: z.string() }),
  podcastSummarySchema.extend({ body: z.string() }),
  eventSummarySchema.extend({
    body: z.string(),
    durationMin: z.int(),
    onlineUrl: z.string().nullable(),
  }),
]);

function serializeEventFields(
  { author, startsAt, endsAt, onlineUrl, isGoing },
  viewerId,
) {
  const canSeeLink = isGoing || author.id === viewerId;
  return {
    durationMin: (endsAt - startsAt) / MINUTE_MS,
    isOnline: onlineUrl !== '',
    onlineUrl: canSeeLink ? onlineUrl : null,
  };
}

export function serializeContent(row, viewerId) {
  return {
    ...row,
    author: serializeAuthor(row.author),
    coverUrl: getImageUrl(row.coverId),
    mediaUrl: getMediaUrl('audio', row.audioId),
    ...(row.kind === 'event' && serializeEventFields(row, viewerId)),
  };
}
