import { compileQuery } from '../../lib/compiledQueries.js';
import { NotFoundError } from '../../lib/errors.js';
import { selectRating } from '../reviews/ratings.js';
import { joinAuthor } from '../users/authors.js';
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

const fetchBusinessesWithOwner = compileQuery((db, { viewerId, businessId }) =>
  selectVisibleBusinesses(db, viewerId)
    .modify(joinAuthor, 'businesses.ownerId', 'owner')
    .where('businesses.id', businessId),
);

/** Returns the business and its `owner`, or undefined unless `viewerId` may see it. */
export async function findVisibleBusiness(db, { viewerId, businessId }) {
  const [business] = await fetchBusinessesWithOwner(db, {
    viewerId,
    businessId,
  });
  return business;
}

/** Returns the result of `findVisibleBusiness`, or throws NotFoundError. */
export async function fetchVisibleBusiness(db, { viewerId, businessId }) {
  const business = await findVisibleBusiness(db, { viewerId, businessId });
  if (!business) {
    throw new NotFoundError(`Business ${businessId} not found`);
  }
  return business;
}
