import rateLimit from '@fastify/rate-limit';
import fastifyPlugin from 'fastify-plugin';

export default fastifyPlugin(async function registerRateLimits(app) {
  const { config } = app.context;
  // The limit per IP address is higher, because mobile carriers put many members behind one address.
  await app.register(rateLimit, {
    timeWindow: '1 minute',
    keyGenerator: request => request.user?.id ?? request.ip,
    max: request =>
      request.user
        ? config.USER_REQUESTS_PER_MINUTE
        : config.IP_REQUESTS_PER_MINUTE,
  });
});
