import { BOOKING_GROUPS, bookingSchema } from '@dandali/common/bookings.js';
import { idempotencyKeySchema } from '@dandali/common/schemas.js';
import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../lib/pagination.js';
import { idParamsSchema } from '../../lib/schemas.js';
import { cancelBooking } from './cancellation.js';
import { createBooking } from './creation.js';
import { bookingDetailSchema, bookingSummarySchema } from './serializers.js';
import { getBooking, listBookings } from './service.js';

const creationRouteSchema = {
  body: bookingSchema.extend({
    expectedPriceCoins: z.int().optional(),
    idempotencyKey: idempotencyKeySchema.optional(),
  }),
  response: { 201: bookingDetailSchema },
};

const listRouteSchema = {
  querystring: pageQuerySchema.extend({
    group: z.enum(BOOKING_GROUPS).default('upcoming'),
  }),
  response: {
    200: createPageSchema(bookingSummarySchema).extend({
      serverTime: z.date(),
    }),
  },
};

const detailRouteSchema = {
  params: idParamsSchema,
  response: { 200: bookingDetailSchema },
};

const cancellationRouteSchema = {
  ...detailRouteSchema,
  body: z.object({ expectsRefund: z.boolean().optional() }).nullish(),
};

export function registerBookingRoutes(app) {
  const { context } = app;

  app.post('/bookings', { schema: creationRouteSchema }, (request, reply) => {
    reply.code(201);
    return createBooking(context, {
      menteeId: request.user.id,
      values: request.body,
    });
  });

  app.get('/bookings', { schema: listRouteSchema }, request =>
    listBookings(context, { userId: request.user.id, ...request.query }),
  );

  app.get('/bookings/:id', { schema: detailRouteSchema }, ({ user, params }) =>
    getBooking(context, { userId: user.id, bookingId: params.id }),
  );

  app.post(
    '/bookings/:id/cancel',
    { schema: cancellationRouteSchema },
    ({ user, params, body }) =>
      cancelBooking(context, {
        ...body,
        userId: user.id,
        bookingId: params.id,
      }),
  );
}
