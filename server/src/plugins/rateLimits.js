import rateLimit from '@fastify/rate-limit';
import fastifyPlugin from 'fastify-plugin';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { RateLimitError } from '../lib/errors.js';

// The counter of the least recently seen client is evicted beyond this number.
const MAX_TRACKED_CLIENT_COUNT = 50000;

export default fastifyPlugin(async function registerRateLimits(app) {
  const { config } = app.context;
  // The limit per IP address is higher, because mobile carriers put many members behind one address.
  await app.register(rateLimit, {
    timeWindow: '1 minute',
    cache: MAX_TRACKED_CLIENT_COUNT,
    keyGenerator: request => request.user?.id ?? request.ip,
    max: request =>
      request.user
        ? config.USER_REQUESTS_PER_MINUTE
        : config.IP_REQUESTS_PER_MINUTE,
  });
  // Counts a request unless the hook of its route already has.
  app.decorate('assertRequestRate', app.rateLimit());

  const socketRateLimiter = new RateLimiterMemory({
    points: config.USER_REQUESTS_PER_MINUTE,
    duration: 60,
  });
  app.decorate('assertSocketRate', userId =>
    socketRateLimiter.consume(userId).catch(() => {
      throw new RateLimitError(
        'RATE_LIMITED',
        `More than ${config.USER_REQUESTS_PER_MINUTE} socket events and handshakes in one minute`,
      );
    }),
  );
});
