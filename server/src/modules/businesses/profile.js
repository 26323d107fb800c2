import { BUSINESS_LISTING_KINDS } from '@dandali/common/businesses.js';
import { z } from 'zod';
import { listingSummarySchema } from '../listings/serializers.js';
import { listListings } from '../listings/service.js';
import { listLatestReviews } from '../reviews/queries.js';
import { reviewResponseSchema } from '../reviews/serializers.js';
import { authorSchema, joinAuthor, serializeAuthor } from '../users/authors.js';
import { fetchBusiness, selectVisibleBusinesses } from './queries.js';
import { businessDetailSchema, serializeBusiness } from './serializers.js';

const SECTION_LISTING_COUNT = 4;

export const businessProfileSchema = businessDetailSchema.extend({
  owner: authorSchema,
  latestReviews: z.array(reviewResponseSchema),
  sections: z.array(
    z.object({
      kind: z.enum(BUSINESS_LISTING_KINDS),
      listings: z.array(listingSummarySchema),
      hasMore: z.boolean(),
    }),
  ),
});

/** Returns the newest listings of each kind that the business offers. */
async function listSections(context, { viewerId, businessId }) {
  const sections = await Promise.all(
    BUSINESS_LISTING_KINDS.map(async kind => {
      const { items, nextCursor } = await listListings(context, {
        viewerId,
        businessId,
        kind,
        pageSize: SECTION_LISTING_COUNT,
      });
      return { kind, listings: items, hasMore: nextCursor !== null };
    }),
  );
  return sections.filter(section => section.listings.length > 0);
}

export async function getBusinessProfile(context, { viewerId, businessId }) {
  const query = selectVisibleBusinesses(context.db, viewerId).modify(
    joinAuthor,
    'businesses.ownerId',
    'owner',
  );
  const business = await fetchBusiness(query, businessId);
  const [sections, latestReviews] = await Promise.all([
    listSections(context, { viewerId, businessId }),
    listLatestReviews(context.db, {
      viewerId,
      subjectType: 'business',
      subjectId: businessId,
    }),
  ]);
  return {
    ...serializeBusiness(business),
    owner: serializeAuthor(business.owner),
    sections,
    latestReviews,
  };
}

export async function getOwnBusinessProfile(context, { userId }) {
  const { id } = await context
    .db('businesses')
    .where({ ownerId: userId })
    .first('id');
  return getBusinessProfile(context, { viewerId: userId, businessId: id });
}
