import helmet from '@fastify/helmet';
import fastifyPlugin from 'fastify-plugin';

/**
 * Sends Helmet's headers on public routes only. A browser cannot navigate to, frame or embed a route that needs a
 * bearer token, and the headers would add 700 bytes to each reply that a phone receives.
 */
export default fastifyPlugin(async function registerSecurityHeaders(app) {
  app.addHook('onRoute', route => {
    if (!route.config?.isPublic) {
      route.helmet = false;
    }
  });
  await app.register(helmet);
});
