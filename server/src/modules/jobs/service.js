import { compileQuery } from '../../lib/compiledQueries.js';
import { compilePageQuery } from '../../lib/pagination.js';
import {
  applySearchFilter,
  buildSearchQuery,
  getTagKey,
} from '../../lib/search.js';
import { suggestTrack } from '../assessments/suggestion.js';
import { getMediaUrl } from '../media/urls.js';
import {
  fetchJob,
  JOB_ORDER,
  selectApplicantCount,
  selectJobsWithViewerState,
  selectVisibleJobs,
} from './queries.js';
import { serializeJob } from './serializers.js';

const fetchSkills = compileQuery((db, { userId }) =>
  db('users').select('skills').where({ id: userId }),
);

async function getTagKeys(db, userId) {
  const [{ skills }] = await fetchSkills(db, { userId });
  return new Set(skills.map(getTagKey));
}

function selectListedJobs(
  db,
  { viewerId, searchQuery, saved: isSavedOnly, ...filters },
) {
  const query = selectJobsWithViewerState(db, viewerId).modify(
    applySearchFilter,
    'jobs.searchVector',
    searchQuery,
  );
  if (isSavedOnly) {
    query.whereIn(
      'jobs.id',
      db('savedJobs').select('jobId').where({ userId: viewerId }),
    );
  } else {
    query.whereRaw("jobs.status = 'open'");
  }
  for (const [column, value] of Object.entries(filters)) {
    query.where(`jobs.${column}`, value);
  }
  return query;
}

const fetchJobPage = compilePageQuery(selectListedJobs);

/** `filters` holds `saved`, whose list includes closed jobs, and equality conditions on columns of the jobs table. */
export async function listJobs(
  { db },
  { viewerId, cursor, q: searchText, ...filters },
) {
  const searchQuery = buildSearchQuery(searchText);
  const skillKeys = await getTagKeys(db, viewerId);
  return fetchJobPage(
    db,
    { viewerId, searchQuery, ...filters },
    {
      ...JOB_ORDER,
      cursor,
      serializeRow: row => serializeJob(row, skillKeys),
    },
  );
}

/** Returns the CV of the latest application of `userId` that has one, or null. */
async function findLastCv(db, userId) {
  const cv = await db('applications')
    .join('media', 'media.id', 'applications.cvId')
    .where({ userId })
    .whereNotNull('applications.cvId')
    .orderBy('applications.createdAt', 'desc')
    .orderBy('applications.id', 'desc')
    .first('cvId', 'fileName', 'byteCount');
  return cv ? { ...cv, url: getMediaUrl('document', cv.cvId) } : null;
}

export async function getJob({ db }, { viewerId, jobId }) {
  const query = selectJobsWithViewerState(db, viewerId).select(
    'jobs.description',
    { applicantCount: selectApplicantCount(db) },
  );
  const [job, skillKeys, viewerBadges, lastCv] = await Promise.all([
    fetchJob(query, jobId),
    getTagKeys(db, viewerId),
    db('badges').where({ userId: viewerId }),
    findLastCv(db, viewerId),
  ]);
  return {
    ...serializeJob(job, skillKeys),
    suggestedTrack: suggestTrack(job),
    viewerBadges,
    lastCv,
  };
}

export async function addSavedJob({ db }, { userId, jobId }) {
  await fetchJob(selectVisibleJobs(db, userId), jobId);
  await db('savedJobs').insert({ userId, jobId }).onConflict().ignore();
  return { isSaved: true };
}

export async function removeSavedJob({ db }, { userId, jobId }) {
  await db('savedJobs').where({ userId, jobId }).delete();
  return { isSaved: false };
}
