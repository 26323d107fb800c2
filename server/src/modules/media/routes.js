import { MAX_UPLOAD_BYTES } from '@dandali/common/media.js';
import { z } from 'zod';
import { NotFoundError, ValidationError } from '../../lib/errors.js';
import { idParamsSchema } from '../../lib/schemas.js';
import {
  canViewHiddenImage,
  isPublicImage,
  PUBLIC_IMAGE_CACHE_CONTROL,
} from './imageAccess.js';
import { getImageFileName, IMAGE_VARIANTS } from './images.js';
import { imageSignatureSchema, isValidSignature } from './imageSignatures.js';
import { assertDocumentAccess } from './service.js';
import { DOCUMENT_FILE_NAME, getMediaDirectory } from './storage.js';
import { saveUpload } from './uploads.js';

const kindSchema = z.enum(Object.keys(MAX_UPLOAD_BYTES));

const mediaSchema = z.object({
  id: z.string(),
  url: z.string(),
  kind: kindSchema,
  fileName: z.string().nullable(),
  byteCount: z.int(),
  width: z.int().nullable(),
  height: z.int().nullable(),
  durationSeconds: z.int().nullable(),
});

async function readFilePart(request) {
  const part = await request.file().catch(() => {
    throw new ValidationError([{ path: 'file', code: 'INVALID_FORMAT' }]);
  });
  if (!part) {
    throw new ValidationError([{ path: 'file', code: 'REQUIRED' }]);
  }
  // React Native percent-encodes the filename parameter, so the app sends the exact name as a field.
  return {
    stream: part.file,
    fileName: String(part.fields.fileName?.value ?? part.filename ?? ''),
  };
}

// Android reads the reply only after it has sent the whole body, so the server keeps reading after an early rejection.
async function discardRemainingBody(request) {
  request.raw.unpipe();
  request.raw.resume();
}

export function registerMediaRoutes(app) {
  const { context } = app;

  async function canViewRestrictedImage(request) {
    const mediaId = request.params.id;
    const { signature } = request.query;
    if (signature && isValidSignature(context, { mediaId, signature })) {
      return true;
    }
    if (!request.headers.authorization) {
      return false;
    }
    const user = await app.authenticateRequest(request);
    return canViewHiddenImage(context, { mediaId, user });
  }

  app.post(
    '/media',
    {
      onError: discardRemainingBody,
      schema: {
        consumes: ['multipart/form-data'],
        querystring: z.object({ kind: kindSchema.optional() }),
        response: { 201: mediaSchema },
      },
    },
    async (request, reply) => {
      const file = await readFilePart(request);
      reply.code(201);
      return saveUpload(context, {
        userId: request.user.id,
        expectedKind: request.query.kind,
        ...file,
      });
    },
  );

  app.get(
    '/media/image/:id',
    {
      config: { isPublic: true },
      schema: {
        params: idParamsSchema,
        querystring: z.object({
          variant: z.enum(Object.keys(IMAGE_VARIANTS)).default('full'),
          signature: imageSignatureSchema.optional(),
        }),
      },
    },
    async (request, reply) => {
      const { params, query } = request;
      const isPublic = await isPublicImage(context, params.id);
      if (!isPublic && !(await canViewRestrictedImage(request))) {
        throw new NotFoundError(`Image ${params.id} not found`);
      }
      return reply
        .header(
          'cache-control',
          isPublic ? PUBLIC_IMAGE_CACHE_CONTROL : 'private',
        )
        .sendFile(
          getImageFileName(query.variant),
          getMediaDirectory(context.config, params.id),
          { cacheControl: false },
        );
    },
  );

  app.get(
    '/media/document/:id',
    { schema: { params: idParamsSchema } },
    async (request, reply) => {
      await assertDocumentAccess(context, {
        userId: request.user.id,
        mediaId: request.params.id,
      });
      return reply.sendFile(
        DOCUMENT_FILE_NAME,
        getMediaDirectory(context.config, request.params.id),
        { cacheControl: false },
      );
    },
  );
}
