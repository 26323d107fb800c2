import { fetchPage } from '../../lib/pagination.js';
import { joinCompany } from '../jobs/queries.js';
import { joinAuthor } from '../users/authors.js';
import { serializeApplication } from './serializers.js';

export function selectApplications(db) {
  return db('applications')
    .join('jobs', 'jobs.id', 'applications.jobId')
    .leftJoin('media', 'media.id', 'applications.cvId')
    .select('applications.*', 'jobs.employerId')
    .select({
      jobTitle: 'jobs.title',
      jobStatus: 'jobs.status',
      cvFileName: 'media.fileName',
      cvByteCount: 'media.byteCount',
    })
    .modify(joinCompany)
    .modify(joinAuthor, 'applications.userId', 'applicant');
}

export function findApplication(db, applicationId) {
  return selectApplications(db).where('applications.id', applicationId).first();
}

export function lockApplication(trx, applicationId) {
  return findApplication(trx, applicationId).forUpdate('applications');
}

export function fetchApplicationPage(query, { viewerId, cursor }) {
  return fetchPage(query, {
    cursor,
    sortColumn: 'applications.createdAt',
    idColumn: 'applications.id',
    serializeRow: row => serializeApplication(row, viewerId),
  });
}

export async function updateApplicationStatus(
  trx,
  application,
  status,
  currentTime,
) {
  // Any decision of the employer implies that they have viewed the application.
  const impliedDates = status === 'withdrawn' ? {} : { viewed: currentTime };
  await trx('applications')
    .where({ id: application.id })
    .update({
      status,
      statusDates: {
        ...impliedDates,
        ...application.statusDates,
        [status]: currentTime,
      },
      updatedAt: currentTime,
    });
}
