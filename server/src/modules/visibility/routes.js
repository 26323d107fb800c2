import { reportSchema } from '@dandali/common/reports.js';
import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../lib/pagination.js';
import { idParamsSchema } from '../../lib/schemas.js';
import { authorSchema } from '../users/authors.js';
import { blockUser, listBlockedUsers, unblockUser } from './blocks.js';
import { createReport, getOwnContent } from './reports.js';
import { reportedContentSchema, targetKeySchema } from './targets.js';

const reportResponseSchema = z.object({
  id: z.string(),
  status: z.string(),
  hasHiddenTarget: z.boolean(),
});

const ownContentSchema = reportedContentSchema
  .pick({
    title: true,
    text: true,
    html: true,
    images: true,
    moderationStatus: true,
  })
  .extend({ note: z.string().nullable() });

const blockRouteSchema = {
  params: idParamsSchema,
  response: { 200: z.object({ isBlocked: z.boolean() }) },
};

export function registerReportRoutes(app) {
  app.post(
    '/reports',
    {
      schema: {
        body: reportSchema.extend(targetKeySchema.shape),
        response: { 201: reportResponseSchema },
      },
    },
    (request, reply) => {
      reply.code(201);
      return createReport(app.context, {
        reporterId: request.user.id,
        ...request.body,
      });
    },
  );

  app.get(
    '/me/moderation/:targetType/:targetId',
    {
      schema: { params: targetKeySchema, response: { 200: ownContentSchema } },
    },
    request =>
      getOwnContent(app.context, {
        userId: request.user.id,
        ...request.params,
      }),
  );
}

export function registerBlockRoutes(app) {
  const { context } = app;

  app.get(
    '/me/blocks',
    {
      schema: {
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(authorSchema) },
      },
    },
    request =>
      listBlockedUsers(context, {
        blockerId: request.user.id,
        ...request.query,
      }),
  );

  app.put('/me/blocks/:id', { schema: blockRouteSchema }, ({ user, params }) =>
    blockUser(context, { blockerId: user.id, blockedId: params.id }),
  );

  app.delete(
    '/me/blocks/:id',
    { schema: blockRouteSchema },
    ({ user, params }) =>
      unblockUser(context, { blockerId: user.id, blockedId: params.id }),
  );
}
