import assert from 'node:assert/strict';
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { after, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { DEVELOPMENT_ENVIRONMENT } from '@dandali/dev/environment.js';
import { createTestDatabase } from '@dandali/dev/testing/databases.js';

const MAIN_PATH = fileURLToPath(new URL('main.js', import.meta.url));
const database = await createTestDatabase();
const environment = {
  ...DEVELOPMENT_ENVIRONMENT,
  DATABASE_URL: database.url,
  SMTP_URL: 'smtp://127.0.0.1:1',
  PORT: '0',
  LOG_LEVEL: 'info',
};
after(() => database.dropDatabase());

function getStartupError(overrides) {
  return spawnSync(process.execPath, [MAIN_PATH], {
    env: { ...environment, ...overrides },
    encoding: 'utf8',
  }).stderr;
}

async function startServer(testContext) {
  const child = spawn(process.execPath, [MAIN_PATH], {
    env: environment,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  testContext.after(() => child.kill('SIGKILL'));
  for await (const line of createInterface(child.stdout)) {
    const url = line.match(/listening at (http:[^"]+)/)?.[1];
    if (url) {
      return { child, url };
    }
  }
  throw new Error('The server exited before listening');
}

test('names a missing variable', () => {
  assert.equal(
    getStartupError({ AUTH_SECRET: '' }),
    'Invalid configuration: AUTH_SECRET is required\n',
  );
});

test('names DATABASE_URL in one line when PostgreSQL is unreachable', () => {
  assert.match(
    getStartupError({ DATABASE_URL: 'postgres://127.0.0.1:1/dandali' }),
    /^Cannot connect to PostgreSQL at DATABASE_URL .*\n$/,
  );
});

test('passes the health check in production', async testContext => {
  const { url } = await startServer(testContext);

  assert.deepEqual(await (await fetch(`${url}/health`)).json(), {
    status: 'ok',
  });
});

test('exits with status 0 on SIGTERM', async testContext => {
  const { child } = await startServer(testContext);

  child.kill('SIGTERM');

  assert.deepEqual(await once(child, 'exit'), [0, null]);
});
