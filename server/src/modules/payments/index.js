import { registerGatewayRoutes } from './gatewayRoutes.js';
import { releaseDuePayouts } from './payouts.js';
import { processRefunds } from './refunds.js';
import { registerPurchaseRoutes } from './routes.js';
import { pollPendingPayments } from './settlement.js';

export default async function registerPaymentsModule(app) {
  registerPurchaseRoutes(app);
  app.periodicTasks.push(releaseDuePayouts);
  if (app.context.paymentGateway) {
    await app.register(registerGatewayRoutes);
    app.periodicTasks.push(pollPendingPayments, processRefunds);
  }
}
