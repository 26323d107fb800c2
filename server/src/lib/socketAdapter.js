import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10000;

/**
 * Returns `{ adapter, flushEvents, close }` for the Socket.IO adapter that connects the server processes.
 * `onReconnect` runs when a lost LISTEN connection has been replaced; events published during the outage are lost.
 */
export async function createSocketAdapter({ databaseUrl, log, onReconnect }) {
  function logError(error) {
    log.error({ err: error }, 'Socket.IO adapter error');
  }

  // One connection listens and the other publishes, which keeps events in order.
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    max: 2,
  });
  pool.on('error', logError);
  let hasLostConnection = false;

  // The adapter neither handles errors of its LISTEN client nor releases one that has ended,
  // so a lost connection would crash the process or leave no connection to publish on.
  async function connectListener() {
    const client = await pool.connect();
    client.on('error', logError);
    client.once('end', () => {
      hasLostConnection = true;
      client.release(true);
    });
    if (hasLostConnection) {
      onReconnect();
    }
    return client;
  }

  // The adapter releases its LISTEN client on close only after it has acquired it, so the pool holds one ready.
  await pool.query('SELECT 1');
  return {
    adapter: createAdapter(
      {
        connect: connectListener,
        query: (sql, values) => pool.query(sql, values),
      },
      { errorHandler: logError },
    ),
    // The pool serves its queue in order, and pool.end() would abandon it.
    flushEvents: () => pool.query('SELECT 1').catch(logError),
    close: () => pool.end(),
  };
}
