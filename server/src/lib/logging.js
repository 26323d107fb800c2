/** Logs the route pattern instead of the URL, and omits headers, IP addresses and PostgreSQL's `detail`. */
export const LOG_SERIALIZERS = {
  req: request => ({
    method: request.method,
    route: request.routeOptions?.url,
  }),
  err: error => ({ type: error.name, code: error.code, stack: error.stack }),
};
