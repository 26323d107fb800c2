import {
  BUSINESS_CATEGORIES,
  businessSchema,
} from '@dandali/common/businesses.js';
import { countrySchema, searchSchema } from '@dandali/common/schemas.js';
import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../lib/pagination.js';
import { businessDetailSchema, businessSummarySchema } from './serializers.js';
import {
  getOwnBusiness,
  listBusinesses,
  updateOwnBusiness,
} from './service.js';

const businessQuerySchema = pageQuerySchema
  .extend({
    q: searchSchema,
    category: z.enum(BUSINESS_CATEGORIES),
    country: countrySchema,
  })
  .partial();

export function registerBusinessRoutes(app) {
  const { context } = app;
  const config = { role: 'seller' };
  const response = { 200: businessDetailSchema };

  app.get(
    '/businesses',
    {
      schema: {
        querystring: businessQuerySchema,
        response: { 200: createPageSchema(businessSummarySchema) },
      },
    },
    request =>
      listBusinesses(context, { viewerId: request.user.id, ...request.query }),
  );

  app.get('/me/business', { config, schema: { response } }, request =>
    getOwnBusiness(context, { userId: request.user.id }),
  );

  app.put(
    '/me/business',
    { config, schema: { body: businessSchema, response } },
    request =>
      updateOwnBusiness(context, {
        userId: request.user.id,
        values: request.body,
      }),
  );
}
