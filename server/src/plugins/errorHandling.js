import fastifyPlugin from 'fastify-plugin';
import { buildErrorResponse } from '../lib/errorResponse.js';
import { NotFoundError } from '../lib/errors.js';

export default fastifyPlugin(async function registerErrorHandling(app) {
  app.setErrorHandler(async (error, request, reply) => {
    // A request that fails authentication or matches no route has not reached the rate limiter yet.
    const reportedError = await app.assertRequestRate(request, reply).then(
      () => error,
      rateLimitError => rateLimitError,
    );
    const { statusCode, body } = buildErrorResponse(reportedError, request.log);
    return reply.code(statusCode).send(body);
  });

  app.setNotFoundHandler(request => {
    throw new NotFoundError(
      `No ${request.method} route or file matches the URL`,
    );
  });
});
