import {
  LISTING_CATEGORIES,
  LISTING_KINDS,
  LISTING_SORTS,
  LISTING_STATUSES,
  listingSchema,
  listingUpdateSchema,
} from '@dandali/common/listings.js';
import {
  countrySchema,
  idempotencyKeySchema,
  idSchema,
  searchSchema,
} from '@dandali/common/schemas.js';
import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../lib/pagination.js';
import { idParamsSchema, noContentResponse } from '../../lib/schemas.js';
import { businessSummarySchema } from '../businesses/serializers.js';
import {
  createListing,
  deleteListing,
  listOwnListings,
  updateListing,
} from './sellers.js';
import {
  listingDetailSchema,
  listingSummarySchema,
  ownListingSchema,
} from './serializers.js';
import { getListing, searchShop } from './service.js';

const SELLER_CONFIG = { role: 'seller' };

const shopQuerySchema = pageQuerySchema
  .extend({
    q: searchSchema,
    kind: z.enum(LISTING_KINDS),
    category: z.enum(LISTING_CATEGORIES),
    country: countrySchema,
    businessId: idSchema,
    sort: z.enum(LISTING_SORTS),
  })
  .partial();

const shopPageSchema = createPageSchema(listingSummarySchema).extend({
  businesses: z.array(businessSummarySchema),
});

const ownListingPageSchema = createPageSchema(ownListingSchema).extend({
  counts: z.record(z.string(), z.int()),
  isBusinessPublished: z.boolean(),
});

export function registerListingRoutes(app) {
  const { context } = app;

  app.get(
    '/listings',
    {
      schema: {
        querystring: shopQuerySchema,
        response: { 200: shopPageSchema },
      },
    },
    request =>
      searchShop(context, { viewerId: request.user.id, ...request.query }),
  );

  app.get(
    '/listings/:id',
    {
      schema: {
        params: idParamsSchema,
        response: { 200: listingDetailSchema },
      },
    },
    request =>
      getListing(context, {
        viewerId: request.user.id,
        listingId: request.params.id,
      }),
  );

  app.get(
    '/me/listings',
    {
      config: SELLER_CONFIG,
      schema: {
        querystring: pageQuerySchema.extend({
          status: z.enum(LISTING_STATUSES).optional(),
        }),
        response: { 200: ownListingPageSchema },
      },
    },
    request =>
      listOwnListings(context, { userId: request.user.id, ...request.query }),
  );

  app.post(
    '/listings',
    {
      config: SELLER_CONFIG,
      schema: {
        body: listingSchema.safeExtend({
          idempotencyKey: idempotencyKeySchema.optional(),
        }),
        response: { 201: listingDetailSchema },
      },
    },
    (request, reply) => {
      reply.code(201);
      return createListing(context, {
        userId: request.user.id,
        values: request.body,
      });
    },
  );

  app.patch(
    '/listings/:id',
    {
      config: SELLER_CONFIG,
      schema: {
        params: idParamsSchema,
        body: listingUpdateSchema,
        response: { 200: listingDetailSchema },
      },
    },
    request =>
      updateListing(context, {
        userId: request.user.id,
        listingId: request.params.id,
        changes: request.body,
      }),
  );

  app.delete(
    '/listings/:id',
    {
      config: SELLER_CONFIG,
      schema: { params: idParamsSchema, response: noContentResponse },
    },
    async (request, reply) => {
      await deleteListing(context, {
        userId: request.user.id,
        listingId: request.params.id,
      });
      return reply.code(204).send();
    },
  );
}
