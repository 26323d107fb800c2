import { LogController } from 'fastify';
import pino from 'pino';

/** Logs the route pattern instead of the URL, and omits headers, IP addresses and PostgreSQL's `detail`. */
const LOG_SERIALIZERS = {
  req: request => ({
    method: request.method,
    route: request.routeOptions?.url,
  }),
  err: error => ({ type: error.name, code: error.code, stack: error.stack }),
};

/** `stream` defaults to standard output. */
export function createLogger(config, stream) {
  return pino(
    { level: config.LOG_LEVEL, serializers: LOG_SERIALIZERS },
    stream,
  );
}

/** Logs a request in one line, on completion, where Fastify's default writes two. */
export class RequestLogController extends LogController {
  incomingRequest() {}

  requestCompleted(error, request, reply) {
    const entry = { req: request, res: reply, responseTime: reply.elapsedTime };
    if (error) {
      reply.log.error({ ...entry, err: error }, 'request errored');
    } else {
      reply.log.info(entry, 'request completed');
    }
  }
}
