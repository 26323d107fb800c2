import fastifyPlugin from 'fastify-plugin';

/** Lets `app.close()` wait for requests in progress, and for no other connection. */
export default fastifyPlugin(async function registerShutdown(app) {
  const sockets = new Set();
  app.server.on('connection', socket => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  app.addHook('preClose', async () => {
    // A connection that is busy now would otherwise stay open for the whole keep-alive timeout.
    app.server.keepAliveTimeout = 1;
    // Node closes idle connections, but not one that a client or proxy has opened in advance and never used.
    for (const socket of sockets) {
      if (socket.bytesRead === 0) {
        socket.destroy();
      }
    }
  });
});
