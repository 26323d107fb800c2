import { fetchPage } from '../../lib/pagination.js';
import { addMilliseconds, HOUR_MS } from '../../lib/time.js';
import { getPurchaseSummary } from '../payments/summaries.js';
import { getPurchaseReviewState } from '../reviews/purchases.js';
import {
  fetchOwnBooking,
  getOtherParticipantId,
  selectBookings,
  selectOwnBookings,
} from './queries.js';
import { serializeBooking } from './serializers.js';

// Android may deliver an inexact alarm up to an hour late.
const REMINDER_LEAD_MS = HOUR_MS;

/** `serverTime` lets a phone with a wrong clock count down to the deadlines. */
export async function getBooking({ db, clock }, { userId, bookingId }) {
  const booking = await fetchOwnBooking(selectBookings(db), {
    userId,
    bookingId,
  });
  const purchaseParams = { purchaseId: bookingId, viewerId: userId };
  return {
    ...serializeBooking(booking, userId),
    ...(await getPurchaseReviewState(db, purchaseParams)),
    purchase: await getPurchaseSummary(db, purchaseParams),
    serverTime: clock.getCurrentTime(),
  };
}

export async function listBookings({ db, clock }, { userId, group, cursor }) {
  const isActive = group === 'upcoming';
  // An abandoned hold never was a session of the mentor.
  const query = selectOwnBookings(db, { userId, isActive }).whereNot(hold =>
    hold.where({ mentorId: userId, status: 'cancelled', confirmedAt: null }),
  );
  const page = await fetchPage(query, {
    cursor,
    sortColumn: 'own.startAt',
    idColumn: 'own.bookingId',
    direction: isActive ? 'asc' : 'desc',
    serializeRow: row => serializeBooking(row, userId),
  });
  return { ...page, serverTime: clock.getCurrentTime() };
}

export async function listBookingReminders({ db, clock }, { userId, limit }) {
  const currentTime = clock.getCurrentTime();
  const rows = await selectOwnBookings(db, { userId, isActive: true })
    .where({ status: 'confirmed' })
    .where('own.startAt', '>', currentTime)
    .orderBy('own.startAt')
    .limit(limit);
  return rows.map(row => {
    const { id, startAt, joinOpensAt, otherMember } = serializeBooking(
      row,
      userId,
    );
    const firstReminderAt = addMilliseconds(startAt, -REMINDER_LEAD_MS);
    return {
      id,
      startsAt: startAt,
      remindAt: firstReminderAt > currentTime ? firstReminderAt : joinOpensAt,
      params: { bookingId: id },
      actor: otherMember,
    };
  });
}

export async function fetchMessageRecipientId({ db }, { userId, sourceId }) {
  const booking = await fetchOwnBooking(
    db('bookings').whereNotNull('confirmedAt'),
    {
      userId,
      bookingId: sourceId,
    },
  );
  return getOtherParticipantId(booking, userId);
}
