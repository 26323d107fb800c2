import {
  registerCaseRoutes,
  registerMemberRoutes,
  registerOverviewRoutes,
} from './routes.js';

export default async function registerModerationModule(app) {
  registerOverviewRoutes(app);
  registerCaseRoutes(app);
  registerMemberRoutes(app);
}
