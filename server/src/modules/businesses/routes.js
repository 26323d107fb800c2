import {
  BUSINESS_CATEGORIES,
  businessSchema,
} from '@dandali/common/businesses.js';
import { countrySchema, searchSchema } from '@dandali/common/schemas.js';
import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../lib/pagination.js';
import { idParamsSchema } from '../../lib/schemas.js';
import {
  businessProfileSchema,
  getBusinessProfile,
  getOwnBusinessProfile,
} from './profile.js';
import { businessSummarySchema } from './serializers.js';
import { listBusinesses, updateOwnBusiness } from './service.js';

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
  const response = { 200: businessProfileSchema };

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

  app.get(
    '/businesses/:id',
    { schema: { params: idParamsSchema, response } },
    request =>
      getBusinessProfile(context, {
        viewerId: request.user.id,
        businessId: request.params.id,
      }),
  );

  app.get('/me/business', { config, schema: { response } }, request =>
    getOwnBusinessProfile(context, { userId: request.user.id }),
  );

  app.put(
    '/me/business',
    { config, schema: { body: businessSchema, response } },
    async request => {
      const userId = request.user.id;
      await updateOwnBusiness(context, { userId, values: request.body });
      return getOwnBusinessProfile(context, { userId });
    },
  );
}
