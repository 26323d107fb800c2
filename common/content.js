import { z } from 'zod';
import { mediaUrlSchema } from './media.js';
import {
  buildIssueOptions,
  createLineSchema,
  createTextSchema,
} from './schemas.js';

export const CONTENT_KINDS = ['article', 'podcast', 'event'];
export const CONTENT_TITLE_LENGTH = { min: 1, max: 120 };
export const CONTENT_DESCRIPTION_LENGTH = { max: 5000 };
export const MAX_EVENT_DURATION_MIN = 3 * 24 * 60;

const EVENT_REMINDER_LEAD_TIME_MS = 60 * 60 * 1000;
// About 8,000 words with their markup.
const MAX_ARTICLE_HTML_LENGTH = 60000;
const URL_SCHEME_PATTERN = /^[a-z]+:/i;
const WEB_URL_PATTERN = /^https?:\/\/[^\s/?#@.]+(\.[^\s/?#@.]+)+([/?#]\S*)?$/;

// Keyboards capitalize the first letter, and Android matches a scheme only in lower case.
function normalizeUrlScheme(text) {
  if (URL_SCHEME_PATTERN.test(text)) {
    return text.replace(URL_SCHEME_PATTERN, scheme => scheme.toLowerCase());
  }
  return text && `https://${text}`;
}

/** An HTTP(S) URL, which may be typed without its scheme. With `min` 0 it may be empty. */
function createWebUrlSchema({ min }) {
  return createLineSchema({ min, max: 1000 })
    .overwrite(normalizeUrlScheme)
    .refine(
      url => url === '' || WEB_URL_PATTERN.test(url),
      buildIssueOptions('WEB_URL_INVALID'),
    );
}

export const articleLinkSchema = z.object({
  url: createWebUrlSchema({ min: 1 }),
});

const sharedShape = {
  title: createLineSchema(CONTENT_TITLE_LENGTH),
  coverUrl: mediaUrlSchema.nullable().default(null),
};
const descriptionSchema = createTextSchema(CONTENT_DESCRIPTION_LENGTH).default(
  '',
);

export const articleSchema = z.object({
  kind: z.literal('article'),
  ...sharedShape,
  body: createTextSchema({ min: 1, max: MAX_ARTICLE_HTML_LENGTH }),
});

export const podcastSchema = z.object({
  kind: z.literal('podcast'),
  ...sharedShape,
  body: descriptionSchema,
  mediaUrl: mediaUrlSchema,
});

export const eventSchema = z
  .object({
    kind: z.literal('event'),
    ...sharedShape,
    // The pattern limits the year to 2000–2999.
    startsAt: z.iso.datetime({ offset: true }).regex(/^2/),
    durationMin: z.int().min(15).max(MAX_EVENT_DURATION_MIN).default(60),
    location: createLineSchema({ max: 200 }).default(''),
    onlineUrl: createWebUrlSchema({ min: 0 }).default(''),
    body: descriptionSchema,
  })
  .refine(event => event.location !== '' || event.onlineUrl !== '', {
    ...buildIssueOptions('EVENT_LOCATION_REQUIRED'),
    path: ['location'],
  });

export const contentSchema = z.discriminatedUnion('kind', [
  articleSchema,
  podcastSchema,
  eventSchema,
]);

/** Returns "upcoming", "ongoing" or "ended". */
export function getEventStatus({ startsAt, endsAt }, currentTime) {
  if (currentTime < new Date(startsAt)) {
    return 'upcoming';
  }
  return currentTime < new Date(endsAt) ? 'ongoing' : 'ended';
}

export function getEventReminderTime({ startsAt }) {
  return new Date(new Date(startsAt).getTime() - EVENT_REMINDER_LEAD_TIME_MS);
}
