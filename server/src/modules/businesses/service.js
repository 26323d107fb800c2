import { compilePageQuery } from '../../lib/pagination.js';
import {
  applySearchFilter,
  buildSearchQuery,
  buildSearchVector,
} from '../../lib/search.js';
import { resolveOwnImageId } from '../media/service.js';
import { buildEditedModerationStatus } from '../visibility/filter.js';
import { selectVisibleBusinesses } from './queries.js';
import { serializeBusiness } from './serializers.js';

export async function createDraftBusiness({ clock }, trx, user) {
  await trx('businesses')
    .insert({
      ownerId: user.id,
      country: user.country,
      createdAt: clock.getCurrentTime(),
    })
    .onConflict('ownerId')
    .ignore();
}

export const BUSINESS_ORDER = {
  sortColumn: 'businesses.createdAt',
  idColumn: 'businesses.id',
};

export function selectListedBusinesses(
  db,
  { viewerId, searchQuery, ...filters },
) {
  const query = selectVisibleBusinesses(db, viewerId)
    .whereRaw('businesses.published')
    .modify(applySearchFilter, 'businesses.searchVector', searchQuery);
  for (const [column, value] of Object.entries(filters)) {
    query.where(`businesses.${column}`, value);
  }
  return query;
}

const fetchBusinessPage = compilePageQuery(selectListedBusinesses);

/** `filters` holds equality conditions on columns of the businesses table. */
export function listBusinesses(
  { db },
  { viewerId, cursor, pageSize, q: searchText, ...filters },
) {
  const searchQuery = buildSearchQuery(searchText);
  return fetchBusinessPage(
    db,
    { viewerId, searchQuery, ...filters },
    {
      ...BUSINESS_ORDER,
      cursor,
      pageSize,
      serializeRow: serializeBusiness,
    },
  );
}

export async function updateOwnBusiness(
  { db },
  { userId, values: { logoUrl, ...values } },
) {
  const { name, category, city, description } = values;
  const logoId = await resolveOwnImageId(db, userId, logoUrl);
  await db('businesses')
    .where({ ownerId: userId })
    .update({
      ...values,
      logoId,
      searchVector: buildSearchVector([name, category, city, description]),
      moderationStatus: buildEditedModerationStatus(db),
    });
}
