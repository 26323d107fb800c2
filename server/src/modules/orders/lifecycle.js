// Status changes. Each function takes an order that the caller has locked with `lockOrder`.
import { ORDER_TRANSITIONS } from '@dandali/common/orders.js';
import { addMilliseconds, DAY_MS } from '../../lib/time.js';
import { assertTransition } from '../../lib/transitions.js';
import { selectVisibleListings } from '../listings/queries.js';
import { adjustStock } from '../listings/stock.js';
import { sendNotification } from '../notifications/service.js';
import { schedulePayout } from '../payments/payouts.js';
import { cancelPurchase } from '../payments/purchases.js';

export const ORDER_TIMEOUTS_MS = {
  pending_payment: DAY_MS,
  paid: 14 * DAY_MS,
  shipped: 14 * DAY_MS,
};

async function updateOrderStatus({ clock }, trx, order, changes) {
  assertTransition(ORDER_TRANSITIONS, order.status, changes.status);
  const currentTime = clock.getCurrentTime();
  const timeoutMs = ORDER_TIMEOUTS_MS[changes.status];
  const [updatedOrder] = await trx('orders')
    .where({ id: order.id })
    .update({
      ...changes,
      statusDates: { ...order.statusDates, [changes.status]: currentTime },
      dueAt: timeoutMs ? addMilliseconds(currentTime, timeoutMs) : null,
    })
    .returning('*');
  return updatedOrder;
}

export function buildNotificationParams({ id, number, items }) {
  return { orderId: id, number, title: items[0].title };
}

function notifyBuyer(context, trx, order, type) {
  return sendNotification(context, trx, {
    userId: order.buyerId,
    actorId: order.sellerId,
    type,
    params: buildNotificationParams(order),
  });
}

function notifySeller(context, trx, order, type) {
  return sendNotification(context, trx, {
    userId: order.sellerId,
    actorId: order.buyerId,
    type,
    params: buildNotificationParams(order),
  });
}

/** Returns the reason why an unpaid order can no longer be accepted, or null. */
async function findRejectionReason({ clock }, trx, order) {
  if (order.dueAt <= clock.getCurrentTime()) {
    return 'payment_timeout';
  }
  const listings = await selectVisibleListings(trx, order.buyerId)
    .whereIn('listings.id', order.listingIds)
    .select('listings.id', 'listings.stock');
  if (listings.length < order.items.length) {
    return 'listing_unavailable';
  }
  const stockById = new Map(listings.map(({ id, stock }) => [id, stock]));
  const isSoldOut = order.items.some(
    ({ listingId, qty }) => stockById.get(listingId) < qty,
  );
  return isSoldOut ? 'sold_out' : null;
}

/** Accepts an order whose payment has succeeded, and takes its stock. On false, the payments module refunds it. */
export async function confirmOrder(context, trx, order) {
  const cancellationReason = await findRejectionReason(context, trx, order);
  if (cancellationReason) {
    await updateOrderStatus(context, trx, order, {
      status: 'cancelled',
      cancellationReason,
    });
    await notifyBuyer(
      context,
      trx,
      order,
      cancellationReason === 'sold_out' ? 'order_sold_out' : 'order_cancelled',
    );
    return false;
  }
  for (const { listingId, qty } of order.items) {
    await adjustStock(trx, { listingId, delta: -qty });
  }
  await updateOrderStatus(context, trx, order, { status: 'paid' });
  await notifySeller(context, trx, order, 'order_received');
  return true;
}

/** Cancels an unpaid order or refunds a paid one. Items that were not shipped return to stock. */
export async function voidOrder(context, trx, order, cancellationReason) {
  const isUnpaid = order.status === 'pending_payment';
  await updateOrderStatus(context, trx, order, {
    status: isUnpaid ? 'cancelled' : 'refunded',
    cancellationReason,
  });
  if (order.status === 'paid') {
    for (const { listingId, qty } of order.items) {
      await adjustStock(trx, { listingId, delta: qty });
    }
  }
  await cancelPurchase(context, trx, order.id);
  if (cancellationReason !== 'buyer_request') {
    await notifyBuyer(context, trx, order, 'order_cancelled');
  }
  if (cancellationReason !== 'seller_request' && !isUnpaid) {
    await notifySeller(context, trx, order, 'sale_cancelled');
  }
}

export async function markOrderShipped(context, trx, order, trackingNote) {
  const { dueAt } = await updateOrderStatus(context, trx, order, {
    status: 'shipped',
    trackingNote,
  });
  await schedulePayout(context, trx, { purchaseId: order.id, dueAt });
  await notifyBuyer(
    context,
    trx,
    order,
    order.fulfilment === 'pickup' ? 'order_handed_over' : 'order_shipped',
  );
}

export async function markOrderDelivered(context, trx, order) {
  await updateOrderStatus(context, trx, order, { status: 'delivered' });
  await notifySeller(context, trx, order, 'order_delivered');
  await schedulePayout(context, trx, { purchaseId: order.id });
}

/** Completes an order that the buyer never confirmed. */
export async function completeUnconfirmedOrder(context, trx, order) {
  await markOrderDelivered(context, trx, order);
  await notifyBuyer(context, trx, order, 'order_review_requested');
}

/** Sets the status only: the finance module moves the money and notifies both sides. */
export async function applyDisputeOutcome(context, trx, order, outcome) {
  const changes =
    outcome === 'refunded'
      ? { status: 'refunded', cancellationReason: 'dispute' }
      : { status: 'delivered' };
  await updateOrderStatus(context, trx, order, changes);
}
