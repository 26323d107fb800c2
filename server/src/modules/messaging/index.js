import { MESSAGE_REPORT_TARGET } from './reports.js';
import { registerThreadRoutes } from './routes.js';
import { registerThreadEvents } from './socketEvents.js';

export default async function registerMessagingModule(app) {
  registerThreadRoutes(app);
  registerThreadEvents(app);
  app.context.reportTargets.set('message', MESSAGE_REPORT_TARGET);
  app.context.threadKinds.set('direct', {
    onMessage: () => ({ type: 'message_received' }),
  });
}
