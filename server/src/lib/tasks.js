/** Calls `handleId` for each of `ids` in turn. A failure is logged, so that one row cannot block all later rows. */
export async function processEachId({ log }, ids, handleId) {
  for (const id of ids) {
    try {
      await handleId(id);
    } catch (error) {
      log.error({ err: error }, `Periodic task failed for row ${id}`);
    }
  }
}

/** Like `processEachId`, and calls `handleId(trx, id)` in a transaction of its own. */
export function processEachIdInTransaction(context, ids, handleId) {
  return processEachId(context, ids, id =>
    context.db.transaction(trx => handleId(trx, id)),
  );
}
