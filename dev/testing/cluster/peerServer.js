import { fork } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const PEER_MAIN_PATH = fileURLToPath(new URL('./peerMain.js', import.meta.url));
const APPLICATION_NAME = 'dandali_peer';

function buildPeerEnvironment(config, logLevel) {
  const databaseUrl = new URL(config.DATABASE_URL);
  databaseUrl.searchParams.set('application_name', APPLICATION_NAME);
  return {
    DATABASE_URL: databaseUrl.href,
    MEDIA_DIRECTORY: config.MEDIA_DIRECTORY,
    LOG_LEVEL: logLevel,
    USER_REQUESTS_PER_MINUTE: String(config.USER_REQUESTS_PER_MINUTE),
    IP_REQUESTS_PER_MINUTE: String(config.IP_REQUESTS_PER_MINUTE),
  };
}

/**
 * Starts another server process on the database of the test app `app`.
 * Returns `{ child, listeningOrigin, sendRequest, killProcess }`. `stdout` is the child's `stdio` entry for its log.
 */
export async function startPeerServer(
  app,
  { gatewayUrl, hasWorker = false, logLevel = 'silent', stdout = 'inherit' },
) {
  const { config, clock } = app.context;
  const options = {
    environment: buildPeerEnvironment(config, logLevel),
    gatewayUrl,
    hasWorker,
    startTime: clock.getCurrentTime(),
  };
  const child = fork(PEER_MAIN_PATH, [JSON.stringify(options)], {
    execArgv: [],
    stdio: ['ignore', stdout, 'inherit', 'ipc'],
  });
  const exitPromise = once(child, 'exit');
  const [message] = await Promise.race([once(child, 'message'), exitPromise]);
  const listeningOrigin = message?.listeningOrigin;
  if (!listeningOrigin) {
    throw new Error(
      `The peer server exited with code ${child.exitCode} before listening`,
    );
  }

  /** Takes the options of `app.inject`, and advances the peer's clock to that of `app`. */
  async function sendRequest({ method, url, headers, payload }) {
    const response = await fetch(listeningOrigin + url, {
      method,
      headers: {
        'x-fake-time': clock.getCurrentTime().toISOString(),
        ...headers,
      },
      body: payload,
    });
    return { statusCode: response.status, body: await response.text() };
  }

  async function killProcess() {
    child.kill('SIGKILL');
    await exitPromise;
  }

  return { child, listeningOrigin, sendRequest, killProcess };
}

/** Terminates the connections of all peer servers to the database of `app`, and returns their number. */
export async function terminatePeerConnections(app) {
  const { rowCount } = await app.context.db.raw(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = ?`,
    [APPLICATION_NAME],
  );
  return rowCount;
}
