import { z } from 'zod';
import { idParamsSchema } from '../../lib/schemas.js';
import { getRequestLanguage, getTranslator } from '../../lib/translation.js';
import { handleWebhook } from './settlement.js';

/** The routes that the payment provider calls. Register it as a plugin, so that its body parser stays local. */
export async function registerGatewayRoutes(app) {
  const config = { isPublic: true };

  // A webhook's signature covers its exact bytes, whatever the content type.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    '*',
    { parseAs: 'buffer' },
    async (request, body) => body,
  );

  app.post(
    '/payments/webhook',
    { config, schema: { response: { 200: z.object({}) } } },
    async ({ body = Buffer.alloc(0), headers }) => {
      await handleWebhook(app.context, { rawBody: body, headers });
      return {};
    },
  );

  // The app closes the checkout when it reaches this URL, and then calls POST /purchases/:id/verify.
  app.route({
    method: ['GET', 'POST'],
    url: '/payments/:id/return',
    config,
    schema: { params: idParamsSchema, response: { 200: z.string() } },
    handler: async request => {
      const t = getTranslator(getRequestLanguage(request));
      return t('paymentReturn');
    },
  });
}
