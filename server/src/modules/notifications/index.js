import { registerNotificationRoutes } from './routes.js';

export default async function registerNotificationsModule(app) {
  registerNotificationRoutes(app);
}
