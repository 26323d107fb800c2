const BATCH_SIZE = 10;

// A quarter of the row's age, between a minute and an hour.
const NEXT_ATTEMPT_SQL = `:currentTime::timestamptz + least(
  greatest((:currentTime::timestamptz - created_at) / 4, interval '1 minute'), interval '1 hour'
)`;

/**
 * Postpones and returns the pending rows of `table` that are due and match `conditions`.
 * Postponing first is the lease that stops another process from calling the gateway for the same row.
 */
function claimDueRows({ db, clock }, { table, conditions }) {
  const currentTime = clock.getCurrentTime();
  const dueIds = db(table)
    .select('id')
    .where({ ...conditions, status: 'pending' })
    .where('nextAttemptAt', '<=', currentTime)
    .orderBy('nextAttemptAt')
    .limit(BATCH_SIZE)
    .forNoKeyUpdate()
    .skipLocked();
  return db(table)
    .whereIn('id', dueIds)
    .update({ nextAttemptAt: db.raw(NEXT_ATTEMPT_SQL, { currentTime }) })
    .returning('*');
}

/** Calls `processRow` for each due row of `payments` or `refunds`. A row that fails is logged and retried later. */
export async function processDueRows(
  context,
  { table, conditions, processRow },
) {
  async function tryProcessRow(row) {
    try {
      await processRow(row);
      return true;
    } catch (error) {
      context.log.warn({ err: error }, `Cannot process ${table} ${row.id}`);
      return false;
    }
  }

  let results;
  // The run ends if every row of a batch fails, because gateway timeouts would starve all other tasks.
  do {
    const rows = await claimDueRows(context, { table, conditions });
    results = await Promise.all(rows.map(tryProcessRow));
  } while (results.length >= BATCH_SIZE && results.includes(true));
}
