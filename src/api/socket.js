import { io } from 'socket.io-client';
import { AppError } from './errors';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10000;
const RECONNECTION_DELAY_MS = 2000;
const MAX_RECONNECTION_DELAY_MS = 30000;

export function createSocket({ apiUrl, sessionStore }) {
  return io(apiUrl, {
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
    auth: callback =>
      callback({ token: sessionStore.getSession()?.accessToken }),
  });
}

/** Emits an event and resolves with the `data` of its acknowledgement, or rejects with an AppError. */
export async function emitRequest(socket, eventName, payload) {
  const { data, error } = await socket
    .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
    .emitWithAck(eventName, payload)
    .catch(({ message }) => ({ error: { code: 'NETWORK_ERROR', message } }));
  if (error) {
    throw new AppError(error);
  }
  return data;
}

/**
 * Keeps `socket` connected until the returned function is called. Socket.IO reconnects by itself after a
 * transport error, but not after the server rejects the handshake or closes the connection.
 */
export function maintainConnection({ socket, refreshTokens }) {
  let isStopped = false;
  let reconnectionTimer;

  async function handleConnectionLoss() {
    if (socket.active) {
      return;
    }
    // A network error leaves the session as it is, so the next attempt refreshes again.
    const hasSession = await refreshTokens().catch(() => true);
    if (hasSession && !isStopped) {
      reconnectionTimer = setTimeout(
        () => socket.connect(),
        RECONNECTION_DELAY_MS,
      );
    }
  }

  socket
    .on('connect_error', handleConnectionLoss)
    .on('disconnect', handleConnectionLoss)
    .connect();
  return () => {
    isStopped = true;
    clearTimeout(reconnectionTimer);
    socket
      .off('connect_error', handleConnectionLoss)
      .off('disconnect', handleConnectionLoss)
      .disconnect();
  };
}
