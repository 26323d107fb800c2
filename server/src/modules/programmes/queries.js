import { NotFoundError } from '../../lib/errors.js';
import { joinAuthor } from '../users/authors.js';
import { applyVisibilityFilter } from '../visibility/filter.js';

export const DEADLINE_ORDER = {
  sortColumn: 'programmes.deadline',
  idColumn: 'programmes.id',
  sortType: 'date',
  direction: 'asc',
};

const PROGRAMME_COLUMNS = [
  'id',
  'providerId',
  'kind',
  'title',
  'organisationName',
  'logoId',
  'award',
  'description',
  'eligibility',
  'requiredDocuments',
  'deadline',
  'verified',
  'revision',
  'moderationStatus',
  'createdAt',
].map(column => `programmes.${column}`);

export function selectVisibleProgrammes(db, viewerId) {
  return db('programmes')
    .select(PROGRAMME_COLUMNS)
    .modify(joinAuthor, 'programmes.providerId', 'provider')
    .modify(applyVisibilityFilter, {
      viewerId,
      table: 'programmes',
      authorColumn: 'providerId',
    });
}

export function selectProgrammesWithViewerState(db, viewerId) {
  return selectVisibleProgrammes(db, viewerId)
    .leftJoin({ ownApplication: 'programmeApplications' }, join =>
      join
        .on('ownApplication.programmeId', 'programmes.id')
        .andOnVal('ownApplication.userId', viewerId),
    )
    .select({
      applicationId: 'ownApplication.id',
      applicationStatus: 'ownApplication.status',
    });
}

/** A correlated subquery on the programmes table of the enclosing query. */
export function selectApplicantCount(db) {
  return db('programmeApplications')
    .count()
    .where('programmeId', db.ref('programmes.id'));
}

/** Returns the row of `query` with id `programmeId`, or throws NotFoundError. */
export async function fetchProgramme(query, programmeId) {
  const programme = await query.where('programmes.id', programmeId).first();
  if (!programme) {
    throw new NotFoundError(`Programme ${programmeId} not found`);
  }
  return programme;
}
