import { ACTIVE_BOOKING_STATUSES } from '@dandali/common/bookings.js';
import { OPEN_PURCHASE_STATUSES } from '@dandali/common/purchases.js';
import { BusinessRuleError, ConflictError } from '../../lib/errors.js';
import { cancelPurchase } from '../payments/purchases.js';
import { getBookingDeadlines } from './deadlines.js';
import { fetchOwnBooking, getOtherParticipantId } from './queries.js';
import { getBooking } from './service.js';
import {
  notifyParticipants,
  scheduleMentorPayout,
  updateBookingStatus,
} from './status.js';

function getCancellationReason(booking, { userId, currentTime }) {
  if (userId === booking.mentorId) {
    return 'mentor_cancelled';
  }
  const isLate =
    booking.status === 'confirmed' &&
    currentTime >= getBookingDeadlines(booking).refundEndsAt;
  return isLate ? 'mentee_cancelled_late' : 'mentee_cancelled';
}

/** `expectsRefund` makes the request fail if the refund that the member was shown no longer applies. */
export async function cancelBooking(
  context,
  { userId, bookingId, expectsRefund },
) {
  await context.db.transaction(async trx => {
    const booking = await fetchOwnBooking(trx('bookings').forNoKeyUpdate(), {
      userId,
      bookingId,
    });
    // A retry after a lost reply succeeds without a second refund.
    if (booking.status === 'cancelled') {
      return;
    }
    const currentTime = context.clock.getCurrentTime();
    if (booking.confirmedAt && currentTime >= booking.startAt) {
      throw new BusinessRuleError(
        'BOOKING_STARTED',
        `Booking ${bookingId} started at ${booking.startAt.toISOString()}`,
      );
    }
    const statusReason = getCancellationReason(booking, {
      userId,
      currentTime,
    });
    const isRefunded = statusReason !== 'mentee_cancelled_late';
    if (expectsRefund && !isRefunded) {
      throw new ConflictError(
        'REFUND_PERIOD_ENDED',
        `expectsRefund is true, but booking ${bookingId} is past refundEndsAt`,
      );
    }

    await updateBookingStatus(context, trx, booking, {
      status: 'cancelled',
      statusReason,
    });
    if (isRefunded) {
      await cancelPurchase(context, trx, bookingId);
    } else {
      await scheduleMentorPayout(context, trx, booking);
    }
    // A mentor is not notified of a hold, so not of its cancellation either.
    if (booking.confirmedAt || userId === booking.mentorId) {
      await notifyParticipants(context, trx, booking, {
        type: 'booking_cancelled',
        userIds: [getOtherParticipantId(booking, userId)],
      });
    }
  });
  return getBooking(context, { userId, bookingId });
}

/** Cancels the active bookings of a removed mentor, and refunds every booking that has not been paid out. */
export async function refundMentorBookings(context, trx, mentorId) {
  const bookings = await trx('bookings')
    .join('purchases', 'purchases.id', 'bookings.id')
    .select('bookings.*')
    .where({ mentorId })
    .whereIn('purchases.status', OPEN_PURCHASE_STATUSES)
    .forNoKeyUpdate('bookings');
  for (const booking of bookings) {
    if (ACTIVE_BOOKING_STATUSES.includes(booking.status)) {
      await updateBookingStatus(context, trx, booking, {
        status: 'cancelled',
        statusReason: 'mentor_removed',
      });
      await notifyParticipants(context, trx, booking, {
        type: 'booking_cancelled',
      });
    }
    await cancelPurchase(context, trx, booking.id);
  }
}
