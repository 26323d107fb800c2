import { registerApplicationType } from '../applicants/registration.js';
import { registerProgrammeApplicationRoutes } from './routes.js';
import { PROGRAMME_WORKFLOW } from './workflow.js';

export default async function registerProgrammeApplicationsModule(app) {
  registerProgrammeApplicationRoutes(app);
  registerApplicationType(
    app.context,
    'programmeApplication',
    PROGRAMME_WORKFLOW,
  );
}
