import { z } from 'zod';
import { compileQuery } from '../../lib/compiledQueries.js';
import { getRequestLanguage } from '../../lib/translation.js';
import { businessSummarySchema } from '../businesses/serializers.js';
import { listBusinesses } from '../businesses/service.js';
import { listContents } from '../content/browsing.js';
import { contentSummarySchema } from '../content/serializers.js';
import { selectMentorSummaries } from '../mentors/queries.js';
import { mentorSummarySchema } from '../mentors/serializers.js';
import { pitchSummarySchema } from '../pitches/serializers.js';
import { listPitches } from '../pitches/service.js';
import { programmeSummarySchema } from '../programmes/serializers.js';
import { listProgrammes } from '../programmes/service.js';
import { listRooms } from '../rooms/service.js';
import { serializeAuthor } from '../users/authors.js';

const MENTOR_COUNT = 5;
const CARD_COUNT = 2;
const ROW_COUNT = 3;

const communitySchema = z.object({
  mentors: z.array(mentorSummarySchema.omit({ nextSlotAt: true })),
  pitches: z.array(pitchSummarySchema),
  events: z.array(contentSummarySchema),
  rooms: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      topic: z.string(),
      icon: z.string(),
      unreadCount: z.int(),
    }),
  ),
  programmes: z.array(programmeSummarySchema),
  podcasts: z.array(contentSummarySchema),
  articles: z.array(contentSummarySchema),
  businesses: z.array(businessSummarySchema.omit({ excerpt: true })),
});

const fetchBeginnerMentors = compileQuery((db, { viewerId }) =>
  selectMentorSummaries(db, viewerId)
    .whereRaw('beginner_friendly')
    .whereNot('mentorProfiles.id', viewerId)
    .orderBy('mentorProfiles.sessionCount', 'desc')
    .orderBy('mentorProfiles.id', 'desc')
    .limit(MENTOR_COUNT, { skipBinding: true }),
);

async function listBeginnerMentors({ db }, { viewerId }) {
  const rows = await fetchBeginnerMentors(db, { viewerId });
  return rows.map(row => ({ ...row, member: serializeAuthor(row.member) }));
}

async function getCommunityOverview(context, { viewerId, language }) {
  const params = { viewerId, pageSize: CARD_COUNT };
  const [
    mentors,
    pitches,
    events,
    rooms,
    programmes,
    podcasts,
    articles,
    businesses,
  ] = await Promise.all([
    listBeginnerMentors(context, { viewerId }),
    listPitches(context, { ...params, view: 'nearGoal' }),
    listContents(context, { ...params, kind: 'event', period: 'upcoming' }),
    listRooms(context, { viewerId, language }),
    listProgrammes(context, { ...params, verified: true }),
    listContents(context, { ...params, kind: 'podcast' }),
    listContents(context, { ...params, kind: 'article' }),
    listBusinesses(context, { viewerId, pageSize: ROW_COUNT }),
  ]);
  return {
    mentors,
    pitches: pitches.items,
    events: events.items,
    rooms: rooms.items.slice(0, ROW_COUNT),
    programmes: programmes.items,
    podcasts: podcasts.items,
    articles: articles.items,
    businesses: businesses.items,
  };
}

export function registerCommunityRoutes(app) {
  app.get(
    '/community',
    { schema: { response: { 200: communitySchema } } },
    request =>
      getCommunityOverview(app.context, {
        viewerId: request.user.id,
        language: getRequestLanguage(request),
      }),
  );
}
