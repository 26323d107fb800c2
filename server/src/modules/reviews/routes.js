import {
  replySchema,
  REVIEW_SUBJECT_TYPES,
  reviewSchema,
} from '@dandali/common/reviews.js';
import { idempotencyKeySchema, idSchema } from '@dandali/common/schemas.js';
import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../lib/pagination.js';
import { idParamsSchema } from '../../lib/schemas.js';
import { getReview, listReviews } from './browsing.js';
import { ratingSchema } from './ratings.js';
import { reviewResponseSchema } from './serializers.js';
import { createReview, saveReply, updateReview } from './service.js';

const listRouteSchema = {
  querystring: pageQuerySchema.extend({
    subjectType: z.enum(REVIEW_SUBJECT_TYPES),
    subjectId: idSchema,
  }),
  response: {
    200: createPageSchema(reviewResponseSchema).extend({
      rating: ratingSchema,
      starCounts: z.array(z.int()),
    }),
  },
};

const creationRouteSchema = {
  body: reviewSchema.extend({
    purchaseId: idSchema,
    idempotencyKey: idempotencyKeySchema.optional(),
  }),
  response: { 201: reviewResponseSchema },
};

const reviewRouteSchema = {
  params: idParamsSchema,
  response: { 200: reviewResponseSchema },
};

export function registerReviewRoutes(app) {
  const { context } = app;

  app.get('/reviews', { schema: listRouteSchema }, ({ user, query }) =>
    listReviews(context, { viewerId: user.id, ...query }),
  );

  app.post(
    '/reviews',
    { schema: creationRouteSchema },
    ({ user, body }, reply) => {
      reply.code(201);
      return createReview(context, { authorId: user.id, values: body });
    },
  );

  app.get('/reviews/:id', { schema: reviewRouteSchema }, ({ user, params }) =>
    getReview(context, { viewerId: user.id, reviewId: params.id }),
  );

  app.put(
    '/reviews/:id',
    { schema: { ...reviewRouteSchema, body: reviewSchema } },
    ({ user, params, body }) =>
      updateReview(context, {
        authorId: user.id,
        reviewId: params.id,
        values: body,
      }),
  );

  app.put(
    '/reviews/:id/reply',
    { schema: { ...reviewRouteSchema, body: replySchema } },
    ({ user, params, body }) =>
      saveReply(context, { userId: user.id, reviewId: params.id, ...body }),
  );
}
