import { REFUND_NOTICE_HOURS } from '@dandali/common/bookings.js';
import { addMilliseconds, HOUR_MS } from '../../../lib/time.js';
import { getWallet, listUnreleasedEarnings } from '../../wallet/service.js';
import {
  selectCancellableBookings,
  selectCancellableOrders,
  selectOpenJobs,
  selectOpenProgrammes,
  selectOpenWithdrawals,
  selectUnfinishedEvents,
  selectUnsettledPitches,
} from './queries.js';

const LISTED_EARNING_COUNT = 3;

/** Selects the paid sessions that `userId` booked and can no longer cancel with a refund. */
function selectLateBookings(context, userId) {
  const refundCutoffTime = addMilliseconds(
    context.clock.getCurrentTime(),
    REFUND_NOTICE_HOURS * HOUR_MS,
  );
  return selectCancellableBookings(context, userId)
    .where({ menteeId: userId, status: 'confirmed' })
    .where('startAt', '<=', refundCutoffTime)
    .whereRaw('price_coins + price_minor > 0');
}

function countAffectedRows(context, userId) {
  const { db } = context;
  return db.first({
    // An order is visible to its seller only once it is paid.
    orders: selectCancellableOrders(context, userId)
      .whereRaw("(status = 'paid' OR buyer_id = ?)", [userId])
      .count(),
    bookings: selectCancellableBookings(context, userId).count(),
    lateBookings: selectLateBookings(context, userId).count(),
    pitches: selectUnsettledPitches(context, userId).count(),
    events: selectUnfinishedEvents(context, userId).count(),
    listings: db('listings')
      .where({ sellerId: userId, status: 'active' })
      .count(),
    jobs: selectOpenJobs(context, userId).count(),
    programmes: selectOpenProgrammes(context, userId).count(),
    jobApplications: db('applications').where({ userId }).count(),
    programmeApplications: db('programmeApplications')
      .where({ userId })
      .count(),
    withdrawals: selectOpenWithdrawals(context, userId).count(),
  });
}

/** Returns what deleting the account of `userId` would cancel and forfeit. */
export async function getDeletionPreview(context, { userId }) {
  const [counts, wallet, earnings] = await Promise.all([
    countAffectedRows(context, userId),
    getWallet(context, { userId }),
    listUnreleasedEarnings(context, { userId }),
  ]);
  return {
    coinBalance: wallet.balance,
    unreleasedCoins: wallet.unreleasedCoins,
    earnings: earnings.items.slice(0, LISTED_EARNING_COUNT),
    hasMoreEarnings: earnings.items.length > LISTED_EARNING_COUNT,
    openWithdrawalCount: counts.withdrawals,
    effectCounts: {
      orders: counts.orders,
      bookings: counts.bookings - counts.lateBookings,
      lateBookings: counts.lateBookings,
      pitches: counts.pitches,
      events: counts.events,
      listings: counts.listings,
      postings: counts.jobs + counts.programmes,
      applications: counts.jobApplications + counts.programmeApplications,
    },
  };
}
