import { fetchColumnValues } from '../../lib/database.js';
import { processEachIdInTransaction } from '../../lib/tasks.js';
import { addMilliseconds, DAY_MS } from '../../lib/time.js';
import { sendDeduplicatedNotification } from '../notifications/service.js';
import { excludeDisputed } from '../payments/disputes.js';
import { buildNotificationParams } from './lifecycle.js';
import { findOrder } from './queries.js';

const WARNING_LEAD_MS = 3 * DAY_MS;

const WARNINGS = [
  {
    status: 'paid',
    type: 'order_shipping_due',
    recipientColumn: 'sellerId',
    actorColumn: 'buyerId',
  },
  {
    status: 'shipped',
    type: 'order_confirmation_due',
    recipientColumn: 'buyerId',
    actorColumn: 'sellerId',
  },
];

function selectOrdersToWarn({ db, clock }, { status, type }) {
  const currentTime = clock.getCurrentTime();
  return db('orders')
    .where({ status })
    .where('dueAt', '>', currentTime)
    .where('dueAt', '<=', addMilliseconds(currentTime, WARNING_LEAD_MS))
    .whereNotExists(
      db('notifications').where({ type, sourceId: db.ref('orders.id') }),
    )
    .modify(excludeDisputed, 'orders.id');
}

async function sendWarning(context, trx, { warning, orderId }) {
  const order = await findOrder(trx, orderId);
  await sendDeduplicatedNotification(context, trx, {
    userId: order[warning.recipientColumn],
    actorId: order[warning.actorColumn],
    type: warning.type,
    params: buildNotificationParams(order),
    sourceId: orderId,
  });
}

/** Notifies, once, the party who loses money if an order times out within WARNING_LEAD_MS. */
export async function warnOfOrderDeadlines(context) {
  for (const warning of WARNINGS) {
    const orderIds = await fetchColumnValues(
      selectOrdersToWarn(context, warning),
      'id',
    );
    await processEachIdInTransaction(context, orderIds, (trx, orderId) =>
      sendWarning(context, trx, { warning, orderId }),
    );
  }
}
