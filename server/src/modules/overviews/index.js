import { registerCommunityRoutes } from './community.js';
import { registerProfileRoutes } from './profile.js';

export default async function registerOverviewsModule(app) {
  registerCommunityRoutes(app);
  registerProfileRoutes(app);
}
