import {
  disputeResponseSchema,
  disputeSchema,
} from '@dandali/common/purchases.js';
import { idempotencyKeySchema } from '@dandali/common/schemas.js';
import { z } from 'zod';
import { idParamsSchema } from '../../lib/schemas.js';
import { startPayment, verifyPurchase } from './checkout.js';
import { openDispute, respondToDispute } from './disputes.js';
import {
  getPurchaseSummary,
  moneySchema,
  purchaseSchema,
} from './summaries.js';

const paymentSchema = moneySchema.extend({
  id: z.string(),
  checkoutUrl: z.string(),
  returnUrl: z.string(),
});

function getPurchaseParams(request) {
  return {
    ...request.body,
    userId: request.user.id,
    purchaseId: request.params.id,
  };
}

export function registerPurchaseRoutes(app) {
  const { context } = app;
  const schema = { params: idParamsSchema, response: { 200: purchaseSchema } };

  app.get('/purchases/:id', { schema }, request =>
    getPurchaseSummary(context.db, {
      purchaseId: request.params.id,
      viewerId: request.user.id,
    }),
  );

  app.post(
    '/purchases/:id/payments',
    {
      schema: {
        params: idParamsSchema,
        body: z
          .object({ idempotencyKey: idempotencyKeySchema.optional() })
          .nullish(),
        response: { 200: paymentSchema },
      },
    },
    request => startPayment(context, getPurchaseParams(request)),
  );

  app.post('/purchases/:id/verify', { schema }, request =>
    verifyPurchase(context, getPurchaseParams(request)),
  );

  app.post(
    '/purchases/:id/dispute',
    { schema: { ...schema, body: disputeSchema } },
    request => openDispute(context, getPurchaseParams(request)),
  );

  app.put(
    '/purchases/:id/dispute/response',
    { schema: { ...schema, body: disputeResponseSchema } },
    request => respondToDispute(context, getPurchaseParams(request)),
  );
}
