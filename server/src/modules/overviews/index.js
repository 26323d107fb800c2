import { registerCommunityRoutes } from './community.js';
import { registerMeRoutes } from './me.js';
import { registerProfileRoutes } from './profile.js';
import { registerTrackRecordRoutes } from './trackRecord.js';

export default async function registerOverviewsModule(app) {
  registerCommunityRoutes(app);
  registerMeRoutes(app);
  registerProfileRoutes(app);
  registerTrackRecordRoutes(app);
}
