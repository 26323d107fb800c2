import { JOIN_GRACE_MINUTES } from '@dandali/common/bookings.js';
import { fetchColumnValues } from '../../lib/database.js';
import { processEachIdInTransaction } from '../../lib/tasks.js';
import { getCutoffTime, MINUTE_MS } from '../../lib/time.js';
import { getHoldCutoffTime } from '../mentors/queries.js';
import { cancelPurchase } from '../payments/purchases.js';
import { lockPurchase } from '../payments/queries.js';
import { lockBooking } from './queries.js';
import {
  notifyParticipants,
  releaseHold,
  scheduleMentorPayout,
  updateBookingStatus,
} from './status.js';

const REFUNDED_REASONS = ['mentor_absent', 'connection_failed'];

/** `userIds`, if given, restricts the task to the holds that have one of them as a participant. */
export async function expireUnpaidBookings(context, { userIds } = {}) {
  const { db, clock } = context;
  const query = db('bookings')
    .where({ status: 'pending_payment' })
    .where('createdAt', '<=', getHoldCutoffTime(clock));
  if (userIds) {
    query.where(condition =>
      condition.whereIn('mentorId', userIds).orWhereIn('menteeId', userIds),
    );
  }
  const bookingIds = await fetchColumnValues(query, 'id');
  await processEachIdInTransaction(context, bookingIds, async (trx, id) => {
    const booking = await lockBooking(trx, id);
    if (booking.status === 'pending_payment') {
      await releaseHold(context, trx, booking);
      await cancelPurchase(context, trx, id);
    }
  });
}

/** `attendees` are the participant rows of the members who joined the call. */
function getSessionOutcome(booking, attendees) {
  const attendeeIds = attendees.map(attendee => attendee.userId);
  if (!attendeeIds.includes(booking.mentorId)) {
    return { status: 'no_show', statusReason: 'mentor_absent' };
  }
  if (!attendeeIds.includes(booking.menteeId)) {
    return { status: 'no_show', statusReason: 'mentee_absent' };
  }
  if (attendees.some(attendee => attendee.connectedAt)) {
    return { status: 'completed', statusReason: null };
  }
  return { status: 'cancelled', statusReason: 'connection_failed' };
}

async function finalizeBooking(context, trx, booking) {
  const attendees = await trx('bookingParticipants')
    .where({ bookingId: booking.id })
    .whereNotNull('joinedAt');
  const outcome = getSessionOutcome(booking, attendees);
  await updateBookingStatus(context, trx, booking, outcome);
  // Staff may have released the payout already, in a dispute that was opened during the session.
  const purchase = await lockPurchase(trx, booking.id);
  if (
    purchase.status === 'paid' &&
    REFUNDED_REASONS.includes(outcome.statusReason)
  ) {
    await cancelPurchase(context, trx, booking.id);
  } else {
    await scheduleMentorPayout(context, trx, booking);
  }
  if (outcome.status === 'completed') {
    await trx('mentorProfiles')
      .where({ id: booking.mentorId })
      .increment('sessionCount');
    await notifyParticipants(context, trx, booking, {
      type: 'booking_review_requested',
      userIds: [booking.menteeId],
    });
  } else {
    await notifyParticipants(context, trx, booking, { type: 'booking_missed' });
  }
}

export async function finalizeEndedBookings(context) {
  const { db, clock } = context;
  const bookingIds = await fetchColumnValues(
    db('bookings')
      .where({ status: 'confirmed' })
      .where(
        'endAt',
        '<=',
        getCutoffTime(clock, JOIN_GRACE_MINUTES * MINUTE_MS),
      ),
    'id',
  );
  await processEachIdInTransaction(context, bookingIds, async (trx, id) => {
    // A removal by staff also locks the profile before its bookings, so the two cannot deadlock.
    await trx('mentorProfiles')
      .select('id')
      .whereIn('id', trx('bookings').select('mentorId').where({ id }))
      .forNoKeyUpdate();
    const booking = await lockBooking(trx, id);
    if (booking.status === 'confirmed') {
      await finalizeBooking(context, trx, booking);
    }
  });
}
