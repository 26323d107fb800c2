import { remindStaffOfExpiringRates } from './rates.js';
import {
  registerDisputeRoutes,
  registerRateRoutes,
  registerRefundRoutes,
} from './routes.js';

export default async function registerFinanceModule(app) {
  registerDisputeRoutes(app);
  registerRefundRoutes(app);
  registerRateRoutes(app);
  app.periodicTasks.push(remindStaffOfExpiringRates);
}
