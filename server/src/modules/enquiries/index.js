import { registerEnquiryRoutes } from './routes.js';
import { recordEnquiryMessage } from './service.js';

export default async function registerEnquiriesModule(app) {
  registerEnquiryRoutes(app);
  app.context.threadKinds.set('enquiry', { onMessage: recordEnquiryMessage });
}
