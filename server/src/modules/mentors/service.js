import { SESSION_DURATIONS_MIN } from '@dandali/common/mentors.js';
import { compileQuery } from '../../lib/compiledQueries.js';
import { compilePageQuery } from '../../lib/pagination.js';
import {
  applySearchFilter,
  buildSearchQuery,
  extractSearchTokens,
  getTagKey,
} from '../../lib/search.js';
import { listLatestReviews } from '../reviews/queries.js';
import { serializeAuthor } from '../users/authors.js';
import {
  fetchMentor,
  getHoldCutoffTime,
  MENTOR_ORDER,
  selectBusyPeriods,
  selectMentorSummaries,
  selectVisibleMentors,
} from './queries.js';
import { generateSlots } from './slots.js';

const TOPIC_SAMPLE_SIZE = 100;
const MAX_LISTED_TOPIC_COUNT = 40;
const COMBINED_SEARCH_VECTOR_SQL =
  '(mentor_profiles.search_vector || (SELECT search_vector FROM users WHERE users.id = mentor_profiles.id))';

/** The longest token selects candidates from the indexes, and the remaining tokens filter them. */
function buildSearchQueries(searchText) {
  const [longestToken, ...remainingTokens] = extractSearchTokens(
    searchText,
  ).sort((first, second) => second.length - first.length);
  return {
    candidateQuery: buildSearchQuery(longestToken),
    remainingQuery: buildSearchQuery(remainingTokens.join(' ')),
  };
}

function selectMatchingIds(db, table, searchQuery) {
  return db(table)
    .select('id')
    .modify(applySearchFilter, 'searchVector', searchQuery);
}

function applyMentorFilters(
  query,
  db,
  { candidateQuery, remainingQuery, topicKey, beginnerFriendly, maxPriceCoins },
) {
  // Each token may match either the mentor profile or the member's name, headline and skills.
  if (candidateQuery) {
    query.whereIn(
      'mentorProfiles.id',
      selectMatchingIds(db, 'mentorProfiles', candidateQuery).union(
        selectMatchingIds(db, 'users', candidateQuery).whereRaw(
          "'mentor' = ANY(roles)",
        ),
      ),
    );
    query.modify(
      applySearchFilter,
      db.raw(COMBINED_SEARCH_VECTOR_SQL),
      remainingQuery,
    );
  }
  if (topicKey) {
    query.whereRaw('topic_keys @> ARRAY[?]', [topicKey]);
  }
  if (beginnerFriendly) {
    query.where({ beginnerFriendly });
  }
  if (maxPriceCoins !== undefined) {
    // A coin price of zero beside a card price means card only, not free.
    query
      .where('priceCoins', '<=', maxPriceCoins)
      .whereRaw('(price_coins > 0 OR price_minor = 0)');
  }
}

const fetchMentorPage = compilePageQuery((db, params) =>
  selectMentorSummaries(db, params.viewerId)
    .select('isBookable', 'slots', 'datesOff', 'mentorProfiles.timeZone')
    .modify(selectBusyPeriods, params)
    .modify(applyMentorFilters, db, params),
);

const fetchCommonTopics = compileQuery((db, { viewerId }) => {
  const sample = selectMentorSummaries(db, viewerId)
    .clearSelect()
    .select('topics', 'topicKeys')
    .orderBy('sessionCount', 'desc')
    .limit(TOPIC_SAMPLE_SIZE, { skipBinding: true });
  return db
    .from(sample.as('sample'))
    .joinRaw(
      'CROSS JOIN unnest(topics, topic_keys) AS entry (topic, topic_key)',
    )
    .min({ topic: 'topic' })
    .groupBy('topicKey')
    .orderByRaw('count(*) DESC, topic_key')
    .limit(MAX_LISTED_TOPIC_COUNT, { skipBinding: true });
});

/** Returns the most common topics of the mentors with the most sessions. */
async function listCommonTopics(db, viewerId) {
  const rows = await fetchCommonTopics(db, { viewerId });
  return rows.map(row => row.topic);
}

/** A slot is free if neither the mentor nor the viewer has a session during it. */
function generateFreeSlots(row, clock) {
  return generateSlots(row, {
    currentTime: clock.getCurrentTime(),
    busyPeriods: row.busyPeriods,
  });
}

function serializeMentor(row, [nextSlot]) {
  return {
    nextSlotAt: nextSlot?.startAt ?? null,
    ...row,
    member: serializeAuthor(row.member),
  };
}

/** Without a search, the first page also has `topics`, the options of the topic filter. */
export async function listMentors(
  { db, clock },
  { viewerId, cursor, q: searchText = '', topic, ...filters },
) {
  const params = {
    viewerId,
    holdCutoffTime: getHoldCutoffTime(clock),
    ...buildSearchQueries(searchText),
    topicKey: topic ? getTagKey(topic) : undefined,
    ...filters,
  };
  const hasTopics = !cursor && !searchText;
  const [page, topics] = await Promise.all([
    fetchMentorPage(db, params, {
      ...MENTOR_ORDER,
      cursor,
      serializeRow: row => serializeMentor(row, generateFreeSlots(row, clock)),
    }),
    hasTopics ? listCommonTopics(db, viewerId) : undefined,
  ]);
  return { ...page, topics };
}

export async function getMentor({ db, clock }, { viewerId, mentorId }) {
  const query = selectVisibleMentors(db, viewerId).modify(selectBusyPeriods, {
    viewerId,
    holdCutoffTime: getHoldCutoffTime(clock),
  });
  const [row, latestReviews] = await Promise.all([
    fetchMentor(query, mentorId),
    listLatestReviews(db, {
      viewerId,
      subjectType: 'mentor',
      subjectId: mentorId,
    }),
  ]);
  const freeSlots = [...generateFreeSlots(row, clock)];
  return {
    ...serializeMentor(row, freeSlots),
    userId: row.id,
    latestReviews,
    freeSlots,
    durationsMin: SESSION_DURATIONS_MIN.filter(durationMin =>
      row.slots.some(weeklyWindow => weeklyWindow.durationMin === durationMin),
    ),
  };
}
