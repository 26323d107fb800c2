import { createAdapter } from '@socket.io/postgres-adapter';
import fastifyPlugin from 'fastify-plugin';
import pg from 'pg';
import { Server } from 'socket.io';
import { getSessionChannel, getUserChannel } from '../lib/channels.js';
import { buildErrorResponse } from '../lib/errorResponse.js';

const MAX_PACKET_BYTES = 128 * 1024;

/** Sets `context.io`. A client passes its access token as `auth.token` in the handshake. */
export default fastifyPlugin(async function registerRealtime(app) {
  function logAdapterError(error) {
    app.log.error({ err: error }, 'Socket.IO adapter error');
  }

  const pool = new pg.Pool({
    connectionString: app.context.config.DATABASE_URL,
    max: 2,
  });
  pool.on('error', logAdapterError);
  // The adapter holds its LISTEN client without an error listener, so a lost connection would crash the process.
  pool.on('connect', client => client.on('error', logAdapterError));

  const io = new Server(app.server, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_PACKET_BYTES,
    adapter: createAdapter(pool, { errorHandler: logAdapterError }),
  });
  app.context.io = io;
  // The adapter releases its LISTEN client on close only after it has acquired it.
  await pool.query('SELECT 1');

  io.use(async (socket, next) => {
    try {
      socket.data.user = await app.authenticateToken(
        socket.handshake.auth.token,
      );
      next();
    } catch (error) {
      const { body } = buildErrorResponse(error, app.log);
      next(Object.assign(new Error(body.message), { data: body }));
    }
  });

  io.on('connection', socket => {
    const { id, sessionId } = socket.data.user;
    socket.join([getUserChannel(id), getSessionChannel(sessionId)]);
  });

  // Open WebSockets would keep the HTTP server from closing. Clients reconnect after a transport close.
  app.addHook('preClose', async () => {
    io.engine.close();
  });
  app.addHook('onClose', async () => {
    await io.close();
    await pool.end();
  });
});
