import { applyCompanyModeration, createEmployerProfile } from './employers.js';
import { registerEmployerRoutes } from './employerRoutes.js';
import { registerJobRoutes } from './routes.js';

export default async function registerJobsModule(app) {
  registerJobRoutes(app);
  registerEmployerRoutes(app);
  app.context.roleInitializers.set('employer', createEmployerProfile);
  app.context.reportTargets.set('job', {
    table: 'jobs',
    authorColumn: 'employerId',
    titleColumn: 'title',
    textColumn: 'description',
    detailColumns: ['salaryText', 'skills'],
  });
  app.context.reportTargets.set('company', {
    table: 'employerProfiles',
    idColumn: 'userId',
    authorColumn: 'userId',
    titleColumn: 'companyName',
    imageColumn: 'logoId',
    onStatusChange: applyCompanyModeration,
  });
}
