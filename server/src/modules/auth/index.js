import { registerAuthRoutes } from './routes.js';
import { deleteAbandonedSignUps, deleteExpiredCredentials } from './tasks.js';

export default async function registerAuthModule(app) {
  registerAuthRoutes(app);
  app.periodicTasks.push(deleteExpiredCredentials, deleteAbandonedSignUps);
}
