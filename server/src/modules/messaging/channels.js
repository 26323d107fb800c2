import { getUserChannel } from '../../lib/channels.js';
import { fetchThread } from './queries.js';

const PRESENCE_TIMEOUT_MS = 500;

/** The channel of the sockets that have the thread on screen. */
export function getThreadChannel(threadId) {
  return `thread:${threadId}`;
}

export async function subscribeToThread({ db }, { socket, threadId }) {
  const membership = { threadId, userId: socket.data.user.id };
  await fetchThread(db, membership);
  socket.join(getThreadChannel(threadId));
  // Read again after joining: a message or a removal that commits between the two steps is otherwise missed.
  try {
    const { lastSequence } = await fetchThread(db, membership);
    return { lastSequence };
  } catch (error) {
    socket.leave(getThreadChannel(threadId));
    throw error;
  }
}

export function unsubscribeMember({ io }, { threadId, userId }) {
  io.in(getUserChannel(userId)).socketsLeave(getThreadChannel(threadId));
}

/** Resolves with false if another server process does not reply within PRESENCE_TIMEOUT_MS. */
export async function isSubscribed({ io, log }, { threadId, userId }) {
  try {
    const sockets = await io
      .in(getThreadChannel(threadId))
      .timeout(PRESENCE_TIMEOUT_MS)
      .fetchSockets();
    return sockets.some(socket => socket.data.user.id === userId);
  } catch (error) {
    log.warn({ err: error }, `Cannot list the sockets of thread ${threadId}`);
    return false;
  }
}

/** Reaches only the sockets that have the room on screen, because a busy room would consume members' mobile data. */
export function broadcastRoomMessage({ io }, message, blockedUserIds) {
  io.to(getThreadChannel(message.threadId))
    .except(blockedUserIds.map(getUserChannel))
    .emit('message:new', message);
}

/** Reaches every socket of both members, so that their thread lists stay current. */
export function broadcastPrivateMessage({ io }, message, recipientId) {
  io.to([message.author.id, recipientId].map(getUserChannel)).emit(
    'message:new',
    message,
  );
}
