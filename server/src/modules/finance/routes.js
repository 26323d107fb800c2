import { exchangeRateSchema } from '@dandali/common/exchange.js';
import { staffNoteSchema } from '@dandali/common/staff.js';
import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../lib/pagination.js';
import { idParamsSchema, noContentResponse } from '../../lib/schemas.js';
import { moneySchema } from '../payments/summaries.js';
import { authorSchema } from '../users/authors.js';
import { STAFF_ROLE } from '../users/staff.js';
import { listOpenDisputes, resolveDispute } from './disputes.js';
import { listExchangeRates, updateExchangeRate } from './rates.js';
import {
  listFailedRefunds,
  recordManualRefund,
  retryRefund,
} from './refunds.js';
import { financeSummarySchema, getFinanceSummary } from './summary.js';

const config = { role: STAFF_ROLE };

const queueItemSchema = z.object({
  id: z.string(),
  type: z.string(),
  title: z.string().nullable(),
  buyer: authorSchema,
  createdAt: z.date(),
});

const disputeItemSchema = queueItemSchema.extend({
  payee: authorSchema,
  price: moneySchema,
  reason: z.string(),
  response: z.string().nullable(),
  paidAt: z.date(),
  order: z
    .object({ shippedAt: z.string(), trackingNote: z.string() })
    .nullable(),
  booking: z.object({ startAt: z.date(), status: z.string() }).nullable(),
});

const refundItemSchema = queueItemSchema.extend(moneySchema.shape);

const rateItemSchema = z.object({
  currency: z.string(),
  rateMicros: z.int(),
  status: z.string(),
  updatedAt: z.date(),
  expiresAt: z.date(),
});

export function registerSummaryRoute(app) {
  app.get(
    '/staff/finance',
    { config, schema: { response: { 200: financeSummarySchema } } },
    () => getFinanceSummary(app.context),
  );
}

export function registerDisputeRoutes(app) {
  app.get(
    '/staff/disputes',
    {
      config,
      schema: {
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(disputeItemSchema) },
      },
    },
    request => listOpenDisputes(app.context, request.query),
  );

  app.post(
    '/staff/disputes/:id/resolve',
    {
      config,
      schema: {
        params: idParamsSchema,
        body: staffNoteSchema.extend({
          outcome: z.enum(['refunded', 'released']),
        }),
        response: noContentResponse,
      },
    },
    async (request, reply) => {
      await resolveDispute(app.context, {
        staffId: request.user.id,
        purchaseId: request.params.id,
        ...request.body,
      });
      return reply.code(204).send();
    },
  );
}

export function registerRefundRoutes(app) {
  const schema = { params: idParamsSchema, response: noContentResponse };

  app.get(
    '/staff/refunds',
    {
      config,
      schema: {
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(refundItemSchema) },
      },
    },
    request => listFailedRefunds(app.context, request.query),
  );

  app.post(
    '/staff/refunds/:id/retry',
    { config, schema },
    async (request, reply) => {
      await retryRefund(app.context, {
        staffId: request.user.id,
        refundId: request.params.id,
      });
      return reply.code(204).send();
    },
  );

  app.post(
    '/staff/refunds/:id/complete',
    { config, schema: { ...schema, body: staffNoteSchema } },
    async (request, reply) => {
      await recordManualRefund(app.context, {
        staffId: request.user.id,
        refundId: request.params.id,
        note: request.body.note,
      });
      return reply.code(204).send();
    },
  );
}

export function registerRateRoutes(app) {
  app.get(
    '/staff/exchange-rates',
    { config, schema: { response: { 200: createPageSchema(rateItemSchema) } } },
    () => listExchangeRates(app.context),
  );

  app.put(
    '/staff/exchange-rates/:currency',
    {
      config,
      schema: {
        params: exchangeRateSchema.pick({ currency: true }),
        body: exchangeRateSchema.pick({ rateMicros: true }),
        response: noContentResponse,
      },
    },
    async (request, reply) => {
      await updateExchangeRate(app.context, {
        staffId: request.user.id,
        ...request.params,
        ...request.body,
      });
      return reply.code(204).send();
    },
  );
}
