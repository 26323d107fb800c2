import { SESSION_DURATIONS_MIN } from '@dandali/common/mentors.js';
import { fetchPage } from '../../lib/pagination.js';
import { applySearchFilter, extractSearchTokens } from '../../lib/search.js';
import { listLatestReviews } from '../reviews/queries.js';
import { serializeAuthor } from '../users/authors.js';
import {
  fetchMentor,
  getTopicKey,
  listBusyPeriods,
  selectBookableMentors,
  selectVisibleMentors,
} from './queries.js';
import { generateSlots } from './slots.js';

const TOPIC_SAMPLE_SIZE = 100;
const MAX_LISTED_TOPIC_COUNT = 40;
// Each indexed token adds a join, and planning time grows steeply with the number of joins.
const MAX_INDEXED_TOKEN_COUNT = 3;
const COMBINED_SEARCH_VECTOR_SQL =
  '(mentor_profiles.search_vector || (SELECT search_vector FROM users WHERE users.id = mentor_profiles.id))';

function selectMatchingIds(db, table, token) {
  return db(table)
    .select('id')
    .modify(applySearchFilter, 'searchVector', token);
}

function applyMentorFilters(
  query,
  db,
  { q: searchText = '', topic, beginnerFriendly, maxPriceCoins },
) {
  // Each token may match either the mentor profile or the member's name, headline and skills.
  query.modify(
    applySearchFilter,
    db.raw(COMBINED_SEARCH_VECTOR_SQL),
    searchText,
  );
  // No index covers the combined vector, so the first tokens also select candidates from the two indexes.
  for (const token of extractSearchTokens(searchText).slice(
    0,
    MAX_INDEXED_TOKEN_COUNT,
  )) {
    query.whereIn(
      'mentorProfiles.id',
      selectMatchingIds(db, 'mentorProfiles', token).union(
        selectMatchingIds(db, 'users', token).whereRaw("'mentor' = ANY(roles)"),
      ),
    );
  }
  if (topic) {
    query.where('topicKeys', '@>', [getTopicKey(topic)]);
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

/** Returns the most common topics of the mentors with the most sessions. */
async function listCommonTopics(db, viewerId) {
  const sample = selectBookableMentors(db, viewerId)
    .clearSelect()
    .select('topics', 'topicKeys')
    .orderBy('sessionCount', 'desc')
    .limit(TOPIC_SAMPLE_SIZE);
  const rows = await db
    .from(sample.as('sample'))
    .joinRaw(
      'CROSS JOIN unnest(topics, topic_keys) AS entry (topic, topic_key)',
    )
    .min({ topic: 'topic' })
    .groupBy('topicKey')
    .orderByRaw('count(*) DESC, topic_key')
    .limit(MAX_LISTED_TOPIC_COUNT);
  return rows.map(row => row.topic);
}

/** A slot is free if neither the mentor nor the viewer has a session during it. */
function generateFreeSlots({ clock }, mentor, { viewerId, busyPeriods }) {
  return generateSlots(mentor, {
    currentTime: clock.getCurrentTime(),
    busyPeriods: busyPeriods.filter(
      ({ userId }) => userId === mentor.id || userId === viewerId,
    ),
  });
}

function serializeMentor(row, [nextSlot]) {
  return {
    ...row,
    member: serializeAuthor(row.member),
    nextSlotAt: nextSlot?.startAt ?? null,
  };
}

/** The first page also has `topics`, the options of the topic filter. */
export async function listMentors(context, { viewerId, cursor, ...filters }) {
  const { db } = context;
  const page = await fetchPage(
    selectBookableMentors(db, viewerId).modify(applyMentorFilters, db, filters),
    {
      cursor,
      sortColumn: 'mentorProfiles.sessionCount',
      idColumn: 'mentorProfiles.id',
      sortType: 'integer',
      serializeRow: row => row,
    },
  );
  const busyPeriods = await listBusyPeriods(context, [
    viewerId,
    ...page.items.map(row => row.id),
  ]);
  return {
    ...page,
    items: page.items.map(row =>
      serializeMentor(
        row,
        generateFreeSlots(context, row, { viewerId, busyPeriods }),
      ),
    ),
    topics: cursor ? undefined : await listCommonTopics(db, viewerId),
  };
}

export async function getMentor(context, { viewerId, mentorId }) {
  const [row, busyPeriods, latestReviews] = await Promise.all([
    fetchMentor(selectVisibleMentors(context.db, viewerId), mentorId),
    listBusyPeriods(context, [viewerId, mentorId]),
    listLatestReviews(context.db, {
      viewerId,
      subjectType: 'mentor',
      subjectId: mentorId,
    }),
  ]);
  const freeSlots = [
    ...generateFreeSlots(context, row, { viewerId, busyPeriods }),
  ];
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
