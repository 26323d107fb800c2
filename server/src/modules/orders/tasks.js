import { fetchColumnValues } from '../../lib/database.js';
import { processEachIdInTransaction } from '../../lib/tasks.js';
import { excludeDisputed, hasOpenDispute } from '../payments/disputes.js';
import { completeUnconfirmedOrder, voidOrder } from './lifecycle.js';
import { lockOrder } from './queries.js';

/** Calls `handleOrder(trx, order)` in its own transaction for each undisputed order whose `status` has timed out. */
async function processOverdueOrders(context, status, handleOrder) {
  const { db, clock } = context;
  const orderIds = await fetchColumnValues(
    db('orders')
      .where({ status })
      .where('dueAt', '<=', clock.getCurrentTime())
      .modify(excludeDisputed, 'orders.id'),
    'id',
  );
  await processEachIdInTransaction(context, orderIds, async (trx, orderId) => {
    const order = await lockOrder(trx, orderId);
    // A member may have acted between the SELECT and the lock.
    if (order.status === status && !(await hasOpenDispute(trx, orderId))) {
      await handleOrder(trx, order);
    }
  });
}

export function cancelUnpaidOrders(context) {
  return processOverdueOrders(context, 'pending_payment', (trx, order) =>
    voidOrder(context, trx, order, 'payment_timeout'),
  );
}

export function refundUnshippedOrders(context) {
  return processOverdueOrders(context, 'paid', (trx, order) =>
    voidOrder(context, trx, order, 'shipping_timeout'),
  );
}

export function completeShippedOrders(context) {
  return processOverdueOrders(context, 'shipped', (trx, order) =>
    completeUnconfirmedOrder(context, trx, order),
  );
}
