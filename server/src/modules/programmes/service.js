import { getUtcDate } from '@dandali/common/deadlines.js';
import { compilePageQuery } from '../../lib/pagination.js';
import { applySearchFilter, buildSearchQuery } from '../../lib/search.js';
import { addMilliseconds, DAY_MS } from '../../lib/time.js';
import {
  DEADLINE_ORDER,
  fetchProgramme,
  selectApplicantCount,
  selectProgrammesWithViewerState,
} from './queries.js';
import { serializeProgramme } from './serializers.js';

export function selectListedProgrammes(
  db,
  { viewerId, searchQuery, minDeadline, maxDeadline, ...filters },
) {
  const query = selectProgrammesWithViewerState(db, viewerId)
    .modify(applySearchFilter, 'programmes.searchVector', searchQuery)
    .where(filters)
    .where('deadline', '>=', minDeadline);
  return maxDeadline ? query.where('deadline', '<=', maxDeadline) : query;
}

const fetchProgrammePage = compilePageQuery(selectListedProgrammes);

/** Lists open programmes, nearest deadline first. `filters` holds equality conditions on `kind` and `verified`. */
export function listProgrammes(
  { db, clock },
  { viewerId, cursor, q: searchText, closingWithinDays, ...filters },
) {
  const currentTime = clock.getCurrentTime();
  const params = {
    viewerId,
    searchQuery: buildSearchQuery(searchText),
    minDeadline: getUtcDate(currentTime),
    maxDeadline: closingWithinDays
      ? getUtcDate(addMilliseconds(currentTime, closingWithinDays * DAY_MS))
      : undefined,
    ...filters,
  };
  return fetchProgrammePage(db, params, {
    ...DEADLINE_ORDER,
    cursor,
    serializeRow: row => serializeProgramme(row, clock),
  });
}

export async function getProgramme({ db, clock }, { viewerId, programmeId }) {
  const query = selectProgrammesWithViewerState(db, viewerId).select({
    applicantCount: selectApplicantCount(db),
  });
  return serializeProgramme(await fetchProgramme(query, programmeId), clock);
}
