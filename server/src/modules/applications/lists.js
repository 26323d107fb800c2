import { ACTIVE_APPLICATION_STATUSES } from '@dandali/common/applications.js';
import {
  fetchApplicantPage,
  fetchTrackerPage,
  selectVisibleApplications,
} from '../applicants/queries.js';
import { fetchJob, selectVisibleJobs } from '../jobs/queries.js';
import { serializeTrackedApplication } from './serializers.js';
import {
  APPLICATION_TABLE as table,
  JOB_WORKFLOW,
  selectApplications,
} from './workflow.js';

export function listOwnApplications({ db }, { userId, cursor, group }) {
  return fetchTrackerPage(selectApplications(db, userId), {
    table,
    userId,
    activeStatuses: ACTIVE_APPLICATION_STATUSES,
    group,
    cursor,
    serializeRow: serializeTrackedApplication,
  });
}

export async function listApplicants({ db }, { employerId, jobId, filters }) {
  const { title } = await fetchJob(
    selectVisibleJobs(db, employerId).where({ employerId }),
    jobId,
  );
  const query = selectVisibleApplications(db, { table, viewerId: employerId })
    .where({ jobId })
    .select({
      documentCount: db.raw(
        "(cv_id IS NOT NULL AND status <> 'withdrawn')::int",
      ),
    });
  const page = await fetchApplicantPage(query, JOB_WORKFLOW, filters);
  return { ...page, title };
}
