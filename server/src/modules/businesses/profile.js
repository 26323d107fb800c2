import { BUSINESS_LISTING_KINDS } from '@dandali/common/businesses.js';
import { z } from 'zod';
import { compileQuery } from '../../lib/compiledQueries.js';
import { LATEST_FIRST } from '../../lib/pagination.js';
import { selectListingSummaries } from '../listings/queries.js';
import {
  listingSummarySchema,
  serializeListing,
} from '../listings/serializers.js';
import { listLatestReviews } from '../reviews/queries.js';
import { reviewResponseSchema } from '../reviews/serializers.js';
import { authorSchema, serializeAuthor } from '../users/authors.js';
import { fetchVisibleBusiness } from './queries.js';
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

// One more row than a section shows tells whether it has more.
const fetchSectionListings = compileQuery((db, { viewerId, businessId }) => {
  const sectionQueries = BUSINESS_LISTING_KINDS.map(kind =>
    selectListingSummaries(db, viewerId, kind)
      .where('listings.businessId', businessId)
      .orderBy(LATEST_FIRST)
      .limit(SECTION_LISTING_COUNT + 1, { skipBinding: true }),
  );
  return db.unionAll(sectionQueries, true).orderBy(LATEST_FIRST);
});

/** Returns the newest listings of each kind that the business offers. */
async function listSections({ db }, { viewerId, businessId }) {
  const rows = await fetchSectionListings(db, { viewerId, businessId });
  const sections = BUSINESS_LISTING_KINDS.map(kind => {
    const sectionRows = rows.filter(row => row.kind === kind);
    return {
      kind,
      listings: sectionRows
        .slice(0, SECTION_LISTING_COUNT)
        .map(serializeListing),
      hasMore: sectionRows.length > SECTION_LISTING_COUNT,
    };
  });
  return sections.filter(section => section.listings.length > 0);
}

export async function getBusinessProfile(context, { viewerId, businessId }) {
  const business = await fetchVisibleBusiness(context.db, {
    viewerId,
    businessId,
  });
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
