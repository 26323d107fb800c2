import closeWithGrace from 'close-with-grace';
import { buildApp } from './app.js';
import { loadConfig } from './config.js';
import { loadAdapter } from './lib/adapters.js';
import { runCommand } from './lib/command.js';
import { connectDatabase } from './lib/connection.js';
import { StartupError } from './lib/errors.js';
import { createLogger } from './lib/logging.js';
import { createMailer } from './lib/mailer.js';
import { systemClock } from './lib/time.js';
import { startWorker } from './worker.js';

async function assertMigrated(db) {
  const [, pendingMigrations] = await db.migrate.list();
  if (pendingMigrations.length > 0) {
    throw new StartupError(
      `The database at DATABASE_URL has ${pendingMigrations.length} pending migrations: run "npm run migrate"`,
    );
  }
}

async function main() {
  const config = loadConfig(process.env);
  const log = createLogger(config);
  const db = await connectDatabase(
    config.DATABASE_URL,
    config.DATABASE_POOL_SIZE,
    log,
  );
  await assertMigrated(db);
  const app = await buildApp({
    config,
    log,
    db,
    clock: systemClock,
    mailer: createMailer(config),
    smsSender: await loadAdapter(config, 'SMS_SENDER_MODULE'),
    paymentGateway: await loadAdapter(config, 'PAYMENT_GATEWAY_MODULE'),
  });
  const worker = await startWorker(app);

  closeWithGrace({ logger: app.log }, async ({ err: error }) => {
    if (error) {
      app.log.error({ err: error }, 'Stopping after an uncaught error');
    }
    await worker.stopWorker();
    await app.close();
    await db.destroy();
  });
  await app.listen({ host: config.HOST, port: config.PORT });
}

await runCommand(main);
