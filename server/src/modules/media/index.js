import multipart from '@fastify/multipart';
import fastifyStatic from '@fastify/static';
import { deleteInterruptedUploads } from './pendingUploads.js';
import { registerMediaRoutes } from './routes.js';
import { MAX_FILE_BYTES } from './uploads.js';

export default async function registerMediaModule(app) {
  await app.register(multipart, {
    limits: {
      files: 1,
      fields: 4,
      fieldSize: 1024,
      fileSize: MAX_FILE_BYTES + 1,
    },
  });
  await app.register(fastifyStatic, { serve: false });
  registerMediaRoutes(app);
  app.periodicTasks.push(deleteInterruptedUploads);
}
