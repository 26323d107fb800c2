import { z } from 'zod';
import { countRows } from '../../lib/database.js';
import { countVerificationQueue } from '../programmes/verification.js';
import { selectOpenReports } from './queries.js';

export const moderationSummarySchema = z.object({
  reportCount: z.int(),
  programmeCount: z.int(),
});

/** Counts the reported items and the programmes that wait for the moderator `staffId`. */
export async function getModerationSummary(context, { staffId }) {
  const { db } = context;
  const targets = selectOpenReports(db, staffId)
    .distinct('targetType', 'targetId')
    .as('targets');
  const [reportCount, programmeCount] = await Promise.all([
    countRows(db.from(targets)),
    countVerificationQueue(context, { staffId }),
  ]);
  return { reportCount, programmeCount };
}
