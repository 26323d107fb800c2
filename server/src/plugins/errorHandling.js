import fastifyPlugin from 'fastify-plugin';
import { buildErrorResponse } from '../lib/errorResponse.js';
import { NotFoundError } from '../lib/errors.js';

export default fastifyPlugin(async function registerErrorHandling(app) {
  app.setErrorHandler((error, request, reply) => {
    const { statusCode, body } = buildErrorResponse(error, request.log);
    return reply.code(statusCode).send(body);
  });

  app.setNotFoundHandler(request => {
    throw new NotFoundError(
      `No ${request.method} route or file matches the URL`,
    );
  });
});
