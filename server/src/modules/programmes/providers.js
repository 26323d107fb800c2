import { isDeepStrictEqual } from 'node:util';
import { isDeadlinePassed } from '@dandali/common/deadlines.js';
import { insertIdempotently } from '../../lib/database.js';
import { ValidationError } from '../../lib/errors.js';
import { fetchPage } from '../../lib/pagination.js';
import { buildSearchVector } from '../../lib/search.js';
import { resolveOwnImageId } from '../media/service.js';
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

export async function createProgramme(
  context,
  { userId, values: { logoUrl, ...values } },
) {
  const { db, clock } = context;
  assertDeadlineNotPassed(values.deadline, clock);
  const { row } = await insertIdempotently(db, {
    table: 'programmes',
    ownerColumn: 'providerId',
    values: {
      ...values,
      providerId: userId,
      logoId: await resolveOwnImageId(db, userId, logoUrl),
      searchVector: buildProgrammeSearchVector(values),
      createdAt: clock.getCurrentTime(),
    },
  });
  return getProgramme(context, { viewerId: userId, programmeId: row.id });
}

/** Any text could introduce a fee or a false claim, so only the deadline can change without verification. */
function needsVerification(programme, { deadline, ...changes }) {
  return Object.entries(changes).some(
    ([column, value]) =>
      value !== undefined && !isDeepStrictEqual(value, programme[column]),
  );
}

export async function updateProgramme(
  context,
  { userId, programmeId, changes: { logoUrl, ...values } },
) {
  await context.db.transaction(async trx => {
    const programme = await fetchProgramme(
      selectOwnProgrammes(trx, userId).forNoKeyUpdate('programmes'),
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
