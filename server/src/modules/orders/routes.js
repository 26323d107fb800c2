import {
  ORDER_GROUPS,
  orderSchema,
  shipmentSchema,
} from '@dandali/common/orders.js';
import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../lib/pagination.js';
import { idParamsSchema } from '../../lib/schemas.js';
import { createOrder } from './checkout.js';
import { orderDetailSchema, orderSummarySchema } from './serializers.js';
import {
  cancelOrder,
  confirmOrderReceipt,
  getOrder,
  listOrders,
  shipOrder,
} from './service.js';

const orderQuerySchema = pageQuerySchema.extend({
  role: z.enum(['buyer', 'seller']).default('buyer'),
  group: z.enum(Object.keys(ORDER_GROUPS)).default('all'),
});

const orderPageSchema = createPageSchema(orderSummarySchema).extend({
  counts: z.record(z.string(), z.int()),
});

const orderRouteSchema = {
  params: idParamsSchema,
  response: { 200: orderDetailSchema },
};

function getOrderParams(request) {
  return { userId: request.user.id, orderId: request.params.id };
}

export function registerOrderRoutes(app) {
  const { context } = app;

  app.get(
    '/orders',
    {
      schema: {
        querystring: orderQuerySchema,
        response: { 200: orderPageSchema },
      },
    },
    request =>
      listOrders(context, { userId: request.user.id, ...request.query }),
  );

  app.post(
    '/orders',
    { schema: { body: orderSchema, response: { 201: orderDetailSchema } } },
    (request, reply) => {
      reply.code(201);
      return createOrder(context, { userId: request.user.id, ...request.body });
    },
  );

  app.get('/orders/:id', { schema: orderRouteSchema }, request =>
    getOrder(context, getOrderParams(request)),
  );

  app.post('/orders/:id/cancel', { schema: orderRouteSchema }, request =>
    cancelOrder(context, getOrderParams(request)),
  );

  app.post(
    '/orders/:id/ship',
    { schema: { ...orderRouteSchema, body: shipmentSchema } },
    request =>
      shipOrder(context, { ...getOrderParams(request), ...request.body }),
  );

  app.post(
    '/orders/:id/confirm-receipt',
    { schema: orderRouteSchema },
    request => confirmOrderReceipt(context, getOrderParams(request)),
  );
}
