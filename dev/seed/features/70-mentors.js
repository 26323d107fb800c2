import { isFreeSession } from '@dandali/common/mentors.js';
import { DAY_MS } from '@dandali/server/src/lib/time.js';
import { finalizeEndedBookings } from '@dandali/server/src/modules/bookings/tasks.js';
import { releaseDuePayouts } from '@dandali/server/src/modules/payments/payouts.js';
import { processRefunds } from '@dandali/server/src/modules/payments/refunds.js';
import {
  recordAttendance,
  setTimeFromStart,
} from '../../testing/fixtures/mentors.js';
import { payByCard } from '../../testing/fixtures/payments.js';
import { BOOKINGS, MENTORS } from '../data/mentors.js';

async function createBooking(
  { app, callApi, members, setHoursAgo },
  { mentorKey, menteeKey, dayOffset, note },
) {
  const mentee = members[menteeKey];
  setHoursAgo(Math.max(3, (2 - dayOffset) * 24));
  const mentor = await callApi(
    mentee,
    'GET',
    `/mentors/${members[mentorKey].id}`,
  );
  const { startAt, durationMin } = mentor.freeSlots.find(
    slot => Date.parse(slot.startAt) > Date.now() + dayOffset * DAY_MS,
  );
  const booking = await callApi(mentee, 'POST', '/bookings', {
    mentorId: mentor.id,
    startAt,
    durationMin,
    note,
    payMethod: isFreeSession(mentor) ? 'coins' : 'card',
  });
  if (booking.status === 'pending_payment') {
    await payByCard(app, mentee, booking.id);
  }
  return booking;
}

async function settleBooking(
  { app, callApi, members },
  booking,
  { mentorKey, menteeKey, outcome },
) {
  const mentee = members[menteeKey];
  if (outcome === 'cancelled') {
    await callApi(mentee, 'POST', `/bookings/${booking.id}/cancel`);
  } else {
    const isConnected = outcome === 'completed';
    const attendees = isConnected ? [mentee, members[mentorKey]] : [mentee];
    await recordAttendance(app, booking, { attendees, isConnected });
    app.context.clock.setTime(booking.joinClosesAt);
    await finalizeEndedBookings(app.context);
  }
  setTimeFromStart(app, booking, 3 * DAY_MS);
  await processRefunds(app.context);
  await releaseDuePayouts(app.context);
}

export default async function seedMentors(seed) {
  const { callApi, members } = seed;
  for (const [key, profile] of Object.entries(MENTORS)) {
    await callApi(members[key], 'PUT', '/me/roles/mentor');
    await callApi(members[key], 'PUT', '/me/mentor-profile', profile);
  }
  for (const definition of BOOKINGS) {
    const booking = await createBooking(seed, definition);
    if (definition.outcome) {
      await settleBooking(seed, booking, definition);
    }
  }
}
