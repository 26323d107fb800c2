import { convertCoinsToMoney } from '@dandali/common/exchange.js';
import { listPayMethods } from '@dandali/common/mentors.js';
import { countRows, fetchColumnValues } from '../../lib/database.js';
import { BusinessRuleError, ConflictError } from '../../lib/errors.js';
import { assertSameRequest } from '../../lib/idempotency.js';
import { fetchMentor, selectVisibleMentors } from '../mentors/queries.js';
import { generateSlots } from '../mentors/slots.js';
import { createPurchase } from '../payments/purchases.js';
import { lockUser } from '../users/queries.js';
import { getBookingDeadlines } from './deadlines.js';
import { getBooking } from './service.js';
import { expireUnpaidBookings } from './tasks.js';

// Without a limit, one member could hold every slot of a mentor at no cost.
const MAX_HOLD_COUNT = 3;

function createSlotError(mentorId, startAt) {
  return new ConflictError(
    'SLOT_UNAVAILABLE',
    `Mentor ${mentorId} has no free slot with startAt ${startAt.toISOString()}`,
  );
}

function getOfferedSlot(mentor, { currentTime, startAt, durationMin }) {
  for (const slot of generateSlots(mentor, { currentTime })) {
    if (
      slot.startAt.getTime() === startAt.getTime() &&
      slot.durationMin === durationMin
    ) {
      return slot;
    }
  }
  throw createSlotError(mentor.id, startAt);
}

function getBookingPrice(
  mentor,
  { payMethod, expectedPriceCoins = mentor.priceCoins },
) {
  const { priceCoins, priceMinor, currency } = mentor;
  if (!listPayMethods(mentor).includes(payMethod)) {
    throw new BusinessRuleError(
      'PAY_METHOD_NOT_ACCEPTED',
      `Mentor ${mentor.id} has no price for payMethod ${payMethod}`,
    );
  }
  if (payMethod === 'card') {
    return { priceCoins: 0, priceMinor, currency };
  }
  if (expectedPriceCoins !== priceCoins) {
    throw new ConflictError(
      'SESSION_PRICE_CHANGED',
      `expectedPriceCoins ${expectedPriceCoins} differs from priceCoins ${priceCoins}`,
    );
  }
  return { priceCoins, priceMinor: 0, currency };
}

async function assertBelowHoldLimit(trx, menteeId) {
  const holdCount = await countRows(
    trx('bookings').where({ menteeId, status: 'pending_payment' }),
  );
  if (holdCount >= MAX_HOLD_COUNT) {
    throw new BusinessRuleError(
      'TOO_MANY_UNPAID_BOOKINGS',
      `User ${menteeId} has ${holdCount} bookings with status pending_payment`,
    );
  }
}

async function reserveParticipants(
  trx,
  { id: bookingId, mentorId, menteeId, startAt, endAt },
) {
  // The exclusion constraint skips the row of a member who has an overlapping session.
  await trx('bookingParticipants')
    .insert(
      [mentorId, menteeId].map(userId => ({
        bookingId,
        userId,
        startAt,
        endAt,
      })),
    )
    .onConflict()
    .ignore();
  const reservedUserIds = await fetchColumnValues(
    trx('bookingParticipants').where({ bookingId }),
    'userId',
  );
  if (!reservedUserIds.includes(menteeId)) {
    throw new ConflictError(
      'BOOKING_OVERLAP',
      `User ${menteeId} has a booking that overlaps startAt ${startAt.toISOString()}`,
    );
  }
  if (!reservedUserIds.includes(mentorId)) {
    throw createSlotError(mentorId, startAt);
  }
}

function createBookingPurchase(context, trx, booking) {
  const { id, priceCoins, priceMinor, currency } = booking;
  return createPurchase(context, trx, {
    id,
    type: 'booking',
    buyerId: booking.menteeId,
    payeeId: booking.mentorId,
    price:
      booking.payMethod === 'card'
        ? { amountMinor: priceMinor, currency }
        : convertCoinsToMoney(priceCoins),
    coins: priceCoins,
    expiresAt: getBookingDeadlines(booking).holdExpiresAt,
  });
}

async function insertBooking(context, trx, { menteeId, values }) {
  const { expectedPriceCoins, ...columns } = values;
  const { mentorId, payMethod, durationMin } = values;
  const currentTime = context.clock.getCurrentTime();
  // FOR SHARE makes a concurrent edit or removal of the profile wait, or be seen.
  const mentor = await fetchMentor(
    selectVisibleMentors(trx, menteeId).forShare('mentorProfiles'),
    mentorId,
  );
  const { startAt, endAt } = getOfferedSlot(mentor, {
    currentTime,
    startAt: new Date(values.startAt),
    durationMin,
  });
  const price = getBookingPrice(mentor, { payMethod, expectedPriceCoins });
  if (payMethod === 'card') {
    await assertBelowHoldLimit(trx, menteeId);
  }
  const [booking] = await trx('bookings')
    .insert({
      ...columns,
      ...price,
      menteeId,
      startAt,
      endAt,
      createdAt: currentTime,
    })
    .returning('*');
  await reserveParticipants(trx, booking);
  await createBookingPurchase(context, trx, booking);
  return booking;
}

export async function createBooking(context, { menteeId, values }) {
  const { mentorId, idempotencyKey } = values;
  if (mentorId === menteeId) {
    throw new BusinessRuleError(
      'SELF_PURCHASE',
      `User ${menteeId} cannot book themselves`,
    );
  }
  const userIds = [mentorId, menteeId].sort();
  await expireUnpaidBookings(context, { userIds });
  const booking = await context.db.transaction(async trx => {
    // Concurrent inserts under an exclusion constraint can deadlock; locking in id order serializes them.
    for (const userId of userIds) {
      await lockUser(trx, userId);
    }
    const existingBooking = idempotencyKey
      ? await trx('bookings').where({ menteeId, idempotencyKey }).first()
      : undefined;
    if (!existingBooking) {
      return insertBooking(context, trx, { menteeId, values });
    }
    assertSameRequest(existingBooking, {
      mentorId,
      startAt: new Date(values.startAt),
      durationMin: values.durationMin,
      payMethod: values.payMethod,
    });
    return existingBooking;
  });
  return getBooking(context, { userId: menteeId, bookingId: booking.id });
}
