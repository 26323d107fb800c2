import { fetchPage } from '../../lib/pagination.js';
import { applySearchFilter, buildSearchQuery } from '../../lib/search.js';
import {
  applyBadgeFilter,
  getScoreColumn,
  selectBadges,
} from '../assessments/badges.js';
import { joinAuthor, serializeAuthor } from '../users/authors.js';
import { applyVisibilityFilter } from '../visibility/filter.js';

function selectTalentPool(db, viewerId) {
  return db('users')
    .whereRaw('users.talent_visible')
    .whereNull('users.deletedAt')
    .whereNot('users.id', viewerId)
    .modify(applyVisibilityFilter, {
      viewerId,
      table: 'users',
      authorColumn: 'id',
    });
}

/** Selects `userId` if `viewerId` is an employer and `userId` is in the talent pool that they can search. */
export function selectContactableTalent(db, { viewerId, userId }) {
  return selectTalentPool(db, viewerId)
    .select('users.id')
    .where('users.id', userId)
    .whereExists(db('employerProfiles').where({ userId: viewerId }));
}

/** Lists the members who opted in, best score first. */
export function searchTalent(
  { db },
  { viewerId, cursor, q: searchText, track, minScore = 0, country },
) {
  const badgeFilter = { userTable: 'users', track };
  const scoreColumn = getScoreColumn(badgeFilter);
  const query = selectTalentPool(db, viewerId)
    .select('users.skills')
    .modify(joinAuthor, 'users.id')
    .modify(selectBadges, 'users.id')
    .modify(applyBadgeFilter, badgeFilter)
    .modify(
      applySearchFilter,
      'users.searchVector',
      buildSearchQuery(searchText),
    )
    .where(scoreColumn, '>=', minScore);
  if (country) {
    query.where(track ? 'trackBadge.memberCountry' : 'users.country', country);
  }
  return fetchPage(query, {
    cursor,
    sortColumn: scoreColumn,
    sortType: 'integer',
    // Both sort keys must come from one table for its index to supply the order.
    idColumn: track ? 'trackBadge.userId' : 'users.id',
    serializeRow: row => ({ ...row, ...serializeAuthor(row.author) }),
  });
}
