import { NotFoundError } from '../../lib/errors.js';
import { selectRating } from '../reviews/ratings.js';
import { applyVisibilityFilter } from '../visibility/filter.js';

/** Selects the published businesses that `viewerId` may see, and the viewer's own draft. */
export function selectVisibleBusinesses(db, viewerId) {
  return db('businesses')
    .select(
      'businesses.id',
      'businesses.ownerId',
      'businesses.name',
      'businesses.description',
      'businesses.category',
      'businesses.country',
      'businesses.city',
      'businesses.openingHours',
      'businesses.logoId',
      'businesses.published',
      'businesses.moderationStatus',
      'businesses.createdAt',
    )
    .modify(selectRating, 'business', 'businesses.id')
    .where(condition =>
      condition
        .where('businesses.published', true)
        .orWhere('businesses.ownerId', viewerId),
    )
    .modify(applyVisibilityFilter, {
      viewerId,
      table: 'businesses',
      authorColumn: 'ownerId',
    });
}

/** Returns the row of `query` with id `businessId`, or throws NotFoundError. */
export async function fetchBusiness(query, businessId) {
  const business = await query.where('businesses.id', businessId).first();
  if (!business) {
    throw new NotFoundError(`Business ${businessId} not found`);
  }
  return business;
}
