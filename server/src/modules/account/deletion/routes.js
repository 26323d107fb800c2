import { DELETION_EFFECTS } from '@dandali/common/privacy.js';
import { z } from 'zod';
import { noContentResponse } from '../../../lib/schemas.js';
import { earningSchema } from '../../wallet/routes.js';
import { getDeletionPreview } from './preview.js';
import { deleteAccount } from './service.js';

const previewSchema = z.object({
  coinBalance: z.int(),
  unreleasedCoins: z.int(),
  earnings: z.array(earningSchema),
  hasMoreEarnings: z.boolean(),
  openWithdrawalCount: z.int(),
  effectCounts: z.record(z.enum(DELETION_EFFECTS), z.int()),
});

export function registerDeletionRoutes(app) {
  const { context } = app;

  app.get(
    '/me/deletion-preview',
    { schema: { response: { 200: previewSchema } } },
    request => getDeletionPreview(context, { userId: request.user.id }),
  );

  app.delete(
    '/me',
    {
      config: { allowsIncompleteProfile: true },
      schema: {
        querystring: z.object({
          shouldErasePosts: z.stringbool().default(false),
        }),
        response: noContentResponse,
      },
    },
    async (request, reply) => {
      await deleteAccount(context, {
        userId: request.user.id,
        ...request.query,
      });
      return reply.code(204).send();
    },
  );
}
