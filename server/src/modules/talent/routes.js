import { trackSchema } from '@dandali/common/assessments.js';
import { countrySchema, searchSchema } from '@dandali/common/schemas.js';
import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../lib/pagination.js';
import { badgeListSchema } from '../assessments/badges.js';
import { authorSchema } from '../users/authors.js';
import { searchTalent } from './service.js';

const talentQuerySchema = pageQuerySchema
  .extend({
    q: searchSchema,
    track: trackSchema,
    minScore: z.coerce.number().int().min(0).max(100),
    country: countrySchema,
  })
  .partial();

const talentSchema = authorSchema.extend({
  skills: z.array(z.string()),
  badges: badgeListSchema,
});

export function registerTalentRoutes(app) {
  app.get(
    '/talent',
    {
      config: { role: 'employer' },
      schema: {
        querystring: talentQuerySchema,
        response: { 200: createPageSchema(talentSchema) },
      },
    },
    request =>
      searchTalent(app.context, {
        viewerId: request.user.id,
        ...request.query,
      }),
  );
}
