import { registerBlockRoutes, registerReportRoutes } from './routes.js';

export default async function registerVisibilityModule(app) {
  registerReportRoutes(app);
  registerBlockRoutes(app);
  app.context.reportTargets.set('profile', {
    table: 'users',
    authorColumn: 'id',
    titleColumn: 'headline',
    textColumn: 'bio',
    canView: (db, { row }) => row.profileCompletedAt && !row.deletedAt,
  });
  app.context.reportTargets.set('job', {
    table: 'jobs',
    authorColumn: 'employerId',
    titleColumn: 'title',
    textColumn: 'description',
  });
}
