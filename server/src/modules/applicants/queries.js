// Reads that job applications and programme applications share. `table` names the table of either.
import { MAX_SELECTION_COUNT } from '@dandali/common/applicants.js';
import { countRowsByColumn, fetchColumnValues } from '../../lib/database.js';
import { NotFoundError } from '../../lib/errors.js';
import { fetchPage } from '../../lib/pagination.js';
import {
  applyBadgeFilter,
  getScoreColumn,
  selectBadges,
} from '../assessments/badges.js';
import { joinAuthor, serializeAuthor } from '../users/authors.js';
import { applyVisibilityFilter } from '../visibility/filter.js';

const EXCERPT_LENGTH = 160;

export function selectVisibleApplications(db, { table, viewerId }) {
  return db(table).modify(applyVisibilityFilter, {
    viewerId,
    table,
    authorColumn: 'userId',
  });
}

/** Selects `applicant` and `badges`. A reviewer sees the badges whatever the applicant's `talentVisible`. */
function joinApplicant(query, table) {
  query
    .modify(joinAuthor, `${table}.userId`, 'applicant')
    .modify(selectBadges, `${table}.userId`);
}

/**
 * Returns the row of `query` with `applicationId` to its applicant or reviewer, and otherwise throws NotFoundError.
 * `query` must select `reviewerId`. Only the reviewer receives `privateNote`.
 */
export async function fetchApplicationDetail(
  query,
  { table, viewerId, applicationId },
) {
  const row = await query
    .modify(joinApplicant, table)
    .where(`${table}.id`, applicationId)
    .first();
  if (row?.userId !== viewerId && row?.reviewerId !== viewerId) {
    throw new NotFoundError(
      `Application ${applicationId} not found for viewerId ${viewerId}`,
    );
  }
  return {
    ...row,
    applicant: serializeAuthor(row.applicant),
    privateNote: row.reviewerId === viewerId ? row.privateNote : undefined,
  };
}

/** Returns a page of the applications of `userId` in `group`, and the size of each group. */
export async function fetchTrackerPage(
  query,
  { table, userId, activeStatuses, group, cursor, serializeRow },
) {
  const statusColumn = `${table}.status`;
  query.where(`${table}.userId`, userId);
  const countQuery = query.clone().clearSelect();
  if (group === 'active') {
    query.whereIn(statusColumn, activeStatuses);
  } else if (group === 'closed') {
    query.whereNotIn(statusColumn, activeStatuses);
  }
  const [page, { totalCount, activeCount }] = await Promise.all([
    fetchPage(query, {
      cursor,
      sortColumn: `${table}.createdAt`,
      idColumn: `${table}.id`,
      serializeRow,
    }),
    countQuery.first({
      totalCount: query.client.raw('count(*)'),
      activeCount: query.client.raw('count(*) FILTER (WHERE ?? = ANY(?))', [
        statusColumn,
        activeStatuses,
      ]),
    }),
  ]);
  return {
    ...page,
    counts: {
      all: totalCount,
      active: activeCount,
      closed: totalCount - activeCount,
    },
  };
}

function selectApplicantSummary(query, { table, textColumn }) {
  const { client } = query;
  query.select(`${table}.id`, `${table}.status`, `${table}.createdAt`, {
    excerpt: client.raw('left(??, ?)', [textColumn, EXCERPT_LENGTH]),
    hasPrivateNote: client.raw("private_note <> ''"),
  });
}

/**
 * Returns a page of `query`, the applications to one job or programme. The first page adds `counts` by status and
 * `applicationIds`, the whole list in order, with which the app selects all and moves between applicants.
 */
export async function fetchApplicantPage(
  query,
  { table, textColumn },
  { cursor, status, track, sort },
) {
  const badgeFilter = { userTable: 'applicant', track };
  const idColumn = `${table}.id`;
  const order =
    sort === 'score'
      ? { sortColumn: getScoreColumn(badgeFilter), sortType: 'integer' }
      : { sortColumn: `${table}.createdAt` };

  query.modify(joinApplicant, table).modify(applyBadgeFilter, badgeFilter);
  const countQuery = query.clone().clearSelect();
  if (status) {
    query.where(`${table}.status`, status);
  }
  const idQuery = query
    .clone()
    .clearSelect()
    .orderBy(order.sortColumn, 'desc')
    .orderBy(idColumn, 'desc')
    .limit(MAX_SELECTION_COUNT);

  query.modify(selectApplicantSummary, { table, textColumn });
  const page = await fetchPage(query, {
    ...order,
    idColumn,
    cursor,
    serializeRow: row => ({
      ...row,
      applicant: serializeAuthor(row.applicant),
    }),
  });
  if (cursor) {
    return page;
  }
  const [counts, applicationIds] = await Promise.all([
    countRowsByColumn(countQuery, `${table}.status`),
    fetchColumnValues(idQuery, idColumn),
  ]);
  return { ...page, counts, applicationIds };
}
