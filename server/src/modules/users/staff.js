import { ForbiddenError } from '../../lib/errors.js';

export const STAFF_ROLE = 'moderator';

/** Appends to the audit log, in the transaction of the action itself. */
export async function logStaffAction(
  { clock },
  trx,
  { actorId, action, targetId, reason },
) {
  await trx('staffActions').insert({
    actorId,
    action,
    targetId,
    reason,
    createdAt: clock.getCurrentTime(),
  });
}

export function assertNoConflictOfInterest(staffId, involvedUserIds) {
  if (involvedUserIds.includes(staffId)) {
    throw new ForbiddenError(
      'CONFLICT_OF_INTEREST',
      `Staff member ${staffId} cannot decide a case that involves them`,
    );
  }
}
