import { BusinessRuleError } from '../../lib/errors.js';
import { getBookingDeadlines } from '../bookings/deadlines.js';
import { fetchOwnBooking, getOtherParticipantId } from '../bookings/queries.js';
import { sendDeduplicatedNotification } from '../notifications/service.js';
import { listIceServers } from './iceServers.js';

/** The channel of the one socket through which `userId` has joined the call. */
function getCallChannel(booking, userId) {
  return `call:${booking.roomName}:${userId}`;
}

function emitToPeer(socket, booking, eventName, payload) {
  const peerId = getOtherParticipantId(booking, socket.data.user.id);
  socket
    .to(getCallChannel(booking, peerId))
    .emit(eventName, { ...payload, bookingId: booking.id });
}

async function fetchJoinableBooking({ db, clock }, { userId, bookingId }) {
  const booking = await fetchOwnBooking(db('bookings'), { userId, bookingId });
  const { joinOpensAt, joinClosesAt } = getBookingDeadlines(booking);
  const currentTime = clock.getCurrentTime();
  if (booking.status !== 'confirmed' || currentTime >= joinClosesAt) {
    throw new BusinessRuleError(
      'CALL_CLOSED',
      `Booking ${bookingId} has status ${booking.status} and joinClosesAt ${joinClosesAt.toISOString()}`,
    );
  }
  if (currentTime < joinOpensAt) {
    throw new BusinessRuleError(
      'CALL_NOT_OPEN',
      `Booking ${bookingId} has joinOpensAt ${joinOpensAt.toISOString()}`,
    );
  }
  return booking;
}

async function notifyAbsentPeer(context, { booking, userId }) {
  const { db } = context;
  const bookingId = booking.id;
  const peerId = getOtherParticipantId(booking, userId);
  const peer = await db('bookingParticipants')
    .where({ bookingId, userId: peerId })
    .first('joinedAt');
  if (!peer.joinedAt) {
    await db.transaction(trx =>
      sendDeduplicatedNotification(context, trx, {
        userId: peerId,
        actorId: userId,
        type: 'call_waiting',
        params: { bookingId },
        sourceId: bookingId,
      }),
    );
  }
}

export async function joinCall(context, socket, { bookingId }) {
  const { db, clock, config } = context;
  const userId = socket.data.user.id;
  const booking = await fetchJoinableBooking(context, { userId, bookingId });
  await db('bookingParticipants')
    .where({ bookingId, userId, joinedAt: null })
    .update({ joinedAt: clock.getCurrentTime() });
  await notifyAbsentPeer(context, { booking, userId });

  const channel = getCallChannel(booking, userId);
  const otherDevices = socket.to(channel);
  otherDevices.emit('call:replaced', { bookingId });
  otherDevices.socketsLeave(channel);
  socket.join(channel);
  emitToPeer(socket, booking, 'call:join');

  const expiresAt = getBookingDeadlines(booking).joinClosesAt;
  return {
    iceServers: listIceServers(config, { userId, expiresAt }),
    isPolite: userId === booking.menteeId,
  };
}

/** Forwards `payload` to the other participant under the same event name. */
export async function relaySignal(context, socket, eventName, payload) {
  const booking = await fetchJoinableBooking(context, {
    userId: socket.data.user.id,
    bookingId: payload.bookingId,
  });
  emitToPeer(socket, booking, eventName, payload);
}

export async function recordConnection(context, socket, { bookingId }) {
  const userId = socket.data.user.id;
  await fetchJoinableBooking(context, { userId, bookingId });
  await context
    .db('bookingParticipants')
    .where({ bookingId, userId, connectedAt: null })
    .update({ connectedAt: context.clock.getCurrentTime() });
}

export async function leaveCall({ db }, socket, { bookingId }) {
  const userId = socket.data.user.id;
  const booking = await fetchOwnBooking(db('bookings'), { userId, bookingId });
  const channel = getCallChannel(booking, userId);
  // A replaced device is no longer in the channel, and must not end the call of its successor.
  if (socket.rooms.has(channel)) {
    socket.leave(channel);
    emitToPeer(socket, booking, 'call:leave');
  }
}
