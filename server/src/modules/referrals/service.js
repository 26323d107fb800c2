import { REFERRAL_CODE_LENGTH } from '@dandali/common/auth.js';
import { customAlphabet } from 'nanoid';
import { fetchColumnValues } from '../../lib/database.js';
import { BusinessRuleError } from '../../lib/errors.js';
import { computeHmac } from '../../lib/hmac.js';
import { sendNotification } from '../notifications/service.js';
import { findUser } from '../users/queries.js';
import { creditCoins } from '../wallet/ledger.js';

// The alphabet omits 0, 1, I, L and O, which are confused when read aloud or typed.
export const generateReferralCode = customAlphabet(
  '23456789ABCDEFGHJKMNPQRSTUVWXYZ',
  REFERRAL_CODE_LENGTH,
);

/** Returns the id of the member who owns `referralCode`, or null if the code is empty. */
export async function resolveReferrerId(db, referralCode) {
  if (!referralCode) {
    return null;
  }
  const referrer = await db('users')
    .where({ referralCode, deletedAt: null, suspendedAt: null })
    .whereNotNull('profileCompletedAt')
    .first('id');
  if (!referrer) {
    throw new BusinessRuleError(
      'REFERRAL_CODE_UNKNOWN',
      `referralCode ${referralCode} matches no member`,
      {
        fields: [{ path: 'referralCode', code: 'REFERRAL_CODE_UNKNOWN' }],
      },
    );
  }
  return referrer.id;
}

/** Treats `name+tag@host` as `name@host`. */
function getCanonicalContact({ email, phone }) {
  return email ? email.replace(/\+[^@]*@/, '@') : phone;
}

function listDeviceHmacs(trx, userId) {
  return fetchColumnValues(trx('userDevices').where({ userId }), 'deviceHmac');
}

/** Records all of `identityHmacs` and returns true, or records none if any has paid a referral before. */
async function claimIdentities(trx, identityHmacs) {
  const claims = await trx('referralClaims')
    .insert(identityHmacs.toSorted().map(identityHmac => ({ identityHmac })))
    .onConflict()
    .ignore()
    .returning('identityHmac');
  if (claims.length === identityHmacs.length) {
    return true;
  }
  await trx('referralClaims')
    .whereIn(
      'identityHmac',
      claims.map(claim => claim.identityHmac),
    )
    .delete();
  return false;
}

/** Pays the referrer of `referee`, who has just completed their profile, unless it is a self-referral. */
export async function rewardReferrer(context, trx, referee) {
  if (!referee.referredBy) {
    return;
  }
  const referrer = await findUser(trx, referee.referredBy);
  const referrerDeviceHmacs = await listDeviceHmacs(trx, referrer.id);
  const deviceHmacs = await listDeviceHmacs(trx, referee.id);
  const contact = getCanonicalContact(referee);
  const isSelfReferral =
    contact === getCanonicalContact(referrer) ||
    deviceHmacs.some(hmac => referrerDeviceHmacs.includes(hmac));
  if (isSelfReferral || deviceHmacs.length === 0 || referrer.deletedAt) {
    return;
  }
  if (
    !(await claimIdentities(trx, [
      computeHmac(context.config, 'contact', contact),
      ...deviceHmacs,
    ]))
  ) {
    return;
  }

  const coins = context.config.REFERRAL_REWARD_COINS;
  const isCredited = await creditCoins(context, trx, {
    userId: referrer.id,
    coins,
    reason: 'referral',
    refId: referee.id,
    counterpartyId: referee.id,
  });
  if (isCredited) {
    await sendNotification(context, trx, {
      userId: referrer.id,
      actorId: referee.id,
      type: 'referral_rewarded',
      params: { coins },
    });
  }
}
