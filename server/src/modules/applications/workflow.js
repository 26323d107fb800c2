import { APPLICATION_TRANSITIONS } from '@dandali/common/applications.js';
import { selectVisibleApplications } from '../applicants/queries.js';
import { joinCompany } from '../jobs/queries.js';
import { serializeCompany } from '../jobs/serializers.js';

export const APPLICATION_TABLE = 'applications';

export function selectApplications(db, viewerId) {
  return selectVisibleApplications(db, { table: APPLICATION_TABLE, viewerId })
    .leftJoin('jobs', 'jobs.id', 'applications.jobId')
    .leftJoin('media', 'media.id', 'applications.cvId')
    .select('applications.*', {
      reviewerId: 'jobs.employerId',
      jobTitle: 'jobs.title',
      jobSkills: 'jobs.skills',
      jobStatus: 'jobs.status',
      cvFileName: 'media.fileName',
      cvByteCount: 'media.byteCount',
    })
    .modify(joinCompany);
}

export const JOB_WORKFLOW = {
  table: APPLICATION_TABLE,
  textColumn: 'coverNote',
  transitions: APPLICATION_TRANSITIONS,
  impliedStatuses: ['viewed'],
  selectApplications,
  buildNotification: (application, status) => ({
    type: `application_${status}`,
    params: {
      applicationId: application.id,
      jobTitle: application.jobTitle,
      companyName: serializeCompany(application).name,
    },
  }),
};
