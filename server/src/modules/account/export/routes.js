import { z } from 'zod';
import { getRequestLanguage } from '../../../lib/translation.js';
import { createExportArchive } from './archive.js';
import { getExportSummary } from './files.js';

export const EXPORT_RATE_LIMIT = { max: 5 };

export function sendExportArchive(context, reply, params) {
  const language = getRequestLanguage(reply.request);
  return reply
    .type('application/zip')
    .header('content-disposition', 'attachment; filename="dandali-data.zip"')
    .send(createExportArchive(context, { ...params, language }));
}

export function registerExportRoutes(app) {
  const { context } = app;

  app.get(
    '/me/export/summary',
    {
      schema: {
        response: {
          200: z.object({ fileCount: z.int(), fileByteCount: z.int() }),
        },
      },
    },
    request => getExportSummary(context, { userId: request.user.id }),
  );

  app.get(
    '/me/export',
    {
      config: { rateLimit: EXPORT_RATE_LIMIT },
      compress: false,
      exposeHeadRoute: false,
      schema: {
        produces: ['application/zip'],
        querystring: z.object({ includesFiles: z.stringbool().default(true) }),
      },
    },
    (request, reply) =>
      sendExportArchive(context, reply, {
        userId: request.user.id,
        ...request.query,
      }),
  );
}
