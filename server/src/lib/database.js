/** Calls `callback` once `trx` has committed, and never after a rollback. */
export function runAfterCommit(trx, callback) {
  trx.executionPromise
    // The caller of db.transaction receives the rejection.
    .then(callback, () => {})
    // An error in `callback` would otherwise be an unhandled rejection, which stops the process.
    .catch(error => process.emitWarning(error));
}

/** Serializes the transactions that pass the same `key`. PostgreSQL releases the lock when `trx` ends. */
export function acquireAdvisoryLock(trx, key) {
  return trx.raw('SELECT pg_advisory_xact_lock(hashtextextended(?, 0))', [key]);
}

/** Replaces knex's pluck, which yields undefined for a camelCase column under knex-stringcase. */
export async function fetchColumnValues(query, column) {
  const rows = await query.select({ value: column });
  return rows.map(row => row.value);
}

export async function countRows(query) {
  const { count } = await query.count().first();
  return count;
}

/** Returns `{ [value]: rowCount }` for each value of `column` that occurs in `query`. */
export async function countRowsByColumn(query, column) {
  const rows = await query.select({ value: column }).count().groupBy(column);
  return Object.fromEntries(rows.map(row => [row.value, row.count]));
}

/**
 * Inserts `values` unless a row with the same `ownerColumn` and `idempotencyKey` exists.
 * `table` needs a unique index on those two columns. Returns `{ row, isNew }`.
 */
export async function insertIdempotently(trx, { table, ownerColumn, values }) {
  const [insertedRow] = await trx(table)
    .insert(values)
    .onConflict([ownerColumn, 'idempotencyKey'])
    .ignore()
    .returning('*');
  if (insertedRow) {
    return { row: insertedRow, isNew: true };
  }
  const row = await trx(table)
    .where({
      [ownerColumn]: values[ownerColumn],
      idempotencyKey: values.idempotencyKey,
    })
    .first();
  return { row, isNew: false };
}
