import {
  ACTIVE_BOOKING_STATUSES,
  BOOKING_TRANSITIONS,
} from '@dandali/common/bookings.js';
import { assertTransition } from '../../lib/transitions.js';
import { sendNotification } from '../notifications/service.js';
import { schedulePayout } from '../payments/payouts.js';
import { emitRemindersChanged } from '../reminders/service.js';
import { getBookingDeadlines } from './deadlines.js';
import { getOtherParticipantId } from './queries.js';

/** `booking` must be locked. `statusReason` is required for cancelled and no_show. */
export async function updateBookingStatus(
  context,
  trx,
  booking,
  { status, ...changes },
) {
  assertTransition(BOOKING_TRANSITIONS, booking.status, status);
  await trx('bookings')
    .where({ id: booking.id })
    .update({ status, ...changes });
  if (!ACTIVE_BOOKING_STATUSES.includes(status)) {
    await trx('bookingParticipants')
      .where({ bookingId: booking.id })
      .update({ isActive: false });
  }
  emitRemindersChanged(context, trx, [booking.mentorId, booking.menteeId]);
}

/** Sends `type` to each of `userIds`, with the other participant as the actor. */
export async function notifyParticipants(
  context,
  trx,
  booking,
  { type, userIds },
) {
  for (const userId of userIds ?? [booking.mentorId, booking.menteeId]) {
    await sendNotification(context, trx, {
      userId,
      actorId: getOtherParticipantId(booking, userId),
      type,
      params: { bookingId: booking.id },
    });
  }
}

export function scheduleMentorPayout(context, trx, booking) {
  return schedulePayout(context, trx, {
    purchaseId: booking.id,
    dueAt: getBookingDeadlines(booking).payoutDueAt,
  });
}

export async function releaseHold(context, trx, booking) {
  await updateBookingStatus(context, trx, booking, {
    status: 'cancelled',
    statusReason: 'unpaid',
  });
  await notifyParticipants(context, trx, booking, {
    type: 'booking_expired',
    userIds: [booking.menteeId],
  });
}

/** Runs when the purchase is paid. Returning false makes the payments module refund it. */
export async function confirmBooking(context, trx, booking) {
  if (booking.status !== 'pending_payment') {
    return false;
  }
  const currentTime = context.clock.getCurrentTime();
  if (currentTime >= getBookingDeadlines(booking).holdExpiresAt) {
    await releaseHold(context, trx, booking);
    return false;
  }
  await updateBookingStatus(context, trx, booking, {
    status: 'confirmed',
    confirmedAt: currentTime,
  });
  await notifyParticipants(context, trx, booking, {
    type: 'booking_received',
    userIds: [booking.mentorId],
  });
  // A card payment can settle after the mentee has left the checkout.
  if (booking.payMethod === 'card') {
    await notifyParticipants(context, trx, booking, {
      type: 'booking_confirmed',
      userIds: [booking.menteeId],
    });
  }
  return true;
}
