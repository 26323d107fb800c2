import { BusinessRuleError, NotFoundError } from '../../lib/errors.js';
import { fetchPage } from '../../lib/pagination.js';
import { revokeSessions } from '../auth/sessions.js';
import { sendNotification } from '../notifications/service.js';
import { updateCommentSuspension } from '../posts/comments.js';
import { joinAuthor, serializeAuthor } from '../users/authors.js';
import { lockUser } from '../users/queries.js';
import {
  assertNoConflictOfInterest,
  logStaffAction,
  STAFF_ROLE,
} from '../users/staff.js';
import { listStaffActions } from './actionLog.js';
import { openHeldPayoutCases } from './heldPayouts.js';

function selectMemberStatuses(db) {
  const removalCount = db('staffActions')
    .count()
    .where({ action: 'content_removed' })
    .where('memberId', db.ref('users.id'));
  return db('users')
    .select('users.roles', 'users.createdAt', 'users.suspendedAt')
    .select({ removalCount })
    .modify(joinAuthor, 'users.id');
}

function serializeMemberStatus({ author, roles, ...row }) {
  return {
    ...row,
    ...serializeAuthor(author),
    isStaff: roles.includes(STAFF_ROLE),
  };
}

export async function fetchMemberStatus(db, userId) {
  const row = await selectMemberStatuses(db)
    .where('users.id', userId)
    .whereNotNull('users.profileCompletedAt')
    .first();
  if (!row) {
    throw new NotFoundError(`User ${userId} not found`);
  }
  return serializeMemberStatus(row);
}

/** Returns a member's status with one page of the staff actions that concern them. */
export async function getMemberRecord(context, { userId, cursor }) {
  const [member, page] = await Promise.all([
    fetchMemberStatus(context.db, userId),
    listStaffActions(context, { memberId: userId, cursor }),
  ]);
  return { ...page, member };
}

export function listSuspendedMembers({ db }, { cursor }) {
  return fetchPage(selectMemberStatuses(db).whereNotNull('users.suspendedAt'), {
    cursor,
    sortColumn: 'users.suspendedAt',
    idColumn: 'users.id',
    serializeRow: serializeMemberStatus,
  });
}

async function lockMember(trx, { staffId, userId }) {
  assertNoConflictOfInterest(staffId, [userId]);
  const user = await lockUser(trx, userId);
  if (!user?.profileCompletedAt) {
    throw new NotFoundError(`User ${userId} not found`);
  }
  return user;
}

function logMemberAction(context, trx, action, { staffId, userId, note }) {
  return logStaffAction(context, trx, {
    actorId: staffId,
    action,
    targetId: userId,
    memberId: userId,
    reason: note,
  });
}

/** Ends the member's sessions and sockets. They read `note` at sign-in. A repeat changes nothing. */
export function suspendMember(context, decision) {
  const { userId } = decision;
  return context.db.transaction(async trx => {
    const user = await lockMember(trx, decision);
    // Otherwise one compromised staff account could lock out all the others.
    if (user.roles.includes(STAFF_ROLE)) {
      throw new BusinessRuleError(
        'STAFF_NOT_SUSPENDABLE',
        `User ${userId} has the role ${STAFF_ROLE}, which an operator must revoke first`,
      );
    }
    if (user.suspendedAt) {
      return;
    }
    await trx('users')
      .where({ id: userId })
      .update({ suspendedAt: context.clock.getCurrentTime() });
    await revokeSessions(context, trx, { userId });
    await updateCommentSuspension(trx, {
      authorId: userId,
      isAuthorSuspended: true,
    });
    await openHeldPayoutCases(context, trx, decision);
    await logMemberAction(context, trx, 'member_suspended', decision);
  });
}

/** A repeat changes nothing. */
export function reinstateMember(context, decision) {
  const { userId, note } = decision;
  return context.db.transaction(async trx => {
    const user = await lockMember(trx, decision);
    if (!user.suspendedAt) {
      return;
    }
    await trx('users').where({ id: userId }).update({ suspendedAt: null });
    await updateCommentSuspension(trx, {
      authorId: userId,
      isAuthorSuspended: false,
    });
    await logMemberAction(context, trx, 'member_reinstated', decision);
    await sendNotification(context, trx, {
      userId,
      type: 'account_reinstated',
      params: { note },
    });
  });
}
