import { NotFoundError } from '../../lib/errors.js';
import { applyVisibilityFilter } from '../visibility/filter.js';

export function applyPitchVisibility(query, viewerId) {
  query.modify(applyVisibilityFilter, {
    viewerId,
    table: 'pitches',
    authorColumn: 'founderId',
  });
}

/** Selects the published pitches that `viewerId` may see, and the viewer's own drafts. */
export function selectVisiblePitches(db, viewerId) {
  return db('pitches')
    .select(
      'pitches.id',
      'pitches.founderId',
      'pitches.title',
      'pitches.coverId',
      'pitches.currency',
      'pitches.goalMinor',
      'pitches.raisedMinor',
      'pitches.refundedMinor',
      'pitches.backerCount',
      'pitches.deadline',
      'pitches.status',
      'pitches.moderationStatus',
    )
    .where(condition =>
      condition
        .whereNot('pitches.status', 'draft')
        .orWhere('pitches.founderId', viewerId),
    )
    .modify(applyPitchVisibility, viewerId);
}

export function selectOwnPitches(db, userId) {
  return selectVisiblePitches(db, userId).where('pitches.founderId', userId);
}

/** Returns the row of `query` with id `pitchId`, or throws NotFoundError. */
export async function fetchPitch(query, pitchId) {
  const pitch = await query.where('pitches.id', pitchId).first();
  if (!pitch) {
    throw new NotFoundError(`Pitch ${pitchId} not found`);
  }
  return pitch;
}

/** Every write to a pitch or to its backings takes this lock first, which keeps `raisedMinor` exact. */
export function lockPitch(trx, pitchId) {
  return trx('pitches').where({ id: pitchId }).forNoKeyUpdate().first();
}

export function lockOwnPitch(trx, { userId, pitchId }) {
  return fetchPitch(
    selectOwnPitches(trx, userId).select('pitches.summary').forNoKeyUpdate(),
    pitchId,
  );
}

/** Returns `{ amountMinor, backerCount }` of the succeeded backings that match `filter`. */
export function sumSucceededBackings(db, filter) {
  return db('backings')
    .where({ ...filter, status: 'succeeded' })
    .first({
      amountMinor: db.raw('coalesce(sum(amount_minor), 0)::bigint'),
      backerCount: db.raw('count(DISTINCT backer_id)'),
    });
}
