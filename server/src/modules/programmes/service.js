import { getUtcDate } from '@dandali/common/deadlines.js';
import { fetchPage } from '../../lib/pagination.js';
import { applySearchFilter } from '../../lib/search.js';
import { addMilliseconds, DAY_MS } from '../../lib/time.js';
import {
  DEADLINE_ORDER,
  fetchProgramme,
  selectApplicantCount,
  selectProgrammesWithViewerState,
} from './queries.js';
import { serializeProgramme } from './serializers.js';

/** Lists open programmes, nearest deadline first. `filters` holds equality conditions on `kind` and `verified`. */
export function listProgrammes(
  { db, clock },
  { viewerId, cursor, pageSize, q: searchText, closingWithinDays, ...filters },
) {
  const currentTime = clock.getCurrentTime();
  const query = selectProgrammesWithViewerState(db, viewerId)
    .modify(applySearchFilter, 'programmes.searchVector', searchText)
    .where(filters)
    .where('deadline', '>=', getUtcDate(currentTime));
  if (closingWithinDays) {
    const latestTime = addMilliseconds(currentTime, closingWithinDays * DAY_MS);
    query.where('deadline', '<=', getUtcDate(latestTime));
  }
  return fetchPage(query, {
    ...DEADLINE_ORDER,
    cursor,
    pageSize,
    serializeRow: row => serializeProgramme(row, clock),
  });
}

export async function getProgramme({ db, clock }, { viewerId, programmeId }) {
  const query = selectProgrammesWithViewerState(db, viewerId).select({
    applicantCount: selectApplicantCount(db),
  });
  return serializeProgramme(await fetchProgramme(query, programmeId), clock);
}
