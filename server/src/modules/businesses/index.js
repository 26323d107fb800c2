import { registerBusinessRoutes } from './routes.js';
import { createDraftBusiness } from './service.js';

export default async function registerBusinessesModule(app) {
  registerBusinessRoutes(app);
  app.context.roleInitializers.set('seller', createDraftBusiness);
}
