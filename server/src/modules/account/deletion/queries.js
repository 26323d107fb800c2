// The rows that closing an account ends. The preview counts them, and the closure processes them.
import { getUtcDate } from '@dandali/common/deadlines.js';
import { CANCELLABLE_ORDER_STATUSES } from '@dandali/common/orders.js';
import { OPEN_WITHDRAWAL_STATUSES } from '@dandali/common/withdrawals.js';
import { selectOwnContents } from '../../content/queries.js';

export function selectCancellableOrders({ db }, userId) {
  return db('orders')
    .whereRaw('? IN (buyer_id, seller_id)', [userId])
    .whereIn('status', CANCELLABLE_ORDER_STATUSES);
}

/** A confirmed session that has started is left to `finalizeEndedBookings`. */
export function selectCancellableBookings({ db, clock }, userId) {
  return db('bookings')
    .whereIn(
      'id',
      db('bookingParticipants')
        .select('bookingId')
        .where({ userId, isActive: true }),
    )
    .where(condition =>
      condition
        .where({ status: 'pending_payment' })
        .orWhere('startAt', '>', clock.getCurrentTime()),
    );
}

export function selectUnsettledPitches({ db }, userId) {
  return db('pitches')
    .where({ founderId: userId, settledAt: null })
    .whereNot({ status: 'draft' });
}

export function selectUnfinishedEvents({ db, clock }, userId) {
  return selectOwnContents(db, userId)
    .where({ kind: 'event' })
    .where('endsAt', '>', clock.getCurrentTime());
}

export function selectOpenJobs({ db }, userId) {
  return db('jobs').where({ employerId: userId, status: 'open' });
}

export function selectOpenProgrammes({ db, clock }, userId) {
  return db('programmes')
    .where({ providerId: userId })
    .where('deadline', '>=', getUtcDate(clock.getCurrentTime()));
}

export function selectOpenWithdrawals({ db }, userId) {
  return db('withdrawals')
    .where({ userId })
    .whereIn('status', OPEN_WITHDRAWAL_STATUSES);
}
