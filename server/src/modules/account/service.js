import {
  hasMinimumAge,
  MINIMUM_AGE,
  profileSetupSchema,
} from '@dandali/common/profile.js';
import { BusinessRuleError } from '../../lib/errors.js';
import { parseInput } from '../../lib/validation.js';
import { updateBadgeCountry } from '../assessments/badges.js';
import { resolveOwnImageId } from '../media/service.js';
import { getImageUrl } from '../media/urls.js';
import { countUnreadNotifications } from '../notifications/service.js';
import { listCartListingIds } from '../orders/cart.js';
import {
  getMemberCurrency,
  getPaymentCurrency,
} from '../payments/currencies.js';
import { getExchangeRates } from '../payments/rates.js';
import { rewardReferrer } from '../referrals/service.js';
import { findUser, lockUser } from '../users/queries.js';
import { buildUserSearchVector } from '../users/search.js';
import { buildEditedModerationStatus } from '../visibility/filter.js';
import { getCoinBalance } from '../wallet/ledger.js';

export async function getAccount(context, { userId }) {
  const { db } = context;
  const [user, coinBalance, unreadNotificationCount, rates, cartListingIds] =
    await Promise.all([
      findUser(db, userId),
      getCoinBalance(db, userId),
      countUnreadNotifications(db, userId),
      getExchangeRates(context, db),
      listCartListingIds(db, userId),
    ]);
  return {
    ...user,
    avatarUrl: getImageUrl(user.avatarId),
    isProfileComplete: user.profileCompletedAt !== null,
    coinBalance,
    cartListingIds,
    currency: getMemberCurrency(user),
    paymentCurrency: getPaymentCurrency(context, { user, rates }),
    exchangeRates: rates,
    unreadNotificationCount,
  };
}

async function completeProfile(context, trx, { user, changes }) {
  parseInput(profileSetupSchema, changes);
  await trx('users')
    .where({ id: user.id })
    .update({ profileCompletedAt: context.clock.getCurrentTime() });
  await rewardReferrer(context, trx, user);
}

export async function updateProfile(
  context,
  { userId, changes: { avatarUrl, ...changes } },
) {
  const { db, clock } = context;
  if (changes.dob && !hasMinimumAge(changes.dob, clock.getCurrentTime())) {
    throw new BusinessRuleError(
      'UNDER_MINIMUM_AGE',
      `dob gives an age below ${MINIMUM_AGE}`,
      { minimumAge: MINIMUM_AGE },
    );
  }
  await db.transaction(async trx => {
    const user = await lockUser(trx, userId);
    const avatarId = await resolveOwnImageId(trx, userId, avatarUrl);
    await trx('users')
      .where({ id: userId })
      .update({
        ...changes,
        avatarId,
        searchVector: buildUserSearchVector({ ...user, ...changes }),
        moderationStatus: buildEditedModerationStatus(trx),
      });
    if (changes.country) {
      await updateBadgeCountry(trx, { userId, country: changes.country });
    }
    if (!user.profileCompletedAt) {
      await completeProfile(context, trx, { user, changes });
    }
  });
  return getAccount(context, { userId });
}
