import { REFUND_NOTICE_HOURS } from '@dandali/common/bookings.js';
import { getUtcDate } from '@dandali/common/deadlines.js';
import { compileQuery } from '../../../lib/compiledQueries.js';
import { addMilliseconds, HOUR_MS } from '../../../lib/time.js';
import { getCoinBalance } from '../../wallet/ledger.js';
import {
  listUnreleasedEarnings,
  sumUnreleasedCoins,
} from '../../wallet/service.js';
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
function selectLateBookings(
  context,
  { userId, currentTime, refundCutoffTime },
) {
  return selectCancellableBookings(context, userId, currentTime)
    .where({ menteeId: userId, status: 'confirmed' })
    .where('startAt', '<=', refundCutoffTime)
    .whereRaw('price_coins + price_minor > 0');
}

const fetchAffectedRowCounts = compileQuery((db, params) => {
  const { userId, currentTime, currentDate } = params;
  const context = { db };
  return db.first({
    // An order is visible to its seller only once it is paid.
    orders: selectCancellableOrders(context, userId)
      .whereRaw("(status = 'paid' OR buyer_id = ?)", [userId])
      .count(),
    bookings: selectCancellableBookings(context, userId, currentTime).count(),
    lateBookings: selectLateBookings(context, params).count(),
    pitches: selectUnsettledPitches(context, userId).count(),
    events: selectUnfinishedEvents(context, userId, currentTime).count(),
    listings: db('listings')
      .where({ sellerId: userId, status: 'active' })
      .count(),
    jobs: selectOpenJobs(context, userId).count(),
    programmes: selectOpenProgrammes(context, userId, currentDate).count(),
    jobApplications: db('applications').where({ userId }).count(),
    programmeApplications: db('programmeApplications')
      .where({ userId })
      .count(),
    withdrawals: selectOpenWithdrawals(context, userId).count(),
  });
});

async function countAffectedRows({ db, clock }, userId) {
  const currentTime = clock.getCurrentTime();
  const [counts] = await fetchAffectedRowCounts(db, {
    userId,
    currentTime,
    currentDate: getUtcDate(currentTime),
    refundCutoffTime: addMilliseconds(
      currentTime,
      REFUND_NOTICE_HOURS * HOUR_MS,
    ),
  });
  return counts;
}

/** Returns what deleting the account of `userId` would cancel and forfeit. */
export async function getDeletionPreview(context, { userId }) {
  const [counts, coinBalance, unreleasedCoins, earnings] = await Promise.all([
    countAffectedRows(context, userId),
    getCoinBalance(context.db, userId),
    sumUnreleasedCoins(context.db, userId),
    listUnreleasedEarnings(context, { userId }),
  ]);
  return {
    coinBalance,
    unreleasedCoins,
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
