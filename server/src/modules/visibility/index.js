import { PROFILE_REPORT_TARGET } from './profiles.js';
import { registerBlockRoutes, registerReportRoutes } from './routes.js';

export default async function registerVisibilityModule(app) {
  registerReportRoutes(app);
  registerBlockRoutes(app);
  app.context.reportTargets.set('profile', PROFILE_REPORT_TARGET);
}
