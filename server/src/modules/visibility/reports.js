import { acquireAdvisoryLock, countRows } from '../../lib/database.js';
import {
  BusinessRuleError,
  NotFoundError,
  RateLimitError,
} from '../../lib/errors.js';
import { DAY_MS, getCutoffTime } from '../../lib/time.js';
import { sendNotification } from '../notifications/service.js';
import { notifyStaff } from '../notifications/staff.js';
import { findLatestStaffAction } from '../users/staff.js';
import { applyVisibilityFilter } from './filter.js';
import {
  findTargetRow,
  getReportTarget,
  serializeSignedContent,
  updateModerationStatus,
} from './targets.js';

const HIDING_REPORT_COUNT = 3;
const MAX_DAILY_REPORT_COUNT = 20;

// An advisory lock: locking users rows would deadlock two members who report each other's profiles.
function lockReporter(trx, reporterId) {
  return acquireAdvisoryLock(trx, `reporter:${reporterId}`);
}

async function assertReportQuota({ clock }, trx, reporterId) {
  const reportCount = await countRows(
    trx('reports')
      .where({ reporterId })
      .where('createdAt', '>', getCutoffTime(clock, DAY_MS)),
  );
  if (reportCount >= MAX_DAILY_REPORT_COUNT) {
    throw new RateLimitError(
      'REPORT_LIMIT_REACHED',
      `User ${reporterId} reached the limit of ${MAX_DAILY_REPORT_COUNT} reports in 24 hours`,
      { max: MAX_DAILY_REPORT_COUNT },
    );
  }
}

// The row lock makes concurrent reporters count each other's reports.
async function lockVisibleRow(trx, { target, targetId, viewerId }) {
  const { table, authorColumn, canView = () => true } = target;
  await target.lockRelatedRows?.(trx, { targetId });
  const row = await findTargetRow(trx, target, targetId)
    .modify(applyVisibilityFilter, { viewerId, table, authorColumn })
    .forNoKeyUpdate();
  if (!row || !(await canView(trx, { viewerId, row }))) {
    throw new NotFoundError(
      `Report target ${target.type} ${targetId} not found for viewerId ${viewerId}`,
    );
  }
  return row;
}

async function hideRow(context, trx, { target, targetId, authorId }) {
  await updateModerationStatus(context, trx, {
    target,
    targetId,
    moderationStatus: 'hidden',
  });
  await sendNotification(context, trx, {
    userId: authorId,
    type: 'content_hidden',
    params: { targetType: target.type, targetId },
  });
}

/** Files a report, or returns the reporter's open one. The third open report hides the target. */
export async function createReport(
  context,
  { reporterId, targetType, targetId, reason, details },
) {
  const target = getReportTarget(context, targetType);
  const openReportFilter = { targetType, targetId, status: 'open' };
  return context.db.transaction(async trx => {
    await lockReporter(trx, reporterId);
    const existingReport = await trx('reports')
      .where({ ...openReportFilter, reporterId })
      .first();
    if (existingReport) {
      return { ...existingReport, hasHiddenTarget: false };
    }
    await assertReportQuota(context, trx, reporterId);
    const row = await lockVisibleRow(trx, {
      target,
      targetId,
      viewerId: reporterId,
    });
    const authorId = row[target.authorColumn];
    if (authorId === reporterId) {
      throw new BusinessRuleError(
        'SELF_REPORT',
        `User ${reporterId} is the author of ${targetType} ${targetId}`,
      );
    }

    const [report] = await trx('reports')
      .insert({
        reporterId,
        targetType,
        targetId,
        authorId,
        reason,
        details,
        createdAt: context.clock.getCurrentTime(),
      })
      .returning('*');
    const reportCount = await countRows(trx('reports').where(openReportFilter));
    const shouldHide =
      row.moderationStatus === 'visible' && reportCount >= HIDING_REPORT_COUNT;
    if (shouldHide) {
      await hideRow(context, trx, { target, targetId, authorId });
    }
    if (reportCount === 1) {
      await notifyStaff(context, trx, { type: 'report_queued' });
    }
    return { ...report, hasHiddenTarget: shouldHide };
  });
}

/** Returns an item to its author, with its `moderationStatus` and the `note` of the decision on it. */
export async function getOwnContent(context, { userId, targetType, targetId }) {
  const { db } = context;
  const target = getReportTarget(context, targetType);
  const row = await findTargetRow(db, target, targetId);
  if (row?.[target.authorColumn] !== userId) {
    throw new NotFoundError(
      `Content ${targetType} ${targetId} not found for userId ${userId}`,
    );
  }
  const content = serializeSignedContent(context, target, row);
  const decision = await findLatestStaffAction(db, { targetType, targetId });
  if (!decision || row.moderationStatus === 'hidden') {
    return { ...content, note: null };
  }
  // A removed profile or company is reset to 'visible', so the log is the only record of its removal.
  const isRemoved = decision.action === 'content_removed';
  return {
    ...content,
    moderationStatus: isRemoved ? 'removed' : row.moderationStatus,
    note: decision.reason,
  };
}

/**
 * Closes the reports on items that their author deletes. `targetIds` is a list or a subquery.
 * `trx` must hold the locks of the items, because a staff decision locks the item before its reports.
 */
export async function dismissOpenReports(trx, targetType, targetIds) {
  await trx('reports')
    .where({ targetType, status: 'open' })
    .whereIn('targetId', targetIds)
    .update({ status: 'dismissed' });
}
