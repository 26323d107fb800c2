import { roomSchema } from '@dandali/common/rooms.js';
import { z } from 'zod';
import { createPageSchema } from '../../lib/pagination.js';
import { idParamsSchema } from '../../lib/schemas.js';
import { getRequestLanguage } from '../../lib/translation.js';
import {
  messagePageSchema,
  threadSubjectQuerySchema,
  threadSummaryShape,
} from '../messaging/serializers.js';
import { STAFF_ROLE } from '../users/staff.js';
import {
  createRoom,
  getRoom,
  joinRoom,
  leaveRoom,
  listRooms,
  updateRoom,
} from './service.js';

const roomResponseSchema = z.object({
  id: z.string(),
  name: z.string(),
  topic: z.string(),
  icon: z.string(),
  memberCount: z.int(),
  isMember: z.boolean(),
  ...threadSummaryShape,
});
const roomRouteSchema = {
  params: idParamsSchema,
  response: { 200: roomResponseSchema },
};

export function registerRoomRoutes(app) {
  const { context } = app;

  app.get(
    '/rooms',
    { schema: { response: { 200: createPageSchema(roomResponseSchema) } } },
    request =>
      listRooms(context, {
        viewerId: request.user.id,
        language: getRequestLanguage(request),
      }),
  );

  app.get(
    '/rooms/:id',
    {
      schema: {
        params: idParamsSchema,
        querystring: threadSubjectQuerySchema,
        response: {
          200: roomResponseSchema.extend({
            messagePage: messagePageSchema.optional(),
          }),
        },
      },
    },
    request =>
      getRoom(context, {
        viewerId: request.user.id,
        roomId: request.params.id,
        language: getRequestLanguage(request),
        ...request.query,
      }),
  );

  app.put('/rooms/:id/membership', { schema: roomRouteSchema }, request =>
    joinRoom(context, {
      userId: request.user.id,
      roomId: request.params.id,
      language: getRequestLanguage(request),
    }),
  );

  app.delete('/rooms/:id/membership', { schema: roomRouteSchema }, request =>
    leaveRoom(context, {
      userId: request.user.id,
      roomId: request.params.id,
      language: getRequestLanguage(request),
    }),
  );

  app.post(
    '/rooms',
    {
      config: { role: STAFF_ROLE },
      schema: { body: roomSchema, response: { 201: roomResponseSchema } },
    },
    async (request, reply) => {
      const room = await createRoom(context, {
        staffId: request.user.id,
        values: request.body,
      });
      return reply.code(201).send(room);
    },
  );

  app.put(
    '/rooms/:id',
    {
      config: { role: STAFF_ROLE },
      schema: { ...roomRouteSchema, body: roomSchema },
    },
    request =>
      updateRoom(context, {
        staffId: request.user.id,
        roomId: request.params.id,
        values: request.body,
        language: getRequestLanguage(request),
      }),
  );
}
