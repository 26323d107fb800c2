import { z } from 'zod';
import { ServiceUnavailableError } from '../../lib/errors.js';
import { noContentResponse } from '../../lib/schemas.js';

const clientConfigSchema = z.object({
  isPhoneSignInAvailable: z.boolean(),
  isCardPaymentAvailable: z.boolean(),
  referralRewardCoins: z.int(),
  supportEmail: z.string().nullable(),
});

async function checkHealth({ db }) {
  try {
    await db.raw('SELECT 1').timeout(3000);
  } catch (error) {
    throw new ServiceUnavailableError(
      'DATABASE_UNAVAILABLE',
      `Database health check failed (${error.code ?? error.name})`,
    );
  }
  return { status: 'ok' };
}

async function getClientConfig({ config, smsSender, paymentGateway }) {
  return {
    isPhoneSignInAvailable: Boolean(smsSender),
    isCardPaymentAvailable: Boolean(paymentGateway),
    referralRewardCoins: config.REFERRAL_REWARD_COINS,
    supportEmail: config.SUPPORT_EMAIL ?? null,
  };
}

export default async function registerSystemModule(app) {
  const config = { isPublic: true };

  app.get(
    '/health',
    {
      config,
      schema: { response: { 200: z.object({ status: z.literal('ok') }) } },
    },
    () => checkHealth(app.context),
  );

  // The app's reachability probe. It does not touch the database.
  app.get(
    '/ping',
    {
      // Helmet records its option in this object, so other routes must not share it.
      config: { ...config },
      logLevel: 'warn',
      helmet: false,
      schema: { response: noContentResponse },
    },
    (request, reply) => reply.code(204).send(),
  );

  app.get(
    '/config',
    { config, schema: { response: { 200: clientConfigSchema } } },
    () => getClientConfig(app.context),
  );
}
