import { DAY_MS } from '@dandali/server/src/lib/time.js';
import { uploadTestAudio } from '../../testing/fixtures/content.js';
import { ARTICLES } from '../data/articles.js';
import { EVENTS } from '../data/events.js';
import { PODCASTS } from '../data/podcasts.js';

const REPEATS_PER_MINUTE = 4;
const EVENT_AGE_HOURS = 14 * 24;
const WIDE_COVER_SIZE = { width: 800, height: 450 };
const SQUARE_COVER_SIZE = { width: 480, height: 480 };

async function publishContent(seed, { authorKey, picture, ...values }) {
  const author = seed.members[authorKey];
  let coverUrl = null;
  if (picture) {
    const [emojiName, gradient] = picture;
    const size =
      values.kind === 'podcast' ? SQUARE_COVER_SIZE : WIDE_COVER_SIZE;
    coverUrl = await seed.uploadPicture(author, emojiName, {
      gradient,
      ...size,
    });
  }
  return seed.callApi(author, 'POST', '/contents', { ...values, coverUrl });
}

export default async function seedContent(seed) {
  const { app, callApi, members, setHoursAgo } = seed;
  for (const { hoursAgo, ...article } of ARTICLES) {
    setHoursAgo(hoursAgo);
    await publishContent(seed, { kind: 'article', ...article });
  }

  for (const { hoursAgo, minutes, ...podcast } of PODCASTS) {
    setHoursAgo(hoursAgo);
    const audio = await uploadTestAudio(app, members[podcast.authorKey], {
      repeatCount: minutes * REPEATS_PER_MINUTE,
    });
    await publishContent(seed, {
      kind: 'podcast',
      mediaUrl: audio.url,
      ...podcast,
    });
  }

  setHoursAgo(EVENT_AGE_HOURS);
  for (const { daysAhead, utcHour, attendeeKeys, ...event } of EVENTS) {
    const startsAt = new Date(Date.now() + daysAhead * DAY_MS);
    startsAt.setUTCHours(utcHour, 0, 0, 0);
    const { id } = await publishContent(seed, {
      kind: 'event',
      startsAt,
      ...event,
    });
    for (const key of attendeeKeys) {
      await callApi(members[key], 'PUT', `/contents/${id}/rsvp`);
    }
  }
}
