import { registerApplicationType } from '../applicants/registration.js';
import { registerApplicationRoutes } from './routes.js';
import { JOB_WORKFLOW } from './workflow.js';

export default async function registerApplicationsModule(app) {
  registerApplicationRoutes(app);
  registerApplicationType(app.context, 'application', JOB_WORKFLOW);
}
