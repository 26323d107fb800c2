import { buildApp } from '@dandali/server/src/app.js';
import { loadConfig } from '@dandali/server/src/config.js';
import { connectDatabase } from '@dandali/server/src/lib/connection.js';
import { createLogger } from '@dandali/server/src/lib/logging.js';
import { createMailer } from '@dandali/server/src/lib/mailer.js';
import { registerCheckoutPage } from './checkout/page.js';
import { DEVELOPMENT_ENVIRONMENT } from './environment.js';
import { FakeClock } from './fakes/FakeClock.js';
import { FakePaymentGateway } from './fakes/FakePaymentGateway.js';
import { FakeSmsSender } from './fakes/FakeSmsSender.js';
import { Inbox } from './fakes/Inbox.js';
import { startSmtpServer } from './fakes/smtpServer.js';

/**
 * Builds the real server with fakes injected. `app.inbox` holds the messages that it sends.
 * `environment` overrides configuration variables, and `dependencies` overrides arguments of `buildApp`.
 * `dependencies.logStream` receives the log in place of standard output.
 */
export async function buildDevelopmentApp({ environment, dependencies } = {}) {
  const inbox = new Inbox();
  const smtpServer = await startSmtpServer(inbox);
  const config = loadConfig({
    ...DEVELOPMENT_ENVIRONMENT,
    SMTP_URL: smtpServer.url,
    ...environment,
  });
  const log = createLogger(config, dependencies?.logStream);
  const db = await connectDatabase(
    config.DATABASE_URL,
    config.DATABASE_POOL_SIZE,
    log,
  );
  const app = await buildApp({
    config,
    log,
    db,
    clock: new FakeClock(),
    mailer: createMailer(config),
    smsSender: new FakeSmsSender(inbox),
    paymentGateway: new FakePaymentGateway(),
    ...dependencies,
  });
  app.decorate('inbox', inbox);
  registerCheckoutPage(app);
  app.addHook('onClose', async () => {
    await Promise.all([db.destroy(), smtpServer.close()]);
  });
  return app;
}
