import {
  POST_TYPES,
  postSchema,
  postUpdateSchema,
} from '@dandali/common/posts.js';
import { idempotencyKeySchema, idSchema } from '@dandali/common/schemas.js';
import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../lib/pagination.js';
import { idParamsSchema, noContentResponse } from '../../lib/schemas.js';
import { addLike, removeLike } from './likes.js';
import { postResponseSchema } from './serializers.js';
import {
  createPost,
  deletePost,
  getPost,
  listPosts,
  updatePost,
} from './service.js';

const listSchema = {
  querystring: pageQuerySchema
    .extend({ type: z.enum(POST_TYPES), authorId: idSchema })
    .partial(),
  response: {
    200: createPageSchema(postResponseSchema).extend({ fetchedAt: z.date() }),
  },
};

const creationSchema = {
  body: postSchema.safeExtend({
    roomId: idSchema.nullish(),
    idempotencyKey: idempotencyKeySchema.optional(),
  }),
  response: { 201: postResponseSchema.extend({ earnedCoins: z.int() }) },
};

const detailSchema = {
  params: idParamsSchema,
  response: { 200: postResponseSchema },
};

const likeSchema = {
  params: idParamsSchema,
  response: {
    200: postResponseSchema.pick({ isLiked: true, likeCount: true }),
  },
};

export function registerPostRoutes(app) {
  const { context } = app;

  app.get('/posts', { schema: listSchema }, ({ user, query }) =>
    listPosts(context, { viewerId: user.id, ...query }),
  );

  app.post('/posts', { schema: creationSchema }, ({ user, body }, reply) => {
    reply.code(201);
    return createPost(context, { authorId: user.id, ...body });
  });

  app.get('/posts/:id', { schema: detailSchema }, ({ user, params }) =>
    getPost(context, { viewerId: user.id, postId: params.id }),
  );

  app.patch(
    '/posts/:id',
    { schema: { ...detailSchema, body: postUpdateSchema } },
    ({ user, params, body }) =>
      updatePost(context, {
        authorId: user.id,
        postId: params.id,
        changes: body,
      }),
  );

  app.delete(
    '/posts/:id',
    { schema: { params: idParamsSchema, response: noContentResponse } },
    async ({ user, params }, reply) => {
      await deletePost(context, { authorId: user.id, postId: params.id });
      return reply.code(204).send();
    },
  );

  app.put('/posts/:id/like', { schema: likeSchema }, ({ user, params }) =>
    addLike(context, { viewerId: user.id, postId: params.id }),
  );

  app.delete('/posts/:id/like', { schema: likeSchema }, ({ user, params }) =>
    removeLike(context, { viewerId: user.id, postId: params.id }),
  );
}
