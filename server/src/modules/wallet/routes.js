import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../lib/pagination.js';
import { authorSchema } from '../users/authors.js';
import { getEarnings, getWallet } from './service.js';

const purchaseLinkSchema = z.object({
  type: z.string(),
  sourceId: z.string(),
  title: z.string().nullable(),
});

const ledgerEntrySchema = z.object({
  id: z.string(),
  delta: z.int(),
  reason: z.string(),
  refId: z.string(),
  counterparty: authorSchema.nullable(),
  purchase: purchaseLinkSchema.nullable(),
  createdAt: z.date(),
});

const walletSchema = createPageSchema(ledgerEntrySchema).extend({
  balance: z.int(),
  unreleasedCoins: z.int(),
  referralCode: z.string(),
  referralRewardCoins: z.int(),
  activityRewardCoins: z.int(),
  activityWeeklyCapCoins: z.int(),
});

export const earningSchema = purchaseLinkSchema.extend({
  id: z.string(),
  counterparty: authorSchema,
  payoutCoins: z.int(),
  payoutDueAt: z.date().nullable(),
  isDisputed: z.boolean(),
});

const earningsSchema = createPageSchema(earningSchema).extend({
  unreleasedCoins: z.int(),
});

export function registerWalletRoutes(app) {
  app.get(
    '/wallet',
    {
      schema: { querystring: pageQuerySchema, response: { 200: walletSchema } },
    },
    request =>
      getWallet(app.context, { userId: request.user.id, ...request.query }),
  );

  app.get(
    '/wallet/earnings',
    {
      schema: {
        querystring: pageQuerySchema,
        response: { 200: earningsSchema },
      },
    },
    request =>
      getEarnings(app.context, {
        userId: request.user.id,
        ...request.query,
      }),
  );
}
