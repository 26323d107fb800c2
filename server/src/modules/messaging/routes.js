import { newMessageSchema } from '@dandali/common/messages.js';
import { idSchema } from '@dandali/common/schemas.js';
import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../lib/pagination.js';
import { idParamsSchema } from '../../lib/schemas.js';
import { authorSchema } from '../users/authors.js';
import { listDirectThreads, openDirectThread } from './directThreads.js';
import { listMessages } from './history.js';
import { sendMessage } from './sending.js';
import {
  messagePageSchema,
  messageSchema,
  threadSummaryShape,
} from './serializers.js';
import { markThreadRead, setThreadMuted } from './threads.js';

// Adding a page size to this value must not overflow PostgreSQL's int.
const MAX_SEQUENCE = 2_000_000_000;

const sequenceSchema = z.coerce.number().int().min(0).max(MAX_SEQUENCE);
const muteSchema = z.object({ isMuted: z.boolean() });
const directThreadSchema = z.object({
  id: z.string(),
  otherMember: authorSchema,
  ...threadSummaryShape,
});

export function registerThreadRoutes(app) {
  const { context } = app;

  app.get(
    '/direct-threads',
    {
      schema: {
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(directThreadSchema) },
      },
    },
    request =>
      listDirectThreads(context, {
        viewerId: request.user.id,
        ...request.query,
      }),
  );

  app.post(
    '/direct-threads',
    {
      schema: {
        body: z.object({ reason: z.string(), sourceId: idSchema }),
        response: { 200: z.object({ id: z.string() }) },
      },
    },
    request =>
      openDirectThread(context, { userId: request.user.id, ...request.body }),
  );

  app.get(
    '/threads/:id/messages',
    {
      schema: {
        params: idParamsSchema,
        querystring: z
          .object({ before: sequenceSchema, after: sequenceSchema })
          .partial(),
        response: { 200: messagePageSchema },
      },
    },
    request =>
      listMessages(context, {
        threadId: request.params.id,
        viewerId: request.user.id,
        ...request.query,
      }),
  );

  app.post(
    '/threads/:id/messages',
    {
      schema: {
        params: idParamsSchema,
        body: newMessageSchema,
        response: { 201: messageSchema },
      },
    },
    async (request, reply) => {
      const message = await sendMessage(context, {
        threadId: request.params.id,
        authorId: request.user.id,
        ...request.body,
      });
      return reply.code(201).send(message);
    },
  );

  app.post(
    '/threads/:id/read',
    {
      schema: {
        params: idParamsSchema,
        body: z.object({ sequence: sequenceSchema }),
        response: { 200: z.object({ readNotificationCount: z.int() }) },
      },
    },
    request =>
      markThreadRead(context, {
        threadId: request.params.id,
        userId: request.user.id,
        ...request.body,
      }),
  );

  app.patch(
    '/threads/:id/membership',
    {
      schema: {
        params: idParamsSchema,
        body: muteSchema,
        response: { 200: muteSchema },
      },
    },
    request =>
      setThreadMuted(context, {
        threadId: request.params.id,
        userId: request.user.id,
        ...request.body,
      }),
  );
}
