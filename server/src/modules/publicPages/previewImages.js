import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import sharp from 'sharp';
import { NotFoundError } from '../../lib/errors.js';
import { idParamsSchema } from '../../lib/schemas.js';
import { PAGE_ROUTE_OPTIONS, VIEW_DIRECTORY } from '../../plugins/pages.js';
import {
  isPublicImage,
  PUBLIC_IMAGE_CACHE_CONTROL,
} from '../media/imageAccess.js';
import { getImageFileName } from '../media/images.js';
import { getMediaDirectory } from '../media/storage.js';
import { parseMediaId } from '../media/urls.js';

const PREVIEW_FILE_NAME = 'preview.jpg';
const JPEG_QUALITY = 70;

/** Returns the path of the Open Graph image for the upload at `imageUrl`, or of the brand image if that is null. */
export function getPreviewImagePath(imageUrl) {
  return `/previews/${imageUrl ? parseMediaId(imageUrl) : 'dandali'}.jpg`;
}

// Uploads are stored as WebP, which the crawlers of some chat apps do not read.
async function writePreviewImage(mediaDirectory) {
  const sourcePath = path.join(mediaDirectory, getImageFileName('feed'));
  // The rename is atomic, so a concurrent request never reads a partial file.
  const temporaryPath = path.join(mediaDirectory, randomUUID());
  await sharp(sourcePath)
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY, mozjpeg: true })
    .toFile(temporaryPath);
  await rename(temporaryPath, path.join(mediaDirectory, PREVIEW_FILE_NAME));
}

export async function registerPreviewImageRoutes(app) {
  await app.register(fastifyStatic, { serve: false, maxAge: '7d' });

  app.get(getPreviewImagePath(null), PAGE_ROUTE_OPTIONS, (request, reply) =>
    reply.sendFile(PREVIEW_FILE_NAME, path.join(VIEW_DIRECTORY, 'publicPages')),
  );

  app.get(
    '/previews/:id.jpg',
    { ...PAGE_ROUTE_OPTIONS, schema: { hide: true, params: idParamsSchema } },
    async (request, reply) => {
      if (!(await isPublicImage(app.context, request.params.id))) {
        throw new NotFoundError(`Image ${request.params.id} not found`);
      }
      const mediaDirectory = getMediaDirectory(
        app.context.config,
        request.params.id,
      );
      if (!existsSync(path.join(mediaDirectory, PREVIEW_FILE_NAME))) {
        await writePreviewImage(mediaDirectory);
      }
      return reply
        .header('cache-control', PUBLIC_IMAGE_CACHE_CONTROL)
        .sendFile(PREVIEW_FILE_NAME, mediaDirectory, { cacheControl: false });
    },
  );
}
