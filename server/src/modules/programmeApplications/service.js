import { isDeadlinePassed } from '@dandali/common/deadlines.js';
import { BusinessRuleError, ConflictError } from '../../lib/errors.js';
import { insertApplication } from '../applicants/service.js';
import { fetchApplicationDetail } from '../applicants/queries.js';
import { sendNotification } from '../notifications/service.js';
import {
  fetchProgramme,
  selectVisibleProgrammes,
} from '../programmes/queries.js';
import { attachDocuments, listDocuments } from './documents.js';
import { serializeApplication } from './serializers.js';
import { APPLICATION_TABLE as table, selectApplications } from './workflow.js';

export async function getApplication({ db }, { userId, applicationId }) {
  const query = selectApplications(db, userId);
  const [row, docs] = await Promise.all([
    fetchApplicationDetail(query, { table, viewerId: userId, applicationId }),
    listDocuments(db, applicationId),
  ]);
  return { ...serializeApplication(row), docs };
}

function assertCanApply(programme, { userId, docs, currentTime }) {
  const { id, providerId, deadline, requiredDocuments } = programme;
  if (providerId === userId) {
    throw new BusinessRuleError(
      'OWN_PROGRAMME',
      `User ${userId} is the provider of programme ${id}`,
    );
  }
  if (isDeadlinePassed(deadline, currentTime)) {
    throw new BusinessRuleError(
      'PROGRAMME_CLOSED',
      `The deadline ${deadline} of programme ${id} has passed`,
    );
  }
  if (docs.length < requiredDocuments.length) {
    throw new BusinessRuleError(
      'DOCUMENTS_MISSING',
      `docs has ${docs.length} items, but programme ${id} requires ${requiredDocuments.length}`,
    );
  }
}

export async function createApplication(
  context,
  { userId, programmeId, statement, docs },
) {
  const applicationId = await context.db.transaction(async trx => {
    const programme = await fetchProgramme(
      selectVisibleProgrammes(trx, userId).forShare('programmes'),
      programmeId,
    );
    const currentTime = context.clock.getCurrentTime();
    assertCanApply(programme, { userId, docs, currentTime });

    const application = await insertApplication(trx, {
      table,
      values: { programmeId, userId, statement },
      currentTime,
    });
    if (!application) {
      throw new ConflictError(
        'ALREADY_APPLIED_TO_PROGRAMME',
        `User ${userId} has already applied to programme ${programmeId}`,
      );
    }
    await attachDocuments(trx, { application, programme, urls: docs });

    await sendNotification(context, trx, {
      userId: programme.providerId,
      actorId: userId,
      type: 'programme_application_received',
      params: {
        applicationId: application.id,
        programmeTitle: programme.title,
      },
    });
    return application.id;
  });
  return getApplication(context, { userId, applicationId });
}
