import { CONTENT_KINDS, contentSchema } from '@dandali/common/content.js';
import { idempotencyKeySchema, searchSchema } from '@dandali/common/schemas.js';
import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../lib/pagination.js';
import { idParamsSchema, noContentResponse } from '../../lib/schemas.js';
import { authorSchema } from '../users/authors.js';
import { getContent, listContents } from './browsing.js';
import { createContent, deleteContent, updateContent } from './publishing.js';
import { addRsvp, listAttendees, removeRsvp } from './rsvps.js';
import { contentDetailSchema, contentSummarySchema } from './serializers.js';

const contentQuerySchema = pageQuerySchema.extend({
  kind: z.enum(CONTENT_KINDS),
  q: searchSchema.optional(),
  mine: z.stringbool().optional(),
  going: z.stringbool().optional(),
  period: z.enum(['upcoming', 'past']).optional(),
});

const contentCreationSchema = contentSchema.and(
  z.object({ idempotencyKey: idempotencyKeySchema.optional() }),
);

const detailRouteSchema = {
  params: idParamsSchema,
  response: { 200: contentDetailSchema },
};

function getContentParams(request) {
  return { userId: request.user.id, contentId: request.params.id };
}

export function registerContentRoutes(app) {
  const { context } = app;

  app.get(
    '/contents',
    {
      schema: {
        querystring: contentQuerySchema,
        response: { 200: createPageSchema(contentSummarySchema) },
      },
    },
    request =>
      listContents(context, { viewerId: request.user.id, ...request.query }),
  );

  app.post(
    '/contents',
    {
      schema: {
        body: contentCreationSchema,
        response: { 201: contentDetailSchema },
      },
    },
    (request, reply) => {
      reply.code(201);
      return createContent(context, {
        userId: request.user.id,
        values: request.body,
      });
    },
  );

  app.get('/contents/:id', { schema: detailRouteSchema }, request =>
    getContent(context, {
      viewerId: request.user.id,
      contentId: request.params.id,
    }),
  );

  app.put(
    '/contents/:id',
    { schema: { ...detailRouteSchema, body: contentSchema } },
    request =>
      updateContent(context, {
        ...getContentParams(request),
        values: request.body,
      }),
  );

  app.delete(
    '/contents/:id',
    { schema: { params: idParamsSchema, response: noContentResponse } },
    async (request, reply) => {
      await deleteContent(context, getContentParams(request));
      return reply.code(204).send();
    },
  );

  app.put('/contents/:id/rsvp', { schema: detailRouteSchema }, request =>
    addRsvp(context, getContentParams(request)),
  );

  app.delete('/contents/:id/rsvp', { schema: detailRouteSchema }, request =>
    removeRsvp(context, getContentParams(request)),
  );

  app.get(
    '/contents/:id/attendees',
    {
      schema: {
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(authorSchema) },
      },
    },
    request =>
      listAttendees(context, {
        ...getContentParams(request),
        ...request.query,
      }),
  );
}
