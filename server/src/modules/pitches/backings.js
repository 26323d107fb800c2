import { COINS_PER_USD } from '@dandali/common/coins.js';
import { getClosingTime } from '@dandali/common/deadlines.js';
import {
  convertMoneyToCoins,
  convertRoundingDown,
} from '@dandali/common/exchange.js';
import { isPitchOpen } from '@dandali/common/pitches.js';
import { fetchColumnValues, insertIdempotently } from '../../lib/database.js';
import { ValidationError } from '../../lib/errors.js';
import { processEachIdInTransaction } from '../../lib/tasks.js';
import { addMilliseconds, DAY_MS } from '../../lib/time.js';
import { createPurchase } from '../payments/purchases.js';
import { assertPayableCurrency, getExchangeRates } from '../payments/rates.js';
import { getBacking } from './backingLists.js';
import { assertPitchOpen, cancelBacking, notifyFounder } from './closing.js';
import {
  fetchPitch,
  lockPitch,
  selectVisiblePitches,
  sumSucceededBackings,
} from './queries.js';

const PAYMENT_TIMEOUT_MS = DAY_MS;
const MAX_BACKING_USD = 100_000;

/** Returns the value of `price` in minor units of `pitchCurrency`, rounded down. */
async function convertBackingAmount(context, trx, { price, pitchCurrency }) {
  await assertPayableCurrency(context, trx, price.currency);
  await assertPayableCurrency(context, trx, pitchCurrency);
  const rates = await getExchangeRates(context, trx);
  const amountMinor = convertRoundingDown(price, pitchCurrency, rates);
  const coins = convertMoneyToCoins(price, rates);
  if (amountMinor === 0 || coins === 0) {
    throw new ValidationError([
      { path: 'amountMinor', code: 'BACKING_TOO_SMALL' },
    ]);
  }
  if (coins > MAX_BACKING_USD * COINS_PER_USD) {
    throw new ValidationError([
      { path: 'amountMinor', code: 'BACKING_TOO_LARGE', max: MAX_BACKING_USD },
    ]);
  }
  return amountMinor;
}

function getPaymentExpiry(pitch, createdAt) {
  const expiresAt = addMilliseconds(createdAt, PAYMENT_TIMEOUT_MS);
  return new Date(Math.min(expiresAt, getClosingTime(pitch.deadline)));
}

/** Creates a pending backing and its purchase. It counts towards the pitch once `confirmBacking` accepts its payment. */
export async function createBacking(context, { userId, pitchId, values }) {
  const createdAt = context.clock.getCurrentTime();
  const backingId = await context.db.transaction(async trx => {
    const pitch = await fetchPitch(
      selectVisiblePitches(trx, userId).forNoKeyUpdate(),
      pitchId,
    );
    assertPitchOpen(context, pitch);
    const price = {
      amountMinor: values.amountMinor,
      currency: values.currency ?? pitch.currency,
    };
    const amountMinor = await convertBackingAmount(context, trx, {
      price,
      pitchCurrency: pitch.currency,
    });
    const { row: backing, isNew } = await insertIdempotently(trx, {
      table: 'backings',
      ownerColumn: 'backerId',
      values: {
        pitchId,
        backerId: userId,
        amountMinor,
        idempotencyKey: values.idempotencyKey,
        createdAt,
      },
    });
    if (isNew) {
      await createPurchase(context, trx, {
        id: backing.id,
        type: 'backing',
        sourceId: pitchId,
        buyerId: userId,
        payeeId: pitch.founderId,
        title: pitch.title,
        price,
        expiresAt: getPaymentExpiry(pitch, createdAt),
      });
    }
    return backing.id;
  });
  return getBacking(context, { userId, backingId });
}

/** Locks the pitch of the backing, and returns the backing with that `pitch`. */
export async function lockBacking(trx, backingId) {
  const { pitchId } = await trx('backings').where({ id: backingId }).first();
  const pitch = await lockPitch(trx, pitchId);
  // Read again: the status may have changed while this transaction waited for the lock.
  const backing = await trx('backings').where({ id: backingId }).first();
  return { ...backing, pitch };
}

async function canAcceptBacking({ clock }, trx, { pitch, backerId }) {
  // settledAt guards against a process whose clock is behind that of the process that settled the pitch.
  if (pitch.settledAt || !isPitchOpen(pitch, clock.getCurrentTime())) {
    return false;
  }
  // A suspension opens a case only for payouts that exist, so staff could never refund a later one.
  const visiblePitch = await selectVisiblePitches(trx, backerId)
    .where('pitches.id', pitch.id)
    .first();
  return visiblePitch !== undefined;
}

/** Adds a paid backing to its pitch. Returns false, for a refund, if the pitch no longer accepts it. */
export async function confirmBacking(context, trx, { pitch, ...backing }) {
  const { id, pitchId, backerId, amountMinor } = backing;
  if (!(await canAcceptBacking(context, trx, { pitch, backerId }))) {
    await trx('backings').where({ id }).update({ status: 'refunded' });
    return false;
  }
  const earlierTotal = await sumSucceededBackings(trx, { pitchId, backerId });
  const isNewBacker = earlierTotal.amountMinor === 0;
  const raisedMinor = pitch.raisedMinor + amountMinor;
  const status = raisedMinor >= pitch.goalMinor ? 'funded' : 'live';

  await trx('backings').where({ id }).update({ status: 'succeeded' });
  await trx('pitches')
    .where({ id: pitchId })
    .update({
      raisedMinor,
      status,
      backerCount: pitch.backerCount + (isNewBacker ? 1 : 0),
    });
  await notifyFounder(context, trx, {
    pitch,
    type: status === pitch.status ? 'backing_received' : 'pitch_goal_reached',
    actorId: backerId,
  });
  return true;
}

export async function isBackedPitchHidden(db, backingId) {
  const { moderationStatus } = await db('backings')
    .join('pitches', 'pitches.id', 'backings.pitchId')
    .where('backings.id', backingId)
    .first('pitches.moderationStatus');
  return moderationStatus === 'hidden';
}

export async function expireUnpaidBackings(context) {
  const { db, clock } = context;
  const backingIds = await fetchColumnValues(
    db('backings')
      .join('purchases', 'purchases.id', 'backings.id')
      .where('backings.status', 'pending')
      .where('purchases.expiresAt', '<=', clock.getCurrentTime()),
    'backings.id',
  );
  await processEachIdInTransaction(context, backingIds, async (trx, id) => {
    const backing = await lockBacking(trx, id);
    if (backing.status === 'pending') {
      await cancelBacking(context, trx, backing);
    }
  });
}
