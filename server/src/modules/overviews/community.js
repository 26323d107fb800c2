import { getUtcDate } from '@dandali/common/deadlines.js';
import { z } from 'zod';
import { compileQueries } from '../../lib/compiledQueries.js';
import { selectFirstRows } from '../../lib/pagination.js';
import { getRequestLanguage } from '../../lib/translation.js';
import {
  businessSummarySchema,
  serializeBusiness,
} from '../businesses/serializers.js';
import {
  BUSINESS_ORDER,
  selectListedBusinesses,
} from '../businesses/service.js';
import {
  getContentOrder,
  getPeriodBounds,
  selectListedContents,
} from '../content/browsing.js';
import {
  contentSummarySchema,
  serializeContent,
} from '../content/serializers.js';
import { MENTOR_ORDER, selectMentorSummaries } from '../mentors/queries.js';
import { mentorSummarySchema } from '../mentors/serializers.js';
import { pitchSummarySchema, serializePitch } from '../pitches/serializers.js';
import { getPitchOrder, selectListedPitches } from '../pitches/service.js';
import { DEADLINE_ORDER } from '../programmes/queries.js';
import {
  programmeSummarySchema,
  serializeProgramme,
} from '../programmes/serializers.js';
import { selectListedProgrammes } from '../programmes/service.js';
import { selectListedRooms, serializeRoom } from '../rooms/service.js';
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

function selectContentCards(db, params) {
  return selectFirstRows(
    selectListedContents(db, params),
    getContentOrder(params),
    CARD_COUNT,
  );
}

const fetchSectionRows = compileQueries(
  (db, { viewerId, currentDate, ...periodBounds }) => ({
    mentors: selectMentorSummaries(db, viewerId)
      .whereRaw('beginner_friendly')
      .whereNot('mentorProfiles.id', viewerId)
      .modify(selectFirstRows, MENTOR_ORDER, MENTOR_COUNT),
    pitches: selectFirstRows(
      selectListedPitches(db, { viewerId, currentDate, view: 'nearGoal' }),
      getPitchOrder('nearGoal'),
      CARD_COUNT,
    ),
    events: selectContentCards(db, {
      viewerId,
      kind: 'event',
      period: 'upcoming',
      ...periodBounds,
    }),
    rooms: selectListedRooms(db, { viewerId }).limit(ROW_COUNT, {
      skipBinding: true,
    }),
    programmes: selectListedProgrammes(db, {
      viewerId,
      minDeadline: currentDate,
    })
      .whereRaw('verified')
      .modify(selectFirstRows, DEADLINE_ORDER, CARD_COUNT),
    podcasts: selectContentCards(db, { viewerId, kind: 'podcast' }),
    articles: selectContentCards(db, { viewerId, kind: 'article' }),
    businesses: selectFirstRows(
      selectListedBusinesses(db, { viewerId }),
      BUSINESS_ORDER,
      ROW_COUNT,
    ),
  }),
);

async function getCommunityOverview({ db, clock }, { viewerId, language }) {
  const rows = await fetchSectionRows(db, {
    viewerId,
    currentDate: getUtcDate(clock.getCurrentTime()),
    ...getPeriodBounds(clock),
  });
  return {
    mentors: rows.mentors.map(row => ({
      ...row,
      member: serializeAuthor(row.member),
    })),
    pitches: rows.pitches.map(serializePitch),
    events: rows.events.map(row => serializeContent(row, viewerId)),
    rooms: rows.rooms.map(row => serializeRoom(row, language)),
    programmes: rows.programmes.map(row => serializeProgramme(row, clock)),
    podcasts: rows.podcasts.map(row => serializeContent(row, viewerId)),
    articles: rows.articles.map(row => serializeContent(row, viewerId)),
    businesses: rows.businesses.map(serializeBusiness),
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
