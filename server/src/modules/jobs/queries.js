import { NotFoundError } from '../../lib/errors.js';
import { buildSearchVector } from '../../lib/search.js';
import { joinAuthor } from '../users/authors.js';
import { applyVisibilityFilter } from '../visibility/filter.js';

export const JOB_ORDER = { sortColumn: 'jobs.createdAt', idColumn: 'jobs.id' };

// While reports hide a company, its jobs show the employer's own name and no logo.
// PostgreSQL evaluates a subquery after sorting and limiting, but a join for every match of a search.
const COMPANY_SQL = `(
  SELECT json_build_object('name', company_name, 'logoId', logo_id) FROM employer_profiles
  WHERE user_id = jobs.employer_id AND moderation_status <> 'hidden'
) AS company`;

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
    .select(query.client.raw(COMPANY_SQL))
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
