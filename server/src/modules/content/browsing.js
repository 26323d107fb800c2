import { MAX_EVENT_DURATION_MIN } from '@dandali/common/content.js';
import { compilePageQuery } from '../../lib/pagination.js';
import { applySearchFilter, buildSearchQuery } from '../../lib/search.js';
import { getCutoffTime, MINUTE_MS } from '../../lib/time.js';
import {
  fetchContent,
  selectContentSummaries,
  selectRsvpContentIds,
} from './queries.js';
import { serializeContent } from './serializers.js';

// The conditions on startsAt follow from those on endsAt, and bound the index scan.
function applyPeriodFilter(query, { period, currentTime, minStartTime }) {
  if (period === 'past') {
    query
      .where('endsAt', '<=', currentTime)
      .where('startsAt', '<', currentTime);
  }
  if (period === 'upcoming') {
    query
      .where('endsAt', '>', currentTime)
      .where('startsAt', '>', minStartTime);
  }
}

/** Returns the times by which `selectListedContents` filters a period. */
export function getPeriodBounds(clock) {
  return {
    currentTime: clock.getCurrentTime(),
    minStartTime: getCutoffTime(clock, MAX_EVENT_DURATION_MIN * MINUTE_MS),
  };
}

/** Upcoming events are ordered soonest first, and everything else latest first. */
export function getContentOrder({ kind, period }) {
  return {
    sortColumn: kind === 'event' ? 'contents.startsAt' : 'contents.createdAt',
    idColumn: 'contents.id',
    direction: period === 'upcoming' ? 'asc' : 'desc',
  };
}

export function selectListedContents(db, params) {
  const { viewerId, kind, searchQuery, isOwnOnly, isGoingOnly } = params;
  const query = selectContentSummaries(db, viewerId)
    .where('contents.kind', kind)
    .modify(applySearchFilter, 'contents.searchVector', searchQuery)
    .modify(applyPeriodFilter, params);
  if (isOwnOnly) {
    query.where('contents.authorId', viewerId);
  }
  if (isGoingOnly) {
    query.whereIn('contents.id', selectRsvpContentIds(db, viewerId));
  }
  return query;
}

const fetchContentPage = compilePageQuery(selectListedContents, {
  staticParamNames: ['period'],
});

export function listContents(
  { db, clock },
  {
    viewerId,
    kind,
    period,
    cursor,
    q: searchText,
    mine: isOwnOnly,
    going: isGoingOnly,
  },
) {
  const params = {
    viewerId,
    kind,
    period,
    isOwnOnly,
    isGoingOnly,
    searchQuery: buildSearchQuery(searchText),
    ...getPeriodBounds(clock),
  };
  return fetchContentPage(db, params, {
    ...getContentOrder(params),
    cursor,
    serializeRow: row => serializeContent(row, viewerId),
  });
}

export async function getContent({ db }, { viewerId, contentId }) {
  const query = selectContentSummaries(db, viewerId).select('contents.body');
  return serializeContent(await fetchContent(query, contentId), viewerId);
}
