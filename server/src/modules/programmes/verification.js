import { ConflictError } from '../../lib/errors.js';
import { sendNotification } from '../notifications/service.js';
import { assertNoConflictOfInterest, logStaffAction } from '../users/staff.js';
import { fetchProgramme, selectVisibleProgrammes } from './queries.js';
import { getProgramme } from './service.js';

function assertCanVerify(programme, { staffId, revision }) {
  assertNoConflictOfInterest(staffId, [programme.providerId]);
  if (programme.revision !== revision) {
    throw new ConflictError(
      'PROGRAMME_CHANGED',
      `Programme ${programme.id} has revision ${programme.revision}, not ${revision}`,
    );
  }
}

/** `revision` is the one that the moderator read, so an edit made since then cannot receive the mark. */
export async function verifyProgramme(
  context,
  { staffId, programmeId, revision, reason },
) {
  await context.db.transaction(async trx => {
    const programme = await fetchProgramme(
      selectVisibleProgrammes(trx, staffId).forNoKeyUpdate('programmes'),
      programmeId,
    );
    assertCanVerify(programme, { staffId, revision });
    if (programme.verified) {
      return;
    }
    await trx('programmes')
      .where({ id: programmeId })
      .update({ verified: true });
    await logStaffAction(context, trx, {
      actorId: staffId,
      action: 'programme_verified',
      targetId: programmeId,
      reason,
    });
    await sendNotification(context, trx, {
      userId: programme.providerId,
      type: 'programme_verified',
      params: { programmeId, programmeTitle: programme.title },
    });
  });
  return getProgramme(context, { viewerId: staffId, programmeId });
}
