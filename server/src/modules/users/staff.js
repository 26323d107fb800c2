import { ForbiddenError } from '../../lib/errors.js';
import { addUserRole, removeUserRole } from './queries.js';

export const STAFF_ROLE = 'moderator';

export function grantStaffRole(db, userId) {
  return addUserRole(db, { userId, role: STAFF_ROLE });
}

export function revokeStaffRole(db, userId) {
  return removeUserRole(db, { userId, role: STAFF_ROLE });
}

/** Appends to the audit log, in the transaction of the action itself. `memberId` is the member whom it concerns. */
export async function logStaffAction(
  { clock },
  trx,
  { actorId, action, targetType, targetId, memberId, reason },
) {
  await trx('staffActions').insert({
    actorId,
    action,
    targetType,
    targetId,
    memberId,
    reason,
    createdAt: clock.getCurrentTime(),
  });
}

export function findLatestStaffAction(db, conditions) {
  return db('staffActions').where(conditions).orderBy('id', 'desc').first();
}

export function assertNoConflictOfInterest(staffId, involvedUserIds) {
  if (involvedUserIds.includes(staffId)) {
    throw new ForbiddenError(
      'CONFLICT_OF_INTEREST',
      `Staff member ${staffId} cannot decide a case that involves them`,
    );
  }
}
