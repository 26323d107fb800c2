import { ACTIVE_APPLICATION_STATUSES } from '@dandali/common/applications.js';
import { ACTIVE_PROGRAMME_APPLICATION_STATUSES } from '@dandali/common/programmes.js';
import { updateApplicationStatuses } from '../../applicants/service.js';
import { selectOwnIds } from '../ownership.js';

/** Ends the applications that wait for a decision of `userId`, which would otherwise stay active for ever. */
export async function rejectReceivedApplications({ db, clock }, userId) {
  const currentTime = clock.getCurrentTime();
  await updateApplicationStatuses(db, {
    table: 'applications',
    applicationIds: db('applications')
      .select('id')
      .whereIn('jobId', selectOwnIds(db, 'jobs', { employerId: userId }))
      .whereIn('status', ACTIVE_APPLICATION_STATUSES),
    status: 'rejected',
    currentTime,
  });
  await updateApplicationStatuses(db, {
    table: 'programmeApplications',
    applicationIds: db('programmeApplications')
      .select('id')
      .whereIn(
        'programmeId',
        selectOwnIds(db, 'programmes', { providerId: userId }),
      )
      .whereIn('status', ACTIVE_PROGRAMME_APPLICATION_STATUSES),
    status: 'declined',
    currentTime,
  });
}
