import { remindStaffOfExpiringRates } from './rates.js';
import {
  registerDisputeRoutes,
  registerRateRoutes,
  registerRefundRoutes,
  registerSummaryRoute,
} from './routes.js';

export default async function registerFinanceModule(app) {
  registerSummaryRoute(app);
  registerDisputeRoutes(app);
  registerRefundRoutes(app);
  registerRateRoutes(app);
  app.periodicTasks.push(remindStaffOfExpiringRates);
}
