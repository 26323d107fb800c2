import { setTimeout as sleep } from 'node:timers/promises';
import { countRows } from '@dandali/server/src/lib/database.js';

const POLL_INTERVAL_MS = 10;

function selectBlockedConnections(db) {
  return db('pgStatActivity')
    .whereRaw('datname = current_database()')
    .where({ waitEventType: 'Lock' });
}

/** Returns a transaction that blocks writes and row locks on `table`, but not reads, until it ends. */
export async function lockTable(db, table) {
  const trx = await db.transaction();
  await trx.raw(`LOCK TABLE ${table} IN EXCLUSIVE MODE`);
  return trx;
}

export async function waitUntilBlocked(db, connectionCount = 1) {
  while ((await countRows(selectBlockedConnections(db))) < connectionCount) {
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Waits until a connection to the database of `db` is blocked by a lock, and terminates it. */
export async function terminateBlockedConnection(db) {
  await waitUntilBlocked(db);
  await selectBlockedConnections(db).select(
    db.raw('pg_terminate_backend(pid)'),
  );
}
