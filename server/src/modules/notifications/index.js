import { emailUnreadNotifications } from './emails.js';
import { registerNotificationRoutes } from './routes.js';
import { sendUnreadNotificationSms } from './sms.js';
import { registerNotificationEvents } from './socketEvents.js';

export default async function registerNotificationsModule(app) {
  registerNotificationRoutes(app);
  registerNotificationEvents(app);
  app.periodicTasks.push(emailUnreadNotifications, sendUnreadNotificationSms);
}
