import { NotFoundError } from '../../lib/errors.js';
import { buildSearchVector } from '../../lib/search.js';
import { joinAuthor } from '../users/authors.js';
import { applyVisibilityFilter } from '../visibility/filter.js';

export const JOB_ORDER = { sortColumn: 'jobs.createdAt', idColumn: 'jobs.id' };

// While reports hide a company, its jobs show the employer's own name and no logo.
const COMPANY_NAME_SQL = `CASE WHEN employer_profiles.moderation_status = 'hidden'
  THEN (SELECT name FROM users WHERE id = jobs.employer_id) ELSE employer_profiles.company_name END`;
const COMPANY_LOGO_SQL = `CASE WHEN employer_profiles.moderation_status <> 'hidden'
  THEN employer_profiles.logo_id END`;

export function buildJobSearchVector(
  { title, skills, description },
  { companyName, moderationStatus },
) {
  const visibleName = moderationStatus === 'hidden' ? '' : companyName;
  return buildSearchVector([title, visibleName, ...skills, description]);
}

/** Selects the input of `serializeCompany`. `query` must include the jobs table. */
export function joinCompany(query) {
  query
    .leftJoin('employerProfiles', 'employerProfiles.userId', 'jobs.employerId')
    .select({
      companyName: query.client.raw(COMPANY_NAME_SQL),
      logoId: query.client.raw(COMPANY_LOGO_SQL),
    })
    .modify(joinAuthor, 'jobs.employerId', 'employer');
}

export function selectVisibleJobs(db, viewerId) {
  return db('jobs')
    .select(
      'jobs.id',
      'jobs.employerId',
      'jobs.title',
      'jobs.type',
      'jobs.remote',
      'jobs.country',
      'jobs.moderationStatus',
    )
    .select('jobs.salaryText', 'jobs.skills', 'jobs.status', 'jobs.createdAt')
    .modify(applyVisibilityFilter, {
      viewerId,
      table: 'jobs',
      authorColumn: 'employerId',
    });
}

export function selectJobsWithViewerState(db, viewerId) {
  const viewerRow = { userId: viewerId, jobId: db.ref('jobs.id') };
  return selectVisibleJobs(db, viewerId)
    .modify(joinCompany)
    .select({
      isSaved: db.raw('? IS NOT NULL', [
        db('savedJobs').select('jobId').where(viewerRow),
      ]),
      applicationId: db('applications').select('id').where(viewerRow),
      applicationStatus: db('applications').select('status').where(viewerRow),
    });
}

/** A correlated subquery on the jobs table of the enclosing query. */
export function selectApplicantCount(db) {
  return db('applications')
    .count()
    .where('applications.jobId', db.ref('jobs.id'))
    .whereNot('applications.status', 'withdrawn');
}

/** Returns the row of `query` with id `jobId`, or throws NotFoundError. */
export async function fetchJob(query, jobId) {
  const job = await query.where('jobs.id', jobId).first();
  if (!job) {
    throw new NotFoundError(`Job ${jobId} not found`);
  }
  return job;
}
