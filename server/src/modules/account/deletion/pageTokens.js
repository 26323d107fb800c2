// The deletion page keeps no session. Its forms carry a signed token that only its own routes accept.
import { timingSafeEqual } from 'node:crypto';
import { UnauthorizedError } from '../../../lib/errors.js';
import { computeHmac } from '../../../lib/hmac.js';
import { MINUTE_MS } from '../../../lib/time.js';
import { consumeSignInCode } from '../../auth/signInCodes.js';

const TOKEN_TTL_MS = 30 * MINUTE_MS;

function buildToken(config, userId, expiryTimeMs) {
  const payload = `${userId}.${expiryTimeMs}`;
  return `${payload}.${computeHmac(config, 'deletionPage', payload)}`;
}

export function signPageToken({ config, clock }, userId) {
  return buildToken(
    config,
    userId,
    clock.getCurrentTime().getTime() + TOKEN_TTL_MS,
  );
}

/** Returns the user id of `token`, or throws UnauthorizedError. */
export function verifyPageToken({ config, clock }, token) {
  const [userId, expiryTimeMs] = token.split('.');
  const actual = Buffer.from(token);
  const expected = Buffer.from(buildToken(config, userId, expiryTimeMs));
  const isValid =
    actual.length === expected.length &&
    timingSafeEqual(actual, expected) &&
    Number(expiryTimeMs) > clock.getCurrentTime().getTime();
  if (!isValid) {
    throw new UnauthorizedError('UNAUTHORIZED', 'token is invalid or expired');
  }
  return userId;
}

/**
 * Consumes `code` and returns the account of `email` or `phone`, or undefined if there is none.
 * Unlike a sign-in, it creates no account and admits a suspended member.
 */
export async function findUserByCode(context, { email, phone, code }) {
  const { db } = context;
  const isValid = await db.transaction(trx =>
    consumeSignInCode(context, trx, { destination: email ?? phone, code }),
  );
  if (!isValid) {
    throw new UnauthorizedError(
      'CODE_INVALID',
      'code is incorrect, expired or already used',
    );
  }
  return db('users')
    .where(email ? { email } : { phone })
    .first();
}
