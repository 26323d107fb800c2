import { registerReminderRoutes } from './routes.js';

export default async function registerRemindersModule(app) {
  registerReminderRoutes(app);
}
