import {
  codeRequestSchema,
  codeVerificationSchema,
} from '@dandali/common/auth.js';
import { idSchema } from '@dandali/common/schemas.js';
import { z } from 'zod';
import { noContentResponse } from '../../lib/schemas.js';
import { getRequestLanguage } from '../../lib/translation.js';
import { requestSignInCode, verifySignInCode } from './service.js';
import { refreshSession, revokeSessions } from './sessions.js';

export const CODE_REQUESTS_PER_IP_PER_MINUTE = 300;

const tokenPairSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
});
const sessionSchema = tokenPairSchema.extend({
  userId: z.string(),
  isProfileComplete: z.boolean(),
});

export function registerAuthRoutes(app) {
  const { context } = app;

  app.post(
    '/auth/request-code',
    {
      config: {
        isPublic: true,
        rateLimit: { max: CODE_REQUESTS_PER_IP_PER_MINUTE },
      },
      schema: {
        body: codeRequestSchema,
        response: { 200: z.object({ expiresAt: z.date() }) },
      },
    },
    request =>
      requestSignInCode(context, {
        ...request.body,
        language: getRequestLanguage(request),
      }),
  );

  app.post(
    '/auth/verify',
    {
      config: { isPublic: true },
      schema: {
        body: codeVerificationSchema,
        response: { 200: sessionSchema },
      },
    },
    request => verifySignInCode(context, request.body),
  );

  app.post(
    '/auth/refresh',
    {
      config: { isPublic: true },
      schema: {
        body: z.object({
          refreshToken: z.string().max(200),
          userId: idSchema.optional(),
        }),
        response: { 200: tokenPairSchema },
      },
    },
    request => refreshSession(context, request.body),
  );

  app.post(
    '/auth/sign-out',
    {
      config: { allowsIncompleteProfile: true },
      schema: { response: noContentResponse },
    },
    async (request, reply) => {
      await context.db.transaction(trx =>
        revokeSessions(context, trx, { id: request.user.sessionId }),
      );
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/sign-out-all',
    { schema: { response: noContentResponse } },
    async (request, reply) => {
      await context.db.transaction(trx =>
        revokeSessions(context, trx, { userId: request.user.id }),
      );
      return reply.code(204).send();
    },
  );
}
