import { getUtcDate } from '@dandali/common/deadlines.js';
import { z } from 'zod';
import { compileQuery } from '../../lib/compiledQueries.js';
import { selectVerificationQueue } from '../programmes/verification.js';
import { selectOpenReports } from './queries.js';

export const moderationSummarySchema = z.object({
  reportCount: z.int(),
  programmeCount: z.int(),
});

const fetchSummaries = compileQuery((db, params) => {
  const targets = selectOpenReports(db, params.staffId)
    .distinct('targetType', 'targetId')
    .as('targets');
  return db.select({
    reportCount: db.from(targets).count(),
    programmeCount: selectVerificationQueue(db, params).clearSelect().count(),
  });
});

/** Counts the reported items and the programmes that wait for the moderator `staffId`. */
export async function getModerationSummary({ db, clock }, { staffId }) {
  const currentDate = getUtcDate(clock.getCurrentTime());
  const [summary] = await fetchSummaries(db, { staffId, currentDate });
  return summary;
}
