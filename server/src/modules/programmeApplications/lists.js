import { ACTIVE_PROGRAMME_APPLICATION_STATUSES } from '@dandali/common/programmes.js';
import {
  fetchApplicantPage,
  fetchTrackerPage,
  selectVisibleApplications,
} from '../applicants/queries.js';
import { selectOwnProgrammes } from '../programmes/providers.js';
import { fetchProgramme } from '../programmes/queries.js';
import { serializeApplication } from './serializers.js';
import {
  APPLICATION_TABLE as table,
  PROGRAMME_WORKFLOW,
  selectApplications,
} from './workflow.js';

export function listOwnApplications({ db }, { userId, cursor, group }) {
  return fetchTrackerPage(selectApplications(db, userId), {
    table,
    userId,
    activeStatuses: ACTIVE_PROGRAMME_APPLICATION_STATUSES,
    group,
    cursor,
    serializeRow: serializeApplication,
  });
}

export async function listApplicants(
  { db },
  { providerId, programmeId, filters },
) {
  const { title } = await fetchProgramme(
    selectOwnProgrammes(db, providerId),
    programmeId,
  );
  const documentCount = db('programmeDocuments')
    .count()
    .where('applicationId', db.ref(`${table}.id`));
  const query = selectVisibleApplications(db, { table, viewerId: providerId })
    .where({ programmeId })
    .select({ documentCount });
  const page = await fetchApplicantPage(query, PROGRAMME_WORKFLOW, filters);
  return { ...page, title };
}
