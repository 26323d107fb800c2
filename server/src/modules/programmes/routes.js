import { PROGRAMME_KINDS } from '@dandali/common/programmes.js';
import { createTextSchema, searchSchema } from '@dandali/common/schemas.js';
import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../lib/pagination.js';
import { idParamsSchema } from '../../lib/schemas.js';
import { STAFF_ROLE } from '../users/staff.js';
import {
  programmeContentSchema,
  programmeDetailSchema,
  programmeSummarySchema,
} from './serializers.js';
import { getProgramme, listProgrammes } from './service.js';
import { decideVerification, listVerificationQueue } from './verification.js';

const programmeQuerySchema = pageQuerySchema
  .extend({
    q: searchSchema,
    kind: z.enum(PROGRAMME_KINDS),
    verified: z.stringbool(),
    closingWithinDays: z.coerce.number().int().min(1).max(366),
  })
  .partial();

const verificationSchema = z.object({
  verified: z.boolean().default(true),
  revision: z.int(),
  reason: createTextSchema({ min: 1, max: 500 }),
});

const detailRouteSchema = {
  params: idParamsSchema,
  response: { 200: programmeDetailSchema },
};

export function registerProgrammeRoutes(app) {
  const { context } = app;
  const staffConfig = { role: STAFF_ROLE };

  app.get(
    '/programmes',
    {
      schema: {
        querystring: programmeQuerySchema,
        response: { 200: createPageSchema(programmeSummarySchema) },
      },
    },
    request =>
      listProgrammes(context, { viewerId: request.user.id, ...request.query }),
  );

  app.get('/programmes/:id', { schema: detailRouteSchema }, request =>
    getProgramme(context, {
      viewerId: request.user.id,
      programmeId: request.params.id,
    }),
  );

  app.get(
    '/staff/programmes',
    {
      config: staffConfig,
      schema: {
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(programmeContentSchema) },
      },
    },
    request =>
      listVerificationQueue(context, {
        staffId: request.user.id,
        cursor: request.query.cursor,
      }),
  );

  app.post(
    '/staff/programmes/:id/verify',
    {
      config: staffConfig,
      schema: { ...detailRouteSchema, body: verificationSchema },
    },
    request =>
      decideVerification(context, {
        staffId: request.user.id,
        programmeId: request.params.id,
        ...request.body,
      }),
  );
}
