import { backingSchema, PITCH_VIEWS } from '@dandali/common/pitches.js';
import { idempotencyKeySchema, searchSchema } from '@dandali/common/schemas.js';
import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../lib/pagination.js';
import { idParamsSchema } from '../../lib/schemas.js';
import { getBacking, listOwnBackings } from './backingLists.js';
import { createBacking } from './backings.js';
import {
  backingDetailSchema,
  ownBackingSchema,
  pitchDetailSchema,
  pitchSummarySchema,
  pitchUpdateResponseSchema,
} from './serializers.js';
import { getPitch, listPitches } from './service.js';
import { listPitchUpdates } from './updates.js';

const pitchQuerySchema = pageQuerySchema
  .extend({ q: searchSchema, view: z.enum(PITCH_VIEWS) })
  .partial();
const updatePageSchema = createPageSchema(pitchUpdateResponseSchema).extend({
  pitchTitle: z.string(),
});
const backingCreationSchema = backingSchema.extend({
  idempotencyKey: idempotencyKeySchema.optional(),
});

export function registerPitchRoutes(app) {
  const { context } = app;

  app.get(
    '/pitches',
    {
      schema: {
        querystring: pitchQuerySchema,
        response: { 200: createPageSchema(pitchSummarySchema) },
      },
    },
    request =>
      listPitches(context, { viewerId: request.user.id, ...request.query }),
  );

  app.get(
    '/pitches/:id',
    {
      schema: { params: idParamsSchema, response: { 200: pitchDetailSchema } },
    },
    request =>
      getPitch(context, {
        viewerId: request.user.id,
        pitchId: request.params.id,
      }),
  );

  app.get(
    '/pitches/:id/updates',
    {
      schema: {
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: updatePageSchema },
      },
    },
    request =>
      listPitchUpdates(context, {
        viewerId: request.user.id,
        pitchId: request.params.id,
        ...request.query,
      }),
  );

  app.post(
    '/pitches/:id/backings',
    {
      schema: {
        params: idParamsSchema,
        body: backingCreationSchema,
        response: { 201: backingDetailSchema },
      },
    },
    (request, reply) => {
      reply.code(201);
      return createBacking(context, {
        userId: request.user.id,
        pitchId: request.params.id,
        values: request.body,
      });
    },
  );

  app.get(
    '/me/backings',
    {
      schema: {
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(ownBackingSchema) },
      },
    },
    request =>
      listOwnBackings(context, { userId: request.user.id, ...request.query }),
  );

  app.get(
    '/backings/:id',
    {
      schema: {
        params: idParamsSchema,
        response: { 200: backingDetailSchema },
      },
    },
    request =>
      getBacking(context, {
        userId: request.user.id,
        backingId: request.params.id,
      }),
  );
}
