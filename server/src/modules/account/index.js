import { registerDeletionPages } from './deletion/pages.js';
import { registerDeletionRoutes } from './deletion/routes.js';
import {
  closeDeletedAccounts,
  eraseDeletedAccounts,
} from './deletion/tasks.js';
import { registerExportRoutes } from './export/routes.js';
import { registerAccountRoutes } from './routes.js';
import { deleteUnusedUploads } from './unusedUploads.js';

export default async function registerAccountModule(app) {
  registerAccountRoutes(app);
  registerExportRoutes(app);
  registerDeletionRoutes(app);
  await app.register(registerDeletionPages);
  app.periodicTasks.push(
    closeDeletedAccounts,
    eraseDeletedAccounts,
    deleteUnusedUploads,
  );
}
