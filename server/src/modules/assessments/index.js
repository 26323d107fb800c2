import { gradeExpiredAttempts } from './grading.js';
import { registerAssessmentRoutes } from './routes.js';

export default async function registerAssessmentsModule(app) {
  registerAssessmentRoutes(app);
  app.periodicTasks.push(gradeExpiredAttempts);
}
