import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../lib/pagination.js';
import { authorSchema } from '../users/authors.js';
import { getWallet } from './service.js';

const ledgerEntrySchema = z.object({
  id: z.string(),
  delta: z.int(),
  reason: z.string(),
  refId: z.string(),
  counterparty: authorSchema.nullable(),
  createdAt: z.date(),
});

const walletSchema = createPageSchema(ledgerEntrySchema).extend({
  balance: z.int(),
  referralCode: z.string(),
  referralRewardCoins: z.int(),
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
}
