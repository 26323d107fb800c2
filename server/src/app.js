import { fileURLToPath } from 'node:url';
import autoload from '@fastify/autoload';
import compress from '@fastify/compress';
import Fastify from 'fastify';
import { RequestLogController } from './lib/logging.js';
import authentication from './plugins/authentication.js';
import deletedMemberNames from './plugins/deletedMemberNames.js';
import errorHandling from './plugins/errorHandling.js';
import openApi from './plugins/openApi.js';
import pages from './plugins/pages.js';
import rateLimits from './plugins/rateLimits.js';
import realtime from './plugins/realtime.js';
import securityHeaders from './plugins/securityHeaders.js';
import shutdown from './plugins/shutdown.js';
import socketEvents from './plugins/socketEvents.js';
import validation from './plugins/validation.js';

const MAX_BODY_BYTES = 512 * 1024;

/** Builds the HTTP and Socket.IO server without listening. */
export async function buildApp({
  config,
  log,
  db,
  clock,
  mailer,
  smsSender,
  paymentGateway,
}) {
  const app = Fastify({
    loggerInstance: log,
    logController: new RequestLogController(),
    // Importing every module can exceed the default of 10 seconds on a busy machine.
    pluginTimeout: 60 * 1000,
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: config.TRUSTED_PROXIES,
  });

  // The first argument of every service function.
  app.decorate('context', {
    config,
    db,
    clock,
    mailer,
    smsSender,
    paymentGateway,
    gatewayCurrencies: (await paymentGateway?.getSupportedCurrencies()) ?? [],
    log: app.log,
    // Role name to the function that creates the role's profile record.
    roleInitializers: new Map(),
    // Purchase type to the hooks of the feature that sells it; see docs/payments.md.
    purchaseTypes: new Map(),
    // Report targetType to the table that holds such content; see docs/safety.md.
    reportTargets: new Map(),
    // Thread kind to the hooks of the feature that owns such threads; see docs/messaging.md.
    threadKinds: new Map(),
    // Reminder type to the function that lists a member's upcoming reminders of that type.
    reminderSources: new Map(),
    // Reason to the function that returns the other member of a direct thread; see docs/messaging.md.
    directThreadReasons: new Map(),
  });
  // Idempotent functions of the context, which the worker runs every minute.
  app.decorate('periodicTasks', []);

  await app.register(shutdown);
  await app.register(securityHeaders);
  await app.register(deletedMemberNames);
  await app.register(compress, { globalDecompression: false });
  await app.register(errorHandling);
  await app.register(validation);
  await app.register(authentication);
  await app.register(rateLimits);
  await app.register(openApi);
  await app.register(pages);
  await app.register(realtime);
  await app.register(socketEvents);
  await app.register(autoload, {
    dir: fileURLToPath(new URL('modules', import.meta.url)),
    matchFilter: /index\.js$/,
    dirNameRoutePrefix: false,
  });
  return app;
}
