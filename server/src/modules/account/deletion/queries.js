// The rows that closing an account ends. The preview counts them, and the closure processes them.
import { CANCELLABLE_ORDER_STATUSES } from '@dandali/common/orders.js';
import { OPEN_WITHDRAWAL_STATUSES } from '@dandali/common/withdrawals.js';
import { selectOwnContents } from '../../content/queries.js';

export function selectCancellableOrders({ db }, userId) {
  return db('orders')
    .whereRaw('? IN (buyer_id, seller_id)', [userId])
    .whereIn('status', CANCELLABLE_ORDER_STATUSES);
}

/** A confirmed session that has started is left to `finalizeEndedBookings`. */
export function selectCancellableBookings({ db }, userId, currentTime) {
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
        .orWhere('startAt', '>', currentTime),
    );
}

export function selectUnsettledPitches({ db }, userId) {
  return db('pitches')
    .where({ founderId: userId, settledAt: null })
    .whereNot({ status: 'draft' });
}

export function selectUnfinishedEvents({ db }, userId, currentTime) {
  return selectOwnContents(db, userId)
    .where({ kind: 'event' })
    .where('endsAt', '>', currentTime);
}

export function selectOpenJobs({ db }, userId) {
  return db('jobs').where({ employerId: userId, status: 'open' });
}

export function selectOpenProgrammes({ db }, userId, currentDate) {
  return db('programmes')
    .where({ providerId: userId })
    .where('deadline', '>=', currentDate);
}

export function selectOpenWithdrawals({ db }, userId) {
  return db('withdrawals')
    .where({ userId })
    .whereIn('status', OPEN_WITHDRAWAL_STATUSES);
}
