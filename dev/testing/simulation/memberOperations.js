import { randomUUID } from 'node:crypto';
import { ACTIVE_BOOKING_STATUSES } from '@dandali/common/bookings.js';
import { getUtcDate } from '@dandali/common/deadlines.js';
import { CANCELLABLE_ORDER_STATUSES } from '@dandali/common/orders.js';
import { addMilliseconds, DAY_MS } from '@dandali/server/src/lib/time.js';
import { buildListing } from '../fixtures/listings.js';
import { recordAttendance } from '../fixtures/mentors.js';
import { buildPitch } from '../fixtures/pitches.js';
import { buildWithdrawal } from '../fixtures/withdrawals.js';
import {
  findMember,
  pickItem,
  pickOtherMember,
  pickRow,
  recordWrite,
  sendAsUser,
} from './requests.js';

async function createRow(
  simulation,
  { user, table, url = `/${table}`, values },
) {
  const payload = { ...values, idempotencyKey: randomUUID() };
  const reply = await sendAsUser(simulation, user, `POST ${url}`, payload);
  recordWrite(simulation, table, reply);
  return reply;
}

/** Posts `action` for one row of `table` in one of `statuses`, as the member in its `actorColumn`. */
async function applyAction(
  simulation,
  { targetIndex },
  { table, statuses, actorColumn, action },
) {
  const row = await pickRow(
    simulation.db(table).whereIn('status', statuses),
    targetIndex,
  );
  if (row) {
    const user = findMember(simulation, row[actorColumn]);
    const route = `POST /${table}/${row.id}/${action}`;
    recordWrite(simulation, table, await sendAsUser(simulation, user, route));
  }
}

function getFutureDate({ clock }, dayCount) {
  return getUtcDate(addMilliseconds(clock.getCurrentTime(), dayCount * DAY_MS));
}

function createListing(simulation, { memberIndex, percent }) {
  const user = pickItem(simulation.members, memberIndex);
  const values = buildListing({ ...user.price, stock: 1 + (percent % 5) });
  return createRow(simulation, { user, table: 'listings', values });
}

async function createOrder(
  simulation,
  { memberIndex, targetIndex, percent, flag },
) {
  const seller = pickItem(simulation.members, targetIndex);
  const listings = await simulation
    .db('listings')
    .where({ sellerId: seller.id })
    .orderBy('id', 'desc')
    .limit(flag ? 2 : 1);
  await createRow(simulation, {
    user: pickOtherMember(simulation, seller.id, memberIndex),
    table: 'orders',
    values: {
      items: listings.map(({ id }) => ({ listingId: id, qty: 1 })),
      fulfilment: 'pickup',
      // Up to 800, which is more than half of the cheaper orders.
      coins: percent * 8,
    },
  });
}

function cancelOrder(simulation, step) {
  return applyAction(simulation, step, {
    table: 'orders',
    statuses: CANCELLABLE_ORDER_STATUSES,
    actorColumn: step.flag ? 'buyerId' : 'sellerId',
    action: 'cancel',
  });
}

function shipOrder(simulation, step) {
  return applyAction(simulation, step, {
    table: 'orders',
    statuses: ['paid'],
    actorColumn: 'sellerId',
    action: 'ship',
  });
}

function confirmReceipt(simulation, step) {
  return applyAction(simulation, step, {
    table: 'orders',
    statuses: ['shipped'],
    actorColumn: 'buyerId',
    action: 'confirm-receipt',
  });
}

function createBooking(
  simulation,
  { memberIndex, targetIndex, percent, flag },
) {
  const mentor = pickItem(simulation.members, targetIndex);
  const date = getFutureDate(simulation, percent < 50 ? 1 : 3);
  const slot = pickItem(
    [
      { time: '09:00', durationMin: 60 },
      { time: '09:30', durationMin: 30 },
      { time: '10:00', durationMin: 30 },
    ],
    percent,
  );
  return createRow(simulation, {
    user: pickOtherMember(simulation, mentor.id, memberIndex),
    table: 'bookings',
    values: {
      mentorId: mentor.id,
      startAt: `${date}T${slot.time}:00Z`,
      durationMin: slot.durationMin,
      payMethod: flag ? 'card' : 'coins',
    },
  });
}

function cancelBooking(simulation, step) {
  return applyAction(simulation, step, {
    table: 'bookings',
    statuses: ACTIVE_BOOKING_STATUSES,
    actorColumn: step.flag ? 'menteeId' : 'mentorId',
    action: 'cancel',
  });
}

async function attendBooking(simulation, { targetIndex, percent, flag }) {
  const booking = await pickRow(
    simulation.db('bookings').where({ status: 'confirmed' }),
    targetIndex,
  );
  if (booking) {
    const userIds =
      percent < 25 ? [booking.mentorId] : [booking.mentorId, booking.menteeId];
    await recordAttendance({ context: simulation }, booking, {
      attendees: userIds.map(id => ({ id })),
      isConnected: flag,
    });
  }
}

async function publishPitch(simulation, { memberIndex, percent }) {
  const user = pickItem(simulation.members, memberIndex);
  const values = buildPitch(
    { context: simulation },
    {
      goalMinor: user.price.priceMinor * 3,
      currency: user.price.currency,
      deadline: getFutureDate(simulation, 7 + (percent % 30)),
    },
  );
  const draft = await createRow(simulation, { user, table: 'pitches', values });
  if (draft) {
    const route = `POST /pitches/${draft.id}/publish`;
    recordWrite(
      simulation,
      'pitches',
      await sendAsUser(simulation, user, route),
    );
  }
}

function cancelPitch(simulation, step) {
  return applyAction(simulation, step, {
    table: 'pitches',
    statuses: ['live', 'funded'],
    actorColumn: 'founderId',
    action: 'cancel',
  });
}

async function createBacking(
  simulation,
  { memberIndex, targetIndex, percent },
) {
  const pitch = await pickRow(
    simulation.db('pitches').where({ settledAt: null }),
    targetIndex,
  );
  if (pitch) {
    await createRow(simulation, {
      user: pickOtherMember(simulation, pitch.founderId, memberIndex),
      table: 'backings',
      url: `/pitches/${pitch.id}/backings`,
      values: { amountMinor: 101 + percent * 50, currency: 'USD' },
    });
  }
}

function createWithdrawal(simulation, { memberIndex, percent }) {
  return createRow(simulation, {
    user: pickItem(simulation.members, memberIndex),
    table: 'withdrawals',
    values: buildWithdrawal({ coins: 950 + percent * 20 }),
  });
}

async function openDispute(simulation, { targetIndex }) {
  const { db, clock } = simulation;
  const startedBookingIds = db('bookings')
    .select('id')
    .where('startAt', '<=', clock.getCurrentTime());
  const query = db('purchases')
    .where({ status: 'paid' })
    .where(condition =>
      condition.whereNotNull('payoutDueAt').orWhereIn('id', startedBookingIds),
    );
  const purchase = await pickRow(query, targetIndex);
  if (purchase) {
    const reply = await sendAsUser(
      simulation,
      findMember(simulation, purchase.buyerId),
      `POST /purchases/${purchase.id}/dispute`,
      { reason: 'I did not get what I paid for.' },
    );
    recordWrite(simulation, 'disputes', reply && { id: purchase.id });
  }
}

/** Only the last member is ever deleted, so that the others keep trading. */
function deleteAccount(simulation) {
  const member = simulation.members.at(-1);
  member.isSignedOut = true;
  return sendAsUser(simulation, member, 'DELETE /me');
}

export const MEMBER_OPERATIONS = [
  [createListing, 3],
  [createOrder, 9],
  [cancelOrder, 2],
  [shipOrder, 6],
  [confirmReceipt, 2],
  [createBooking, 8],
  [cancelBooking, 2],
  [attendBooking, 3],
  [publishPitch, 3],
  [cancelPitch, 1],
  [createBacking, 7],
  [createWithdrawal, 3],
  [openDispute, 5],
  [deleteAccount, 1],
];
