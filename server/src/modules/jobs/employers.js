import { insertIdempotently } from '../../lib/database.js';
import { fetchPage } from '../../lib/pagination.js';
import { resolveOwnImageId } from '../media/service.js';
import { getImageUrl } from '../media/urls.js';
import { findUser } from '../users/queries.js';
import { buildEditedModerationStatus } from '../visibility/filter.js';
import {
  buildJobSearchVector,
  fetchJob,
  JOB_ORDER,
  selectApplicantCount,
  selectVisibleJobs,
} from './queries.js';
import { getJob } from './service.js';

export async function createEmployerProfile(context, trx, user) {
  await trx('employerProfiles')
    .insert({ userId: user.id, companyName: user.name })
    .onConflict()
    .ignore();
}

// Each job's search_vector includes the company name, so job writes and renames serialize on this row.
function lockEmployerProfile(trx, userId) {
  return trx('employerProfiles').where({ userId }).forNoKeyUpdate().first();
}

export async function getCompany({ db }, { userId }) {
  const { companyName, logoId } = await db('employerProfiles')
    .where({ userId })
    .first();
  return { name: companyName, logoUrl: getImageUrl(logoId) };
}

async function reindexJobs(trx, company) {
  const jobs = await trx('jobs')
    .where({ employerId: company.userId })
    .select('id', 'title', 'skills', 'description');
  for (const job of jobs) {
    await trx('jobs')
      .where({ id: job.id })
      .update({ searchVector: buildJobSearchVector(job, company) });
  }
}

async function saveCompany(trx, userId, changes) {
  const [company] = await trx('employerProfiles')
    .where({ userId })
    .update(changes)
    .returning('*');
  await reindexJobs(trx, company);
}

export async function updateCompany(context, { userId, name, logoUrl }) {
  await context.db.transaction(async trx => {
    const logoId = await resolveOwnImageId(trx, userId, logoUrl);
    await saveCompany(trx, userId, {
      companyName: name,
      logoId,
      moderationStatus: buildEditedModerationStatus(trx),
    });
  });
  return getCompany(context, { userId });
}

/** The `onStatusChange` hook of the report target. An employer has one company, so a removal resets it. */
export async function applyCompanyModeration(context, trx, company) {
  if (company.moderationStatus !== 'removed') {
    await reindexJobs(trx, company);
    return;
  }
  const employer = await findUser(trx, company.userId);
  await saveCompany(trx, employer.id, {
    companyName: employer.deletedAt ? '' : employer.name,
    logoId: null,
    moderationStatus: 'visible',
  });
}

export async function listOwnJobs(context, { userId, cursor }) {
  const { db } = context;
  const query = selectVisibleJobs(db, userId)
    .where('jobs.employerId', userId)
    .select({
      applicantCount: selectApplicantCount(db),
      newApplicantCount: selectApplicantCount(db).where(
        'applications.status',
        'submitted',
      ),
    });
  const [page, company] = await Promise.all([
    fetchPage(query, { ...JOB_ORDER, cursor, serializeRow: row => row }),
    getCompany(context, { userId }),
  ]);
  return { ...page, company };
}

export async function createJob(context, { userId, values }) {
  const { row: job } = await context.db.transaction(async trx => {
    const company = await lockEmployerProfile(trx, userId);
    return insertIdempotently(trx, {
      table: 'jobs',
      ownerColumn: 'employerId',
      values: {
        ...values,
        employerId: userId,
        searchVector: buildJobSearchVector(values, company),
        createdAt: context.clock.getCurrentTime(),
      },
    });
  });
  return getJob(context, { viewerId: userId, jobId: job.id });
}

export async function updateJob(context, { userId, jobId, changes }) {
  await context.db.transaction(async trx => {
    const company = await lockEmployerProfile(trx, userId);
    const job = await fetchJob(
      selectVisibleJobs(trx, userId)
        .select('jobs.description')
        .where({ employerId: userId }),
      jobId,
    );
    await trx('jobs')
      .where({ id: jobId })
      .update({
        ...changes,
        searchVector: buildJobSearchVector({ ...job, ...changes }, company),
        moderationStatus: buildEditedModerationStatus(trx),
      });
  });
  return getJob(context, { viewerId: userId, jobId });
}
