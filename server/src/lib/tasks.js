/** Calls `processId` for each of `ids` in turn. A failure is logged, so that one row cannot block all later rows. */
export async function processEachId({ log }, ids, processId) {
  for (const id of ids) {
    try {
      await processId(id);
    } catch (error) {
      log.error({ err: error }, `Periodic task failed for row ${id}`);
    }
  }
}

/** Like `processEachId`, and calls `processId(trx, id)` in a transaction of its own. */
export function processEachIdInTransaction(context, ids, processId) {
  return processEachId(context, ids, id =>
    context.db.transaction(trx => processId(trx, id)),
  );
}
