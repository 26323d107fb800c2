import { SIGN_IN_CODE_TTL_MINUTES } from '@dandali/common/auth.js';
import {
  BusinessRuleError,
  ForbiddenError,
  ServiceUnavailableError,
  UnauthorizedError,
} from '../../lib/errors.js';
import { applyTimeout } from '../../lib/timeout.js';
import { getTranslator } from '../../lib/translation.js';
import {
  generateReferralCode,
  resolveReferrerId,
} from '../referrals/service.js';
import { findLatestStaffAction } from '../users/staff.js';
import { buildCodeEmail } from './codeEmail.js';
import { recordDevice } from './devices.js';
import { createSession } from './sessions.js';
import { consumeSignInCode, createSignInCode } from './signInCodes.js';

const CODE_DELIVERY_TIMEOUT_MS = 12000;

function deliverCode({ mailer, smsSender }, { email, phone, code, language }) {
  const t = getTranslator(language);
  const values = { code, minutes: SIGN_IN_CODE_TTL_MINUTES };
  if (phone) {
    return smsSender.sendSms({
      to: phone,
      text: t('signInCode.sms', values),
    });
  }
  return mailer.sendMail({ to: email, ...buildCodeEmail(language, values) });
}

export async function requestSignInCode(
  context,
  { email, phone, referralCode, language },
) {
  const { db, smsSender } = context;
  if (phone && !smsSender) {
    throw new BusinessRuleError(
      'PHONE_SIGN_IN_UNAVAILABLE',
      'SMS_SENDER_MODULE is not configured',
    );
  }
  // Rejects a mistyped referral code while the member is still on the form that holds it.
  await resolveReferrerId(db, referralCode);

  const { id, code, expiresAt } = await createSignInCode(
    context,
    email ?? phone,
  );
  try {
    await applyTimeout(
      deliverCode(context, { email, phone, code, language }),
      CODE_DELIVERY_TIMEOUT_MS,
    );
  } catch (error) {
    // An undelivered code does not count towards the hourly limit, unless it has a failed attempt.
    await db('signInCodes').where({ id, failedAttemptCount: 0 }).delete();
    // error.message may quote the recipient, so only the code is reported.
    throw new ServiceUnavailableError(
      'CODE_DELIVERY_FAILED',
      `Sign-in code delivery failed (${error.code ?? error.name})`,
    );
  }
  return { expiresAt };
}

async function findOrCreateUser({ clock }, trx, contact) {
  let user = await trx('users').where(contact).first();
  // The insert writes nothing if the random referral code already exists; the next iteration generates another.
  while (!user) {
    await trx('users')
      .insert({
        ...contact,
        referralCode: generateReferralCode(),
        createdAt: clock.getCurrentTime(),
      })
      .onConflict()
      .ignore();
    user = await trx('users').where(contact).first();
  }
  return user;
}

/** Starts a session for a verified `email` or `phone`, and creates the account on first use. */
export async function signInUser(
  context,
  trx,
  { email, phone, referrerId, deviceId },
) {
  const user = await findOrCreateUser(
    context,
    trx,
    email ? { email } : { phone },
  );
  if (user.suspendedAt) {
    const suspension = await findLatestStaffAction(trx, {
      action: 'member_suspended',
      targetId: user.id,
    });
    throw new ForbiddenError(
      'ACCOUNT_SUSPENDED',
      `User ${user.id} is suspended`,
      { note: suspension?.reason },
    );
  }
  const isProfileComplete = user.profileCompletedAt !== null;
  if (referrerId && !isProfileComplete) {
    await trx('users')
      .where({ id: user.id })
      .update({ referredBy: referrerId });
  }
  if (deviceId) {
    await recordDevice(context, trx, { user, deviceId });
  }
  const tokens = await createSession(context, trx, user.id);
  return { ...tokens, userId: user.id, isProfileComplete };
}

export async function verifySignInCode(
  context,
  { email, phone, code, referralCode, deviceId },
) {
  const referrerId = await resolveReferrerId(context.db, referralCode);
  const session = await context.db.transaction(async trx => {
    const isValid = await consumeSignInCode(context, trx, {
      destination: email ?? phone,
      code,
    });
    return isValid
      ? signInUser(context, trx, { email, phone, referrerId, deviceId })
      : null;
  });
  if (!session) {
    throw new UnauthorizedError(
      'CODE_INVALID',
      'code is incorrect, expired or already used',
    );
  }
  return session;
}
