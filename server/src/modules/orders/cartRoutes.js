import { quantitySchema } from '@dandali/common/orders.js';
import { z } from 'zod';
import { idParamsSchema } from '../../lib/schemas.js';
import {
  getCart,
  removeCartItem,
  removeUnavailableCartItems,
  setCartItem,
} from './cart.js';
import { cartSchema } from './serializers.js';

const response = { 200: cartSchema };

export function registerCartRoutes(app) {
  const { context } = app;

  app.get('/cart', { schema: { response } }, request =>
    getCart(context, { userId: request.user.id }),
  );

  app.put(
    '/cart/items/:id',
    {
      schema: {
        params: idParamsSchema,
        body: z.object({ qty: quantitySchema }),
        response,
      },
    },
    request =>
      setCartItem(context, {
        userId: request.user.id,
        listingId: request.params.id,
        qty: request.body.qty,
      }),
  );

  app.delete(
    '/cart/items/:id',
    { schema: { params: idParamsSchema, response } },
    request =>
      removeCartItem(context, {
        userId: request.user.id,
        listingId: request.params.id,
      }),
  );

  app.delete('/cart/unavailable-items', { schema: { response } }, request =>
    removeUnavailableCartItems(context, { userId: request.user.id }),
  );
}
