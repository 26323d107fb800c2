import { isDeepStrictEqual } from 'node:util';
import { isDeadlinePassed } from '@dandali/common/deadlines.js';
import { insertIdempotently } from '../../lib/database.js';
import { ValidationError } from '../../lib/errors.js';
import { fetchPage } from '../../lib/pagination.js';
import { buildSearchVector } from '../../lib/search.js';
import { resolveOwnImageId } from '../media/service.js';
import { notifyStaff } from '../notifications/staff.js';
import { buildEditedModerationStatus } from '../visibility/filter.js';
import {
  fetchProgramme,
  selectApplicantCount,
  selectVisibleProgrammes,
} from './queries.js';
import { serializeProgramme } from './serializers.js';
import { getProgramme } from './service.js';

export async function createProviderProfile({ clock }, trx, user) {
  await trx('providerProfiles')
    .insert({ userId: user.id, createdAt: clock.getCurrentTime() })
    .onConflict()
    .ignore();
}

export function selectOwnProgrammes(db, providerId) {
  return selectVisibleProgrammes(db, providerId).where({ providerId });
}

export function listOwnProgrammes({ db, clock }, { userId, cursor }) {
  const query = selectOwnProgrammes(db, userId).select({
    applicantCount: selectApplicantCount(db),
    newApplicantCount: selectApplicantCount(db).where({ status: 'submitted' }),
  });
  return fetchPage(query, {
    cursor,
    sortColumn: 'programmes.createdAt',
    idColumn: 'programmes.id',
    serializeRow: row => serializeProgramme(row, clock),
  });
}

function buildProgrammeSearchVector(programme) {
  const { title, organisationName, award, description, eligibility } =
    programme;
  return buildSearchVector([
    title,
    organisationName,
    award,
    description,
    eligibility,
  ]);
}

function assertDeadlineNotPassed(deadline, clock) {
  if (isDeadlinePassed(deadline, clock.getCurrentTime())) {
    throw new ValidationError([{ path: 'deadline', code: 'DEADLINE_PASSED' }]);
  }
}

function requestVerification(context, trx, programmeId) {
  return notifyStaff(context, trx, {
    type: 'programme_queued',
    params: { programmeId },
  });
}

export async function createProgramme(
  context,
  { userId, values: { logoUrl, ...values } },
) {
  const { db, clock } = context;
  assertDeadlineNotPassed(values.deadline, clock);
  const programmeId = await db.transaction(async trx => {
    const { row, isNew } = await insertIdempotently(trx, {
      table: 'programmes',
      ownerColumn: 'providerId',
      values: {
        ...values,
        providerId: userId,
        logoId: await resolveOwnImageId(trx, userId, logoUrl),
        searchVector: buildProgrammeSearchVector(values),
        createdAt: clock.getCurrentTime(),
      },
    });
    if (isNew) {
      await requestVerification(context, trx, row.id);
    }
    return row.id;
  });
  return getProgramme(context, { viewerId: userId, programmeId });
}

/** Any text could introduce a fee or a false claim, so only the deadline can change without verification. */
function needsVerification(programme, { deadline, ...changes }) {
  return Object.entries(changes).some(
    ([column, value]) =>
      value !== undefined && !isDeepStrictEqual(value, programme[column]),
  );
}

function isDecided({ verified, revision, declinedRevision }) {
  return verified || declinedRevision === revision;
}

export async function updateProgramme(
  context,
  { userId, programmeId, changes: { logoUrl, ...values } },
) {
  await context.db.transaction(async trx => {
    const programme = await fetchProgramme(
      selectOwnProgrammes(trx, userId)
        .select('programmes.declinedRevision')
        .forNoKeyUpdate('programmes'),
      programmeId,
    );
    if (values.deadline && values.deadline !== programme.deadline) {
      assertDeadlineNotPassed(values.deadline, context.clock);
    }
    const changes = {
      ...values,
      logoId: await resolveOwnImageId(trx, userId, logoUrl),
    };
    if (needsVerification(programme, changes)) {
      changes.verified = false;
      changes.revision = programme.revision + 1;
      if (isDecided(programme)) {
        await requestVerification(context, trx, programmeId);
      }
    }
    await trx('programmes')
      .where({ id: programmeId })
      .update({
        ...changes,
        searchVector: buildProgrammeSearchVector({ ...programme, ...values }),
        moderationStatus: buildEditedModerationStatus(trx),
      });
  });
  return getProgramme(context, { viewerId: userId, programmeId });
}
