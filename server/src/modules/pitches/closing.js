import { getUtcDate } from '@dandali/common/deadlines.js';
import { isPitchOpen, PITCH_TRANSITIONS } from '@dandali/common/pitches.js';
import { OPEN_PURCHASE_STATUSES } from '@dandali/common/purchases.js';
import { canTransition } from '@dandali/common/transitions.js';
import { fetchColumnValues } from '../../lib/database.js';
import { BusinessRuleError } from '../../lib/errors.js';
import { processEachIdInTransaction } from '../../lib/tasks.js';
import { sendNotification } from '../notifications/service.js';
import { schedulePayout } from '../payments/payouts.js';
import { cancelPurchase } from '../payments/purchases.js';
import { lockPitch, sumSucceededBackings } from './queries.js';

export function assertPitchOpen({ clock }, pitch) {
  if (!isPitchOpen(pitch, clock.getCurrentTime())) {
    throw new BusinessRuleError(
      'PITCH_NOT_OPEN',
      `Pitch ${pitch.id} has status ${pitch.status} and deadline ${pitch.deadline}`,
    );
  }
}

export function notifyFounder(context, trx, { pitch, type, actorId }) {
  return sendNotification(context, trx, {
    userId: pitch.founderId,
    actorId,
    type,
    params: { pitchId: pitch.id, pitchTitle: pitch.title },
  });
}

/** Cancels a pending backing, or refunds a succeeded one. `trx` must hold the lock of its pitch. */
export async function cancelBacking(context, trx, backing) {
  await trx('backings')
    .where({ id: backing.id })
    .update({
      status: backing.status === 'succeeded' ? 'refunded' : 'cancelled',
    });
  await cancelPurchase(context, trx, backing.id);
}

/** Closes the locked `pitch` and refunds each backing that has not been paid out. */
export async function closePitch(context, trx, pitch) {
  const openBackings = await trx('backings')
    .join('purchases', 'purchases.id', 'backings.id')
    .where('backings.pitchId', pitch.id)
    .whereIn('purchases.status', OPEN_PURCHASE_STATUSES)
    .select('backings.*')
    .forNoKeyUpdate();
  for (const backing of openBackings) {
    await cancelBacking(context, trx, backing);
    if (backing.status === 'succeeded') {
      await sendNotification(context, trx, {
        userId: backing.backerId,
        type: 'backing_refunded',
        params: { backingId: backing.id, pitchTitle: pitch.title },
      });
    }
  }
  const remainder = await sumSucceededBackings(trx, { pitchId: pitch.id });
  await trx('pitches')
    .where({ id: pitch.id })
    .update({
      status: 'closed',
      raisedMinor: remainder.amountMinor,
      backerCount: remainder.backerCount,
      refundedMinor: pitch.raisedMinor - remainder.amountMinor,
      settledAt: context.clock.getCurrentTime(),
    });
}

async function schedulePitchPayouts(context, trx, pitch) {
  const backings = await trx('backings')
    .where({ pitchId: pitch.id, status: 'succeeded' })
    .select('id', 'backerId');
  for (const backing of backings) {
    await schedulePayout(context, trx, { purchaseId: backing.id });
  }
  for (const userId of new Set(backings.map(backing => backing.backerId))) {
    await sendNotification(context, trx, {
      userId,
      type: 'backed_pitch_succeeded',
      params: { pitchId: pitch.id, pitchTitle: pitch.title },
    });
  }
  await trx('pitches')
    .where({ id: pitch.id })
    .update({ settledAt: context.clock.getCurrentTime() });
}

async function settlePitch(context, trx, pitchId) {
  const pitch = await lockPitch(trx, pitchId);
  if (pitch.settledAt) {
    return;
  }
  if (pitch.status === 'funded') {
    await schedulePitchPayouts(context, trx, pitch);
    await notifyFounder(context, trx, { pitch, type: 'pitch_succeeded' });
  } else {
    await closePitch(context, trx, pitch);
    await notifyFounder(context, trx, { pitch, type: 'pitch_missed_goal' });
  }
}

/** After its deadline, a funded pitch pays its founder and any other refunds its backers. */
export async function settleDuePitches(context) {
  const { db, clock } = context;
  const pitchIds = await fetchColumnValues(
    db('pitches')
      .whereNot({ status: 'draft' })
      .where({ settledAt: null })
      .where('deadline', '<', getUtcDate(clock.getCurrentTime())),
    'id',
  );
  await processEachIdInTransaction(context, pitchIds, (trx, pitchId) =>
    settlePitch(context, trx, pitchId),
  );
}

/** The `onStatusChange` hook of the report target. */
export async function closePitchIfRemoved(context, trx, pitch) {
  const canClose = canTransition(PITCH_TRANSITIONS, pitch.status, 'closed');
  if (pitch.moderationStatus === 'removed' && canClose) {
    await closePitch(context, trx, pitch);
  }
}
