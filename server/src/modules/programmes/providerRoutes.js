import {
  programmeSchema,
  programmeUpdateSchema,
} from '@dandali/common/programmes.js';
import { idempotencyKeySchema } from '@dandali/common/schemas.js';
import { createPageSchema, pageQuerySchema } from '../../lib/pagination.js';
import { idParamsSchema } from '../../lib/schemas.js';
import {
  createProgramme,
  listOwnProgrammes,
  updateProgramme,
} from './providers.js';
import { ownProgrammeSchema, programmeDetailSchema } from './serializers.js';

const listRouteSchema = {
  querystring: pageQuerySchema,
  response: { 200: createPageSchema(ownProgrammeSchema) },
};
const creationRouteSchema = {
  body: programmeSchema.extend({
    idempotencyKey: idempotencyKeySchema.optional(),
  }),
  response: { 201: programmeDetailSchema },
};
const updateRouteSchema = {
  params: idParamsSchema,
  body: programmeUpdateSchema,
  response: { 200: programmeDetailSchema },
};

export function registerProviderRoutes(app) {
  const { context } = app;
  const config = { role: 'provider' };

  app.get('/me/programmes', { config, schema: listRouteSchema }, request =>
    listOwnProgrammes(context, { userId: request.user.id, ...request.query }),
  );

  app.post(
    '/programmes',
    { config, schema: creationRouteSchema },
    (request, reply) => {
      reply.code(201);
      return createProgramme(context, {
        userId: request.user.id,
        values: request.body,
      });
    },
  );

  app.patch('/programmes/:id', { config, schema: updateRouteSchema }, request =>
    updateProgramme(context, {
      userId: request.user.id,
      programmeId: request.params.id,
      changes: request.body,
    }),
  );
}
