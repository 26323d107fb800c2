import etag from '@fastify/etag';
import { registerAppAssociationRoutes } from './appAssociation.js';
import { registerPreviewImageRoutes } from './previewImages.js';
import { registerPageRoutes } from './routes.js';

export default async function registerPublicPagesModule(app) {
  await app.register(etag, { weak: true });
  registerAppAssociationRoutes(app);
  await app.register(registerPreviewImageRoutes);
  await app.register(registerPageRoutes);
}
