import { createEmployerProfile } from './employers.js';
import { registerEmployerRoutes } from './employerRoutes.js';
import { registerJobRoutes } from './routes.js';

export default async function registerJobsModule(app) {
  registerJobRoutes(app);
  registerEmployerRoutes(app);
  app.context.roleInitializers.set('employer', createEmployerProfile);
}
