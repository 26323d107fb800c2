import { registerCartRoutes } from './cartRoutes.js';
import { warnOfOrderDeadlines } from './deadlineWarnings.js';
import { applyDisputeOutcome, confirmOrder } from './lifecycle.js';
import { hasHiddenListing, lockOrder } from './queries.js';
import { registerOrderRoutes } from './routes.js';
import { getOrderCounterpartyId } from './service.js';
import {
  cancelUnpaidOrders,
  completeShippedOrders,
  refundUnshippedOrders,
} from './tasks.js';

export default async function registerOrdersModule(app) {
  registerCartRoutes(app);
  registerOrderRoutes(app);
  app.periodicTasks.push(
    cancelUnpaidOrders,
    refundUnshippedOrders,
    completeShippedOrders,
    warnOfOrderDeadlines,
  );
  app.context.directThreadReasons.set('order', getOrderCounterpartyId);
  app.context.reportTargets.set('trackingNote', {
    table: 'orders',
    authorColumn: 'sellerId',
    textColumn: 'trackingNote',
    canView: (db, { viewerId, row }) =>
      row.buyerId === viewerId && row.trackingNote !== '',
  });
  app.context.purchaseTypes.set('order', {
    lockTarget: lockOrder,
    confirmTarget: confirmOrder,
    isItemHidden: hasHiddenListing,
    // Before shipping, the buyer cancels instead.
    canDispute: (context, order) => order.status === 'shipped',
    onDisputeResolved: applyDisputeOutcome,
  });
}
