import { commentSchema } from '@dandali/common/posts.js';
import { idempotencyKeySchema } from '@dandali/common/schemas.js';
import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../lib/pagination.js';
import { idParamsSchema, noContentResponse } from '../../lib/schemas.js';
import {
  createComment,
  deleteComment,
  listComments,
  updateComment,
} from './comments.js';
import { commentResponseSchema, postResponseSchema } from './serializers.js';

const listSchema = {
  params: idParamsSchema,
  querystring: pageQuerySchema,
  response: {
    200: createPageSchema(commentResponseSchema).extend({
      post: postResponseSchema.optional(),
    }),
  },
};

const creationSchema = {
  params: idParamsSchema,
  body: commentSchema.extend({
    idempotencyKey: idempotencyKeySchema.optional(),
  }),
  response: { 201: commentResponseSchema.extend({ earnedCoins: z.int() }) },
};

const updateSchema = {
  params: idParamsSchema,
  body: commentSchema,
  response: { 200: commentResponseSchema },
};

const deletionSchema = { params: idParamsSchema, response: noContentResponse };

export function registerCommentRoutes(app) {
  const { context } = app;

  app.get(
    '/posts/:id/comments',
    { schema: listSchema },
    ({ user, params, query }) =>
      listComments(context, { viewerId: user.id, postId: params.id, ...query }),
  );

  app.post(
    '/posts/:id/comments',
    { schema: creationSchema },
    ({ user, params, body }, reply) => {
      reply.code(201);
      return createComment(context, {
        authorId: user.id,
        postId: params.id,
        ...body,
      });
    },
  );

  app.patch(
    '/comments/:id',
    { schema: updateSchema },
    ({ user, params, body }) =>
      updateComment(context, {
        authorId: user.id,
        commentId: params.id,
        ...body,
      }),
  );

  app.delete(
    '/comments/:id',
    { schema: deletionSchema },
    async ({ user, params }, reply) => {
      await deleteComment(context, { authorId: user.id, commentId: params.id });
      return reply.code(204).send();
    },
  );
}
