// Writes that also dismiss the open reports on their rows, which staff could no longer review.
import { dismissOpenReports } from '../../visibility/reports.js';
import { getReportTarget } from '../../visibility/targets.js';

/** Locks the rows whose ids the query `targetIds` selects, and then dismisses their reports. */
export async function lockAndDismissReports(trx, targetType, targetIds) {
  // Orders and payments lock listings in id order too.
  await targetIds.clone().orderByRaw('1').forNoKeyUpdate();
  await dismissOpenReports(trx, targetType, targetIds);
}

function selectAuthoredRows(context, trx, { userId, targetType }) {
  const { table, idColumn, authorColumn } = getReportTarget(
    context,
    targetType,
  );
  return trx(table).select(idColumn).where(authorColumn, userId);
}

/** Deletes the rows of the report target `targetType` that `userId` wrote. */
export async function deleteReportableRows(
  context,
  trx,
  { userId, targetType },
) {
  const query = selectAuthoredRows(context, trx, { userId, targetType });
  await lockAndDismissReports(trx, targetType, query.clone());
  await query.delete();
}

/** Writes `values` to the rows of the report target `targetType` that `userId` wrote. */
export async function updateReportableRows(
  context,
  trx,
  { userId, targetType, values },
) {
  const query = selectAuthoredRows(context, trx, { userId, targetType });
  await lockAndDismissReports(trx, targetType, query.clone());
  await query.update(values);
}

/** The rows stay as placeholders, so that the sequence numbers of a thread have no gaps. */
export async function eraseMessages(trx, messageIds) {
  await lockAndDismissReports(trx, 'message', messageIds);
  await trx('messages')
    .whereIn('id', messageIds)
    .update({ body: '', moderationStatus: 'removed' });
}
