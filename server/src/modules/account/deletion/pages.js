import {
  codeRequestSchema,
  codeVerificationSchema,
  SIGN_IN_CODE_TTL_MINUTES,
} from '@dandali/common/auth.js';
import { ERASURE_DEADLINE_DAYS } from '@dandali/common/privacy.js';
import { MIN_WITHDRAWAL_COINS } from '@dandali/common/withdrawals.js';
import formBody from '@fastify/formbody';
import { z } from 'zod';
import { buildErrorResponse } from '../../../lib/errorResponse.js';
import { UnauthorizedError } from '../../../lib/errors.js';
import { getRequestLanguage } from '../../../lib/translation.js';
import { parseInput } from '../../../lib/validation.js';
import { PAGE_ROUTE_OPTIONS, renderPage } from '../../../plugins/pages.js';
import { CODE_REQUESTS_PER_IP_PER_MINUTE } from '../../auth/routes.js';
import { requestSignInCode } from '../../auth/service.js';
import { getLocale } from '../../publicPages/locale.js';
import { findUser } from '../../users/queries.js';
import { EXPORT_RATE_LIMIT, sendExportArchive } from '../export/routes.js';
import {
  findUserByCode,
  signPageToken,
  verifyPageToken,
} from './pageTokens.js';
import { getDeletionPreview } from './preview.js';
import { deleteAccount } from './service.js';

const fieldSchema = z.string().max(300);

function renderStep(reply, step, data) {
  reply.header('cache-control', 'no-store');
  return renderPage(reply, `deletion/${step}`, {
    deadlineDays: ERASURE_DEADLINE_DAYS,
    codeMinutes: SIGN_IN_CODE_TTL_MINUTES,
    ...data,
  });
}

/** Returns the options of a route that receives a form with `fields`, and shows `errorStep` if it fails. */
function buildFormOptions({ fields, errorStep, rateLimit }) {
  return {
    config: { isPublic: true, rateLimit },
    schema: { hide: true, body: z.object(fields) },
    errorHandler(error, request, reply) {
      const { statusCode, body } = buildErrorResponse(error, request.log);
      reply.code(statusCode);
      return renderStep(reply, errorStep, {
        contact: fieldSchema.safeParse(request.body?.contact).data,
        errorCode: body.details.fields?.[0].code ?? body.code,
        errorDetails: body.details,
      });
    },
  };
}

/** Parses a form whose `contact` holds an email address or a phone number with a schema of the sign-in API. */
function parseContactForm(schema, { contact, ...values }) {
  const destination = contact.includes('@')
    ? { email: contact }
    : { phone: contact };
  return parseInput(schema, { ...values, ...destination });
}

export async function registerDeletionPages(app) {
  const { context } = app;
  await app.register(formBody);

  app.get('/delete-account', PAGE_ROUTE_OPTIONS, (request, reply) =>
    renderStep(reply, 'contact'),
  );

  app.post(
    '/delete-account/code',
    buildFormOptions({
      fields: { contact: fieldSchema },
      errorStep: 'contact',
      rateLimit: { max: CODE_REQUESTS_PER_IP_PER_MINUTE },
    }),
    async (request, reply) => {
      const { email, phone } = parseContactForm(
        codeRequestSchema,
        request.body,
      );
      const language = getRequestLanguage(request);
      await requestSignInCode(context, { email, phone, language });
      return renderStep(reply, 'code', { contact: email ?? phone });
    },
  );

  app.post(
    '/delete-account/review',
    buildFormOptions({
      fields: { contact: fieldSchema, code: fieldSchema },
      errorStep: 'code',
    }),
    async (request, reply) => {
      const values = parseContactForm(codeVerificationSchema, request.body);
      const contact = values.email ?? values.phone;
      const user = await findUserByCode(context, values);
      if (!user) {
        return renderStep(reply, 'noAccount', { contact });
      }
      const preview = await getDeletionPreview(context, { userId: user.id });
      return renderStep(reply, 'review', {
        ...preview,
        contact,
        canWithdraw:
          !user.suspendedAt && preview.coinBalance >= MIN_WITHDRAWAL_COINS,
        formatDate: getLocale(getRequestLanguage(request)).formatDate,
        token: signPageToken(context, user.id),
      });
    },
  );

  app.post(
    '/delete-account/export',
    buildFormOptions({
      fields: { token: fieldSchema },
      errorStep: 'contact',
      rateLimit: EXPORT_RATE_LIMIT,
    }),
    async (request, reply) => {
      const userId = verifyPageToken(context, request.body.token);
      const user = await findUser(context.db, userId);
      if (!user || user.deletedAt) {
        throw new UnauthorizedError(
          'UNAUTHORIZED',
          `User ${userId} is deleted`,
        );
      }
      return sendExportArchive(context, reply, { userId, includesFiles: true });
    },
  );

  app.post(
    '/delete-account/confirm',
    buildFormOptions({
      fields: {
        token: fieldSchema,
        shouldErasePosts: z.stringbool().default(false),
      },
      errorStep: 'contact',
    }),
    async (request, reply) => {
      const { token, shouldErasePosts } = request.body;
      const userId = verifyPageToken(context, token);
      await deleteAccount(context, { userId, shouldErasePosts });
      return renderStep(reply, 'done');
    },
  );
}
