import { ConflictError } from '../../lib/errors.js';
import {
  sendNotification,
  sendNotifications,
} from '../notifications/service.js';
import { findLatestStaffAction, logStaffAction } from '../users/staff.js';
import {
  findTargetRow,
  getReportTarget,
  updateModerationStatus,
} from '../visibility/targets.js';
import { authorizeCaseAccess, computeContentHash } from './cases.js';

const OUTCOMES = {
  dismissed: {
    reportStatus: 'dismissed',
    moderationStatus: 'approved',
    action: 'reports_dismissed',
  },
  removed: {
    reportStatus: 'actioned',
    moderationStatus: 'removed',
    action: 'content_removed',
  },
};

/** A closed case accepts only a repeat of its decision, because the first reply may have been lost. */
async function assertRepeatedDecision(trx, { targetType, targetId, outcome }) {
  const decision = await findLatestStaffAction(trx, { targetType, targetId });
  if (decision?.action !== OUTCOMES[outcome].action) {
    throw new ConflictError(
      'CASE_CLOSED',
      `${targetType} ${targetId} has no open report`,
    );
  }
}

function assertContentUnchanged(target, row, { targetId, contentHash }) {
  if (computeContentHash(target, row) !== contentHash) {
    throw new ConflictError(
      'CONTENT_CHANGED',
      `contentHash does not match the current content of ${target.type} ${targetId}`,
    );
  }
}

async function notifyDecision(
  context,
  trx,
  { targetType, targetId, outcome, note, authorId, reporterIds, wasHidden },
) {
  const params = { targetType, targetId, note };
  if (outcome === 'removed') {
    await sendNotification(context, trx, {
      userId: authorId,
      type: 'content_removed',
      params,
    });
    await sendNotifications(context, trx, {
      userIds: reporterIds,
      type: 'report_upheld',
    });
  } else if (wasHidden) {
    // The author of an item that was never hidden is not notified of its reports.
    await sendNotification(context, trx, {
      userId: authorId,
      type: 'content_restored',
      params,
    });
  }
}

/** Closes every open report of a target with the `outcome` 'dismissed' or 'removed'. */
export async function decideCase(context, decision) {
  const { staffId, targetType, targetId, outcome, note } = decision;
  const { reportStatus, moderationStatus, action } = OUTCOMES[outcome];
  const target = getReportTarget(context, targetType);
  const authorId = await authorizeCaseAccess(context.db, decision);

  await context.db.transaction(async trx => {
    await target.lockRelatedRows?.(trx, { targetId });
    const row = await findTargetRow(trx, target, targetId).forNoKeyUpdate();
    const reports = await trx('reports')
      .where({ targetType, targetId, status: 'open' })
      .update({ status: reportStatus })
      .returning('reporterId');
    if (reports.length === 0) {
      await assertRepeatedDecision(trx, decision);
      return;
    }
    assertContentUnchanged(target, row, decision);

    await logStaffAction(context, trx, {
      actorId: staffId,
      action,
      targetType,
      targetId,
      memberId: authorId,
      reason: note,
    });
    if (row && row.moderationStatus !== 'removed') {
      await updateModerationStatus(context, trx, {
        target,
        targetId,
        moderationStatus,
      });
      await notifyDecision(context, trx, {
        ...decision,
        authorId,
        reporterIds: reports.map(report => report.reporterId),
        wasHidden: row.moderationStatus === 'hidden',
      });
    }
  });
}
