import { isDeadlinePassed } from '@dandali/common/deadlines.js';
import {
  getDeadlineRange,
  PITCH_TRANSITIONS,
} from '@dandali/common/pitches.js';
import { insertIdempotently } from '../../lib/database.js';
import { BusinessRuleError, ValidationError } from '../../lib/errors.js';
import { buildSearchVector } from '../../lib/search.js';
import { assertTransition } from '../../lib/transitions.js';
import { resolveOwnImageId } from '../media/service.js';
import { assertPayableCurrency } from '../payments/rates.js';
import { buildEditedModerationStatus } from '../visibility/filter.js';
import { assertPitchOpen, closePitch } from './closing.js';
import { lockOwnPitch } from './queries.js';
import { getPitch } from './service.js';

const FROZEN_FIELDS = ['goalMinor', 'currency', 'deadline'];

export async function createFounderProfile({ clock }, trx, user) {
  await trx('founderProfiles')
    .insert({ userId: user.id, createdAt: clock.getCurrentTime() })
    .onConflict()
    .ignore();
}

async function assertValidTerms(context, db, { currency, deadline }) {
  const { earliestDeadline, latestDeadline } = getDeadlineRange(
    context.clock.getCurrentTime(),
  );
  if (deadline < earliestDeadline || deadline > latestDeadline) {
    throw new ValidationError([
      { path: 'deadline', code: 'PITCH_DEADLINE_OUT_OF_RANGE' },
    ]);
  }
  await assertPayableCurrency(context, db, currency);
}

function assertTermsUnchanged(pitch, editedPitch) {
  const changedField = FROZEN_FIELDS.find(
    field => editedPitch[field] !== pitch[field],
  );
  if (changedField) {
    throw new BusinessRuleError(
      'PITCH_TERMS_FROZEN',
      `${changedField} of pitch ${pitch.id} cannot change after publication`,
    );
  }
}

export async function createPitch(
  context,
  { userId, values: { coverUrl, ...values } },
) {
  const { db, clock } = context;
  await assertValidTerms(context, db, values);
  const { row: pitch } = await insertIdempotently(db, {
    table: 'pitches',
    ownerColumn: 'founderId',
    values: {
      ...values,
      founderId: userId,
      coverId: await resolveOwnImageId(db, userId, coverUrl),
      searchVector: buildSearchVector([values.title, values.summary]),
      createdAt: clock.getCurrentTime(),
    },
  });
  return getPitch(context, { viewerId: userId, pitchId: pitch.id });
}

export async function updatePitch(
  context,
  { userId, pitchId, changes: { coverUrl, ...changes } },
) {
  await context.db.transaction(async trx => {
    const pitch = await lockOwnPitch(trx, { userId, pitchId });
    const editedPitch = { ...pitch, ...changes };
    if (pitch.status === 'draft') {
      await assertValidTerms(context, trx, editedPitch);
    } else {
      assertTermsUnchanged(pitch, editedPitch);
    }
    const { title, summary } = editedPitch;
    await trx('pitches')
      .where({ id: pitchId })
      .update({
        ...changes,
        coverId: await resolveOwnImageId(trx, userId, coverUrl),
        searchVector: buildSearchVector([title, summary]),
        moderationStatus: buildEditedModerationStatus(trx),
      });
  });
  return getPitch(context, { viewerId: userId, pitchId });
}

export async function publishPitch(context, { userId, pitchId }) {
  const currentTime = context.clock.getCurrentTime();
  await context.db.transaction(async trx => {
    const pitch = await lockOwnPitch(trx, { userId, pitchId });
    assertTransition(PITCH_TRANSITIONS, pitch.status, 'live');
    if (isDeadlinePassed(pitch.deadline, currentTime)) {
      throw new BusinessRuleError(
        'PITCH_DEADLINE_PASSED',
        `Deadline ${pitch.deadline} of pitch ${pitchId} has passed`,
      );
    }
    await assertPayableCurrency(context, trx, pitch.currency);
    await trx('pitches')
      .where({ id: pitchId })
      .update({ status: 'live', publishedAt: currentTime });
  });
  return getPitch(context, { viewerId: userId, pitchId });
}

/** Closes an open pitch before its deadline and refunds every backer. */
export async function cancelPitch(context, { userId, pitchId }) {
  await context.db.transaction(async trx => {
    const pitch = await lockOwnPitch(trx, { userId, pitchId });
    assertPitchOpen(context, pitch);
    await closePitch(context, trx, pitch);
  });
  return getPitch(context, { viewerId: userId, pitchId });
}

export async function deleteDraftPitch({ db }, { userId, pitchId }) {
  await db.transaction(async trx => {
    const { status } = await lockOwnPitch(trx, { userId, pitchId });
    if (status !== 'draft') {
      throw new BusinessRuleError(
        'PITCH_ALREADY_PUBLISHED',
        `Pitch ${pitchId} has status ${status}; only a draft can be deleted`,
      );
    }
    await trx('pitches').where({ id: pitchId }).delete();
  });
}
