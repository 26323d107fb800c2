import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildDevelopmentApp } from '../app.js';
import { renewSampleRates } from '../sampleRates.js';
import { createTestDatabase } from './databases.js';

// Tests advance the clock by months, and the sample rates must not expire.
const RATE_EXPIRY_TIME = '2999-01-01T00:00:00Z';

/**
 * Starts the server on a free port with its own database and media directory.
 * `app.listeningOrigin` is its URL, and `app.destroy()` stops it and deletes its data.
 */
export async function createTestApp({ environment, dependencies } = {}) {
  const database = await createTestDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'dandali-media-'));
  const app = await buildDevelopmentApp({
    environment: {
      DATABASE_URL: database.url,
      DATABASE_POOL_SIZE: '6',
      MEDIA_DIRECTORY: mediaDirectory,
      LOG_LEVEL: 'error',
      USER_REQUESTS_PER_MINUTE: '100000',
      IP_REQUESTS_PER_MINUTE: '100000',
      ...environment,
    },
    dependencies,
  });
  app.decorate('destroy', async () => {
    await app.close();
    await Promise.all([
      database.dropDatabase(),
      rm(mediaDirectory, { recursive: true, force: true }),
    ]);
  });
  await renewSampleRates(app);
  await app.context.db('exchangeRates').update({ expiresAt: RATE_EXPIRY_TIME });
  await app.listen({ host: '127.0.0.1', port: 0 });
  app.context.config.PUBLIC_URL = app.listeningOrigin;
  return app;
}
