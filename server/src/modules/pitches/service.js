import { getUtcDate } from '@dandali/common/deadlines.js';
import { compilePageQuery, fetchPage } from '../../lib/pagination.js';
import { applySearchFilter, buildSearchQuery } from '../../lib/search.js';
import { joinAuthor, serializeAuthor } from '../users/authors.js';
import {
  fetchPitch,
  selectOwnPitches,
  selectVisiblePitches,
  sumSucceededBackings,
} from './queries.js';
import { serializePitch } from './serializers.js';
import { fetchUpdatePage } from './updates.js';

const EMBEDDED_UPDATE_COUNT = 3;

const ORDERS_BY_VIEW = {
  newest: { sortColumn: 'pitches.publishedAt' },
  nearGoal: { sortColumn: 'pitches.progressPermille', sortType: 'integer' },
  endingSoon: {
    sortColumn: 'pitches.deadline',
    sortType: 'date',
    direction: 'asc',
  },
  funded: { sortColumn: 'pitches.publishedAt' },
};

export function getPitchOrder(view) {
  return { idColumn: 'pitches.id', ...ORDERS_BY_VIEW[view] };
}

/** Only the 'funded' view includes pitches whose deadline has passed. */
function applyViewFilter(query, view, currentDate) {
  if (view === 'funded') {
    query.whereRaw("pitches.status = 'funded'");
    return;
  }
  query
    .whereRaw(
      view === 'nearGoal'
        ? "pitches.status = 'live'"
        : "pitches.status IN ('live', 'funded')",
    )
    .whereNull('pitches.settledAt')
    .where('pitches.deadline', '>=', currentDate);
}

export function selectListedPitches(
  db,
  { viewerId, view, currentDate, searchQuery },
) {
  return selectVisiblePitches(db, viewerId)
    .modify(applyViewFilter, view, currentDate)
    .modify(applySearchFilter, 'pitches.searchVector', searchQuery);
}

const fetchPitchPage = compilePageQuery(selectListedPitches, {
  staticParamNames: ['view'],
});

export function listPitches(
  { db, clock },
  { viewerId, view = 'newest', q: searchText, cursor },
) {
  const params = {
    viewerId,
    view,
    currentDate: getUtcDate(clock.getCurrentTime()),
    searchQuery: buildSearchQuery(searchText),
  };
  return fetchPitchPage(db, params, {
    ...getPitchOrder(view),
    cursor,
    serializeRow: serializePitch,
  });
}

export function listOwnPitches({ db }, { userId, cursor }) {
  return fetchPage(selectOwnPitches(db, userId), {
    cursor,
    sortColumn: 'pitches.createdAt',
    idColumn: 'pitches.id',
    serializeRow: serializePitch,
  });
}

export async function getPitch({ db }, { viewerId, pitchId }) {
  const query = selectVisiblePitches(db, viewerId)
    .select('pitches.summary')
    .modify(joinAuthor, 'pitches.founderId', 'founder');
  const [pitch, viewerTotal, updatePage] = await Promise.all([
    fetchPitch(query, pitchId),
    sumSucceededBackings(db, { pitchId, backerId: viewerId }),
    fetchUpdatePage(db, { viewerId, pitchId, pageSize: EMBEDDED_UPDATE_COUNT }),
  ]);
  return {
    ...serializePitch(pitch),
    founder: serializeAuthor(pitch.founder),
    viewerBackedMinor: viewerTotal.amountMinor,
    updates: updatePage.items,
    hasMoreUpdates: updatePage.nextCursor !== null,
  };
}
