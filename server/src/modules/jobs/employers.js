import { insertIdempotently } from '../../lib/database.js';
import { fetchPage } from '../../lib/pagination.js';
import { resolveOwnMediaId } from '../media/service.js';
import { getImageUrl } from '../media/urls.js';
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

export async function updateCompany(context, { userId, name, logoUrl }) {
  await context.db.transaction(async trx => {
    const logoId = await resolveOwnMediaId(trx, {
      ownerId: userId,
      kind: 'image',
      url: logoUrl,
    });
    await trx('employerProfiles')
      .where({ userId })
      .update({ companyName: name, logoId });
    const jobs = await trx('jobs')
      .where({ employerId: userId })
      .select('id', 'title', 'skills', 'description');
    for (const job of jobs) {
      await trx('jobs')
        .where({ id: job.id })
        .update({ searchVector: buildJobSearchVector(job, name) });
    }
  });
  return getCompany(context, { userId });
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
    const { companyName } = await lockEmployerProfile(trx, userId);
    return insertIdempotently(trx, {
      table: 'jobs',
      ownerColumn: 'employerId',
      values: {
        ...values,
        employerId: userId,
        searchVector: buildJobSearchVector(values, companyName),
        createdAt: context.clock.getCurrentTime(),
      },
    });
  });
  return getJob(context, { viewerId: userId, jobId: job.id });
}

export async function updateJob(context, { userId, jobId, changes }) {
  await context.db.transaction(async trx => {
    const { companyName } = await lockEmployerProfile(trx, userId);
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
        searchVector: buildJobSearchVector({ ...job, ...changes }, companyName),
        moderationStatus: buildEditedModerationStatus(trx),
      });
  });
  return getJob(context, { viewerId: userId, jobId });
}
