import fastifyPlugin from 'fastify-plugin';
import { Server } from 'socket.io';
import { getSessionChannel, getUserChannel } from '../lib/channels.js';
import { fetchColumnValues } from '../lib/database.js';
import { buildErrorResponse } from '../lib/errorResponse.js';
import { createSocketAdapter } from '../lib/socketAdapter.js';
import { MINUTE_MS } from '../lib/time.js';

const MAX_PACKET_BYTES = 128 * 1024;
const SESSION_CHECK_INTERVAL_MS = MINUTE_MS;

/** Covers a revocation whose event was lost, for example because its process stopped right after the commit. */
export async function disconnectRevokedSockets({ db, io }) {
  const sockets = await io.local.fetchSockets();
  const sessionIds = sockets.map(socket => socket.data.user.sessionId);
  const activeSessionIds = new Set(
    await fetchColumnValues(
      db('sessions').whereRaw('id = ANY(?)', [sessionIds]),
      'id',
    ),
  );
  for (const socket of sockets) {
    if (!activeSessionIds.has(socket.data.user.sessionId)) {
      socket.disconnect(true);
    }
  }
}

/** Sets `context.io`. A client passes its access token as `auth.token` in the handshake. */
export default fastifyPlugin(async function registerRealtime(app) {
  const { context, log } = app;

  // After a transport close, a client reconnects, authenticates again and fetches what it missed.
  function closeTransports() {
    for (const socket of context.io.of('/').sockets.values()) {
      socket.conn.close();
    }
  }

  const socketAdapter = await createSocketAdapter({
    databaseUrl: context.config.DATABASE_URL,
    log,
    onReconnect: closeTransports,
  });
  const io = new Server(app.server, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_PACKET_BYTES,
    adapter: socketAdapter.adapter,
  });
  context.io = io;

  io.use(async (socket, next) => {
    try {
      socket.data.user = await app.authenticateToken(
        socket.handshake.auth.token,
      );
      await app.assertSocketRate(socket.data.user.id);
      next();
    } catch (error) {
      const { body } = buildErrorResponse(error, log);
      next(Object.assign(new Error(body.message), { data: body }));
      // One WebSocket could otherwise repeat the handshake without limit.
      socket.conn.once('message', () => socket.conn.close());
    }
  });

  io.on('connection', socket => {
    const { id, sessionId } = socket.data.user;
    socket.join([getUserChannel(id), getSessionChannel(sessionId)]);
  });

  const sessionCheckTimer = setInterval(() => {
    disconnectRevokedSockets(context).catch(error =>
      log.warn({ err: error }, 'Cannot check the sessions of sockets'),
    );
  }, SESSION_CHECK_INTERVAL_MS);

  // Open WebSockets would keep the HTTP server from closing.
  app.addHook('preClose', async () => {
    clearInterval(sessionCheckTimer);
    io.engine.close();
  });
  app.addHook('onClose', async () => {
    await socketAdapter.flushEvents();
    await io.close();
    await socketAdapter.close();
  });
});
