import { getUtcDate } from '@dandali/common/deadlines.js';
import { ConflictError } from '../../lib/errors.js';
import { fetchPage } from '../../lib/pagination.js';
import { sendNotification } from '../notifications/service.js';
import { assertNoConflictOfInterest, logStaffAction } from '../users/staff.js';
import {
  DEADLINE_ORDER,
  fetchProgramme,
  selectVisibleProgrammes,
} from './queries.js';
import { serializeProgramme } from './serializers.js';
import { getProgramme } from './service.js';

export function selectVerificationQueue(db, { staffId, currentDate }) {
  return selectVisibleProgrammes(db, staffId)
    .whereRaw('NOT verified')
    .whereRaw('declined_revision IS DISTINCT FROM revision')
    .where('deadline', '>=', currentDate);
}

/** Lists the open programmes whose current revision staff have not decided, nearest deadline first. */
export function listVerificationQueue(context, { staffId, cursor }) {
  const currentDate = getUtcDate(context.clock.getCurrentTime());
  const query = selectVerificationQueue(context.db, { staffId, currentDate });
  return fetchPage(query, {
    ...DEADLINE_ORDER,
    cursor,
    serializeRow: row => serializeProgramme(row, context.clock),
  });
}

function assertCanDecide(programme, { staffId, revision }) {
  assertNoConflictOfInterest(staffId, [programme.providerId]);
  if (programme.revision !== revision) {
    throw new ConflictError(
      'PROGRAMME_CHANGED',
      `Programme ${programme.id} has revision ${programme.revision}, not ${revision}`,
    );
  }
}

/**
 * Gives or declines the verified mark. A repeat changes nothing.
 * `revision` is the one that the moderator read, so an edit made since then cannot receive the mark.
 */
export async function decideVerification(
  context,
  { staffId, programmeId, verified, revision, reason },
) {
  const changes = { verified, declinedRevision: verified ? null : revision };
  const action = verified ? 'programme_verified' : 'verification_declined';
  await context.db.transaction(async trx => {
    const programme = await fetchProgramme(
      selectVisibleProgrammes(trx, staffId)
        .select('programmes.declinedRevision')
        .forNoKeyUpdate('programmes'),
      programmeId,
    );
    assertCanDecide(programme, { staffId, revision });
    if (
      verified ? programme.verified : programme.declinedRevision === revision
    ) {
      return;
    }
    await trx('programmes').where({ id: programmeId }).update(changes);
    await logStaffAction(context, trx, {
      actorId: staffId,
      action,
      targetId: programmeId,
      memberId: programme.providerId,
      reason,
    });
    const params = { programmeId, programmeTitle: programme.title };
    await sendNotification(context, trx, {
      userId: programme.providerId,
      type: action,
      params: verified ? params : { ...params, note: reason },
    });
  });
  return getProgramme(context, { viewerId: staffId, programmeId });
}
