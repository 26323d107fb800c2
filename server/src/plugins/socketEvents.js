import fastifyPlugin from 'fastify-plugin';
import { buildErrorResponse } from '../lib/errorResponse.js';
import { parseInput } from '../lib/validation.js';

/**
 * Adds `app.socketEvents`, which maps an event name to `{ schema, handler }`. `handler(socket, payload)` receives
 * the validated payload, and `socket.data.user` is the sender. The acknowledgement is `{ data }` or `{ error }`.
 */
export default fastifyPlugin(async function registerSocketEvents(app) {
  const { io } = app.context;
  app.decorate('socketEvents', new Map());

  async function handleEvent(socket, { schema, handler }, payload) {
    await app.assertSocketRate(socket.data.user.id);
    return handler(socket, parseInput(schema, payload));
  }

  async function respondToEvent(socket, definition, args) {
    const response = await handleEvent(socket, definition, args[0]).then(
      data => ({ data }),
      error => ({ error: buildErrorResponse(error, app.log).body }),
    );
    const acknowledge = args.at(-1);
    if (typeof acknowledge === 'function') {
      acknowledge(response);
    }
  }

  io.on('connection', socket => {
    // The events of one socket run one at a time, so that `room:leave` cannot finish before `room:join`.
    let queue = Promise.resolve();
    for (const [eventName, definition] of app.socketEvents) {
      socket.on(eventName, (...args) => {
        queue = queue
          .then(() => respondToEvent(socket, definition, args))
          .catch(error =>
            app.log.error({ err: error }, `Cannot acknowledge ${eventName}`),
          );
      });
    }
  });
});
