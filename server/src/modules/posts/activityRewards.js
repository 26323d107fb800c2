import { getUtcDate } from '@dandali/common/deadlines.js';
import { addMilliseconds, DAY_MS } from '../../lib/time.js';
import { lockUser } from '../users/queries.js';
import { creditCoins } from '../wallet/ledger.js';

// The refId of an activity entry is its UTC date, so the unique index of the ledger allows one entry a day.
export function getActivityRefId(time) {
  return getUtcDate(time);
}

function listWeekRefIds(time) {
  const daysSinceMonday = (time.getUTCDay() + 6) % 7;
  return Array.from({ length: 7 }, (_, dayIndex) =>
    getActivityRefId(
      addMilliseconds(time, (dayIndex - daysSinceMonday) * DAY_MS),
    ),
  );
}

/** Selects the ledger entry, if any, that rewarded `userId` for the day `refId`. */
export function selectActivityReward(db, { userId, refId }) {
  return db('coinLedger')
    .select('id')
    .where({ userId, reason: 'activity', refId });
}

/** Credits the reward for the day of `time`, once and within the weekly cap. Returns the number of coins credited. */
export async function rewardActivity(context, trx, { userId, time }) {
  const { ACTIVITY_REWARD_COINS, ACTIVITY_WEEKLY_CAP_COINS } = context.config;
  // Two writes on either side of midnight would otherwise read the same weekly sum.
  await lockUser(trx, userId);
  const { weeklyCoins } = await trx('coinLedger')
    .where({ userId, reason: 'activity' })
    .whereIn('refId', listWeekRefIds(time))
    .first(trx.raw('coalesce(sum(delta), 0)::bigint AS weekly_coins'));
  const remainingCoins = Math.max(ACTIVITY_WEEKLY_CAP_COINS - weeklyCoins, 0);
  const coins = Math.min(ACTIVITY_REWARD_COINS, remainingCoins);
  const isCredited = await creditCoins(context, trx, {
    userId,
    coins,
    reason: 'activity',
    refId: getActivityRefId(time),
  });
  return isCredited ? coins : 0;
}
