import { registerProfileRoutes } from './profile.js';

export default async function registerOverviewsModule(app) {
  registerProfileRoutes(app);
}
