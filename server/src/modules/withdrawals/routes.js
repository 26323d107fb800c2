import { idempotencyKeySchema } from '@dandali/common/schemas.js';
import {
  WITHDRAWAL_STATUSES,
  withdrawalDecisionSchema,
  withdrawalSchema,
} from '@dandali/common/withdrawals.js';
import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../lib/pagination.js';
import { idParamsSchema } from '../../lib/schemas.js';
import { authorSchema } from '../users/authors.js';
import { STAFF_ROLE } from '../users/staff.js';
import { decideWithdrawal } from './decisions.js';
import { getWithdrawalReview, listWithdrawalQueue } from './queue.js';
import {
  createWithdrawal,
  getOwnWithdrawal,
  listOwnWithdrawals,
} from './service.js';

const withdrawalResponseSchema = z.object({
  id: z.string(),
  coins: z.int(),
  bankName: z.string(),
  accountNumber: z.string(),
  accountName: z.string(),
  status: z.string(),
  note: z.string().nullable(),
  createdAt: z.date(),
  approvedAt: z.date().nullable(),
  updatedAt: z.date(),
});

const queueItemSchema = withdrawalResponseSchema.extend({
  member: authorSchema,
  currency: z.string(),
  coinSources: z.array(z.object({ reason: z.string(), coins: z.int() })),
  recentCardCoins: z.int(),
  isMemberSuspended: z.boolean(),
  hasSharedDevice: z.boolean(),
  hasSharedAccount: z.boolean(),
});

const queueSchema = createPageSchema(queueItemSchema).extend({
  counts: z.object({ requested: z.int(), approved: z.int() }),
});

const reviewSchema = queueItemSchema.extend({
  sameDeviceMembers: z.array(authorSchema),
  sameAccountMembers: z.array(authorSchema),
});

export function registerMemberRoutes(app) {
  const { context } = app;

  app.post(
    '/withdrawals',
    {
      schema: {
        body: withdrawalSchema.extend({
          idempotencyKey: idempotencyKeySchema.optional(),
        }),
        response: { 201: withdrawalResponseSchema },
      },
    },
    async (request, reply) => {
      reply.code(201);
      return createWithdrawal(context, {
        userId: request.user.id,
        values: request.body,
      });
    },
  );

  app.get(
    '/withdrawals',
    {
      schema: {
        querystring: pageQuerySchema,
        response: {
          200: createPageSchema(withdrawalResponseSchema).extend({
            balance: z.int(),
          }),
        },
      },
    },
    request =>
      listOwnWithdrawals(context, {
        userId: request.user.id,
        ...request.query,
      }),
  );

  app.get(
    '/withdrawals/:id',
    {
      schema: {
        params: idParamsSchema,
        response: { 200: withdrawalResponseSchema },
      },
    },
    request =>
      getOwnWithdrawal(context, {
        userId: request.user.id,
        withdrawalId: request.params.id,
      }),
  );
}

export function registerStaffRoutes(app) {
  const { context } = app;
  const config = { role: STAFF_ROLE };

  app.get(
    '/staff/withdrawals',
    {
      config,
      schema: {
        querystring: pageQuerySchema.extend({
          status: z.enum(WITHDRAWAL_STATUSES).default('requested'),
        }),
        response: { 200: queueSchema },
      },
    },
    request => listWithdrawalQueue(context, request.query),
  );

  app.get(
    '/staff/withdrawals/:id',
    {
      config,
      schema: { params: idParamsSchema, response: { 200: reviewSchema } },
    },
    request =>
      getWithdrawalReview(context, { withdrawalId: request.params.id }),
  );

  app.patch(
    '/staff/withdrawals/:id',
    {
      config,
      schema: {
        params: idParamsSchema,
        body: withdrawalDecisionSchema,
        response: { 200: withdrawalResponseSchema },
      },
    },
    request =>
      decideWithdrawal(context, {
        staffId: request.user.id,
        withdrawalId: request.params.id,
        ...request.body,
      }),
  );
}
