import { registerListingRoutes } from './routes.js';
import { refreshListingSortPrices } from './sortPrices.js';

export default async function registerListingsModule(app) {
  registerListingRoutes(app);
  app.periodicTasks.push(refreshListingSortPrices);
}
