import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { runCommand } from '@dandali/server/src/lib/command.js';
import { migrateDatabase } from '@dandali/server/src/migrations.js';
import { startWorker } from '@dandali/server/src/worker.js';
import closeWithGrace from 'close-with-grace';
import { createServer } from 'vite';
import { buildDevelopmentApp } from './app.js';
import { restoreFakePayments } from './checkout/page.js';
import { createDatabaseIfMissing } from './databases.js';
import { DEVELOPMENT_ENVIRONMENT, PROJECT_DIRECTORY } from './environment.js';
import { registerInboxPage } from './inbox/page.js';
import { createPreviewConfig } from './preview/viteConfig.js';
import { renewSampleRates } from './sampleRates.js';
import { seedDatabase } from './seed/index.js';

const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 5173);
const METRO_PORT = process.env.RCT_METRO_PORT ?? '8081';

function startMetro(apiUrl) {
  const packagePath = createRequire(import.meta.url).resolve(
    'react-native/package.json',
  );
  return spawn(
    process.execPath,
    [
      path.join(packagePath, '../cli.js'),
      'start',
      '--host',
      '127.0.0.1',
      '--port',
      METRO_PORT,
      '--no-interactive',
    ],
    {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, DANDALI_API_URL: apiUrl },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

async function main() {
  await createDatabaseIfMissing(DEVELOPMENT_ENVIRONMENT.DATABASE_URL);
  await migrateDatabase(DEVELOPMENT_ENVIRONMENT.DATABASE_URL);
  const app = await buildDevelopmentApp();
  const { config, db } = app.context;
  registerInboxPage(app);
  await renewSampleRates(app);
  await restoreFakePayments(app);
  if (!(await db('users').first('id'))) {
    console.log('Seeding the development database…');
    await seedDatabase(app);
  }
  await app.listen({ host: config.HOST, port: config.PORT });
  app.inbox.on('message', ({ channel, to, subject, text }) =>
    console.log(`${channel} to ${to}: ${subject ?? text}`),
  );

  const worker = await startWorker(app);
  const preview = await createServer(
    createPreviewConfig({ apiUrl: app.listeningOrigin, port: PREVIEW_PORT }),
  );
  await preview.listen();
  const metro = startMetro(config.PUBLIC_URL);
  process.on('exit', () => metro.kill());
  closeWithGrace(async ({ err: error }) => {
    if (error) {
      console.error(error);
    }
    await Promise.all([preview.close(), worker.stopWorker()]);
    await app.close();
  });

  console.log(`
Dandali is running.

  Preview  ${preview.resolvedUrls.local[0]}
  Inbox    ${config.PUBLIC_URL}/dev/inbox
  API      ${config.PUBLIC_URL}
  Metro    http://localhost:${METRO_PORT}

Sign in with any email address or phone number. The code is printed here and shown in the inbox.
Seeded accounts include amara@example.com (member) and wanjiru@example.com (employer); the inbox lists them all.
`);
}

await runCommand(main);
