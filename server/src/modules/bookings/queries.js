import { NotFoundError } from '../../lib/errors.js';
import { joinAuthor } from '../users/authors.js';

export function isParticipant(booking, userId) {
  return booking.mentorId === userId || booking.menteeId === userId;
}

export function getOtherParticipantId(booking, userId) {
  return booking.mentorId === userId ? booking.menteeId : booking.mentorId;
}

export function lockBooking(trx, bookingId) {
  return trx('bookings').where({ id: bookingId }).forNoKeyUpdate().first();
}

/** Selects the input of `serializeBooking`. */
export function selectBookings(db) {
  return db('bookings')
    .select('bookings.*')
    .modify(joinAuthor, 'bookings.mentorId', 'mentor')
    .modify(joinAuthor, 'bookings.menteeId', 'mentee');
}

/** Selects the active or the finished bookings of `userId`, in either role. */
export function selectOwnBookings(db, { userId, isActive }) {
  return selectBookings(db)
    .join({ own: 'bookingParticipants' }, 'own.bookingId', 'bookings.id')
    .where({ 'own.userId': userId, 'own.isActive': isActive });
}

/** Returns the row of `query` with id `bookingId`. Throws NotFoundError unless `userId` is a participant. */
export async function fetchOwnBooking(query, { userId, bookingId }) {
  const booking = await query.where('bookings.id', bookingId).first();
  if (!booking || !isParticipant(booking, userId)) {
    throw new NotFoundError(
      `Booking ${bookingId} not found for userId ${userId}`,
    );
  }
  return booking;
}

export async function isMentorProfileHidden(db, bookingId) {
  const { moderationStatus } = await db('bookings')
    .join('mentorProfiles', 'mentorProfiles.id', 'bookings.mentorId')
    .where('bookings.id', bookingId)
    .first('mentorProfiles.moderationStatus');
  return moderationStatus === 'hidden';
}
