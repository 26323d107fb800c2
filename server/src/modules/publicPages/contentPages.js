import {
  mdiAccountGroupOutline,
  mdiCalendarOutline,
  mdiMapMarkerOutline,
  mdiVideoOutline,
} from './icons.js';
import { extractPlainText } from '../content/articles.js';
import { hasEventEnded } from '../content/events.js';
import { fetchContent, selectContentSummaries } from '../content/queries.js';
import { serializeContent } from '../content/serializers.js';
import {
  assertActiveAuthor,
  buildSection,
  describeMember,
} from './pageModel.js';

const BLOCK_END_TAG_PATTERN = /<\/(?:p|h2|h3|li|blockquote)>/;

async function getPublicContent(db, { type, id }) {
  const query = selectContentSummaries(db, null)
    .select('contents.body')
    .where('contents.kind', type);
  const content = serializeContent(await fetchContent(query, id), null);
  assertActiveAuthor(content.author);
  return content;
}

function describeContent({ title, coverUrl, author }) {
  return { title, coverUrl, owner: describeMember(author) };
}

function extractParagraphs(articleHtml) {
  return articleHtml
    .split(BLOCK_END_TAG_PATTERN)
    .map(extractPlainText)
    .filter(Boolean);
}

export async function getArticlePage({ db }, { t, formatDate }, link) {
  const article = await getPublicContent(db, link);
  return {
    ...describeContent(article),
    label: t('pages.article.label'),
    subtitle: t('pages.article.subtitle', {
      date: formatDate(article.createdAt),
      minutes: article.readingMinutes,
    }),
    summary: [article.author.name, article.excerpt],
    sections: [
      buildSection(null, extractParagraphs(article.body).join('\n\n')),
    ],
    actionLabel: t('pages.article.action'),
  };
}

export async function getPodcastPage({ db }, { t, formatDate }, link) {
  const podcast = await getPublicContent(db, link);
  return {
    ...describeContent(podcast),
    label: t('pages.podcast.label'),
    subtitle: t('pages.podcast.subtitle', {
      date: formatDate(podcast.createdAt),
      minutes: Math.ceil(podcast.durationSeconds / 60),
    }),
    summary: [t('pages.podcast.label'), podcast.author.name, podcast.body],
    sections: [buildSection(t('pages.podcast.about'), podcast.body)],
    actionLabel: t('pages.podcast.action'),
  };
}

export async function getEventPage(
  { db, clock },
  { t, formatTimeInCountry },
  link,
) {
  const event = await getPublicContent(db, link);
  // A page without script cannot read the visitor's time zone.
  const startTime = formatTimeInCountry(event.startsAt, event.author.country);
  const hasEnded = hasEventEnded(clock, event);
  return {
    ...describeContent(event),
    label: t('pages.event.label'),
    summary: [startTime, event.location || t('pages.event.online'), event.body],
    notice: hasEnded
      ? { tone: 'warning', text: t('pages.event.endedNotice') }
      : null,
    facts: [
      {
        icon: mdiCalendarOutline,
        label: t('pages.event.start'),
        value: startTime,
      },
      {
        icon: mdiMapMarkerOutline,
        label: t('pages.event.venue'),
        value: event.location,
      },
      {
        icon: mdiVideoOutline,
        label: t('pages.event.online'),
        value: event.isOnline && t('pages.event.linkAfterRsvp'),
      },
      {
        icon: mdiAccountGroupOutline,
        label: t('pages.event.attendees'),
        value:
          event.attendeeCount > 0 &&
          t('pages.memberCount', { count: event.attendeeCount }),
      },
    ],
    sections: [buildSection(t('pages.about'), event.body)],
    actionLabel: !hasEnded && t('pages.event.action'),
  };
}
