import { registerApplicationRoutes } from './routes.js';

export default async function registerApplicationsModule(app) {
  registerApplicationRoutes(app);
}
