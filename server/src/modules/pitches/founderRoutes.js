import { pitchSchema, pitchUpdateSchema } from '@dandali/common/pitches.js';
import { idempotencyKeySchema } from '@dandali/common/schemas.js';
import { createPageSchema, pageQuerySchema } from '../../lib/pagination.js';
import { idParamsSchema, noContentResponse } from '../../lib/schemas.js';
import { listReceivedBackings } from './backingLists.js';
import {
  cancelPitch,
  createPitch,
  deleteDraftPitch,
  publishPitch,
  updatePitch,
} from './founders.js';
import {
  pitchDetailSchema,
  pitchSummarySchema,
  pitchUpdateResponseSchema,
  receivedBackingSchema,
} from './serializers.js';
import { listOwnPitches } from './service.js';
import { createPitchUpdate, deletePitchUpdate } from './updates.js';

const idempotencyShape = { idempotencyKey: idempotencyKeySchema.optional() };
const backerPageSchema = createPageSchema(receivedBackingSchema).extend({
  pitch: pitchSummarySchema,
});
const pitchRouteSchema = {
  params: idParamsSchema,
  response: { 200: pitchDetailSchema },
};
const deletionRouteSchema = {
  params: idParamsSchema,
  response: noContentResponse,
};

function getPitchParams(request) {
  return { userId: request.user.id, pitchId: request.params.id };
}

export function registerFounderRoutes(app) {
  const { context } = app;
  const config = { role: 'founder' };

  app.get(
    '/me/pitches',
    {
      config,
      schema: {
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(pitchSummarySchema) },
      },
    },
    request =>
      listOwnPitches(context, { userId: request.user.id, ...request.query }),
  );

  app.post(
    '/pitches',
    {
      config,
      schema: {
        body: pitchSchema.extend(idempotencyShape),
        response: { 201: pitchDetailSchema },
      },
    },
    (request, reply) => {
      reply.code(201);
      return createPitch(context, {
        userId: request.user.id,
        values: request.body,
      });
    },
  );

  app.patch(
    '/pitches/:id',
    { config, schema: { ...pitchRouteSchema, body: pitchSchema.partial() } },
    request =>
      updatePitch(context, {
        ...getPitchParams(request),
        changes: request.body,
      }),
  );

  app.delete(
    '/pitches/:id',
    { config, schema: deletionRouteSchema },
    async (request, reply) => {
      await deleteDraftPitch(context, getPitchParams(request));
      return reply.code(204).send();
    },
  );

  app.post(
    '/pitches/:id/publish',
    { config, schema: pitchRouteSchema },
    request => publishPitch(context, getPitchParams(request)),
  );

  app.post(
    '/pitches/:id/cancel',
    { config, schema: pitchRouteSchema },
    request => cancelPitch(context, getPitchParams(request)),
  );

  app.get(
    '/pitches/:id/backings',
    {
      config,
      schema: {
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: backerPageSchema },
      },
    },
    request =>
      listReceivedBackings(context, {
        ...getPitchParams(request),
        ...request.query,
      }),
  );

  app.post(
    '/pitches/:id/updates',
    {
      config,
      schema: {
        params: idParamsSchema,
        body: pitchUpdateSchema.extend(idempotencyShape),
        response: { 201: pitchUpdateResponseSchema.omit({ author: true }) },
      },
    },
    (request, reply) => {
      reply.code(201);
      return createPitchUpdate(context, {
        ...getPitchParams(request),
        values: request.body,
      });
    },
  );

  app.delete(
    '/pitch-updates/:id',
    { config, schema: deletionRouteSchema },
    async (request, reply) => {
      await deletePitchUpdate(context, {
        userId: request.user.id,
        updateId: request.params.id,
      });
      return reply.code(204).send();
    },
  );
}
