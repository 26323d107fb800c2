import {
  CANCELLABLE_ORDER_STATUSES,
  ORDER_GROUPS,
} from '@dandali/common/orders.js';
import { countRowsByColumn } from '../../lib/database.js';
import {
  ConflictError,
  ForbiddenError,
  NotFoundError,
} from '../../lib/errors.js';
import { fetchPage } from '../../lib/pagination.js';
import { hasOpenDispute } from '../payments/disputes.js';
import { getPurchaseSummary } from '../payments/summaries.js';
import { getPurchaseReviewState } from '../reviews/purchases.js';
import {
  markOrderDelivered,
  markOrderShipped,
  voidOrder,
} from './lifecycle.js';
import { findOrder, lockOrder, selectOrders } from './queries.js';
import { serializeOrder } from './serializers.js';

// An order is visible to its seller only once it has been paid.
export const UNPAID_ORDER_STATUSES = ['pending_payment', 'cancelled'];

/** Returns 'buyer' or 'seller', or throws NotFoundError if `userId` may not see `order`. */
function getOrderRole(order, { userId, orderId }) {
  if (order?.buyerId === userId) {
    return 'buyer';
  }
  if (
    order?.sellerId === userId &&
    !UNPAID_ORDER_STATUSES.includes(order.status)
  ) {
    return 'seller';
  }
  throw new NotFoundError(`Order ${orderId} not found for userId ${userId}`);
}

async function fetchOrderRole(db, params) {
  return getOrderRole(await findOrder(db, params.orderId), params);
}

async function assertOrderRole(db, { userId, orderId }, expectedRole) {
  if ((await fetchOrderRole(db, { userId, orderId })) !== expectedRole) {
    throw new ForbiddenError(
      'ROLE_REQUIRED',
      `User ${userId} is not the ${expectedRole} of order ${orderId}`,
    );
  }
}

export async function getOrder({ db }, { userId, orderId }) {
  const order = await selectOrders(db).where('orders.id', orderId).first();
  const role = getOrderRole(order, { userId, orderId });
  const purchaseParams = { purchaseId: orderId, viewerId: userId };
  return {
    ...serializeOrder(order, role),
    ...(await getPurchaseReviewState(db, purchaseParams)),
    purchase: await getPurchaseSummary(db, purchaseParams),
  };
}

export async function getOrderCounterpartyId(
  { db },
  { userId, sourceId: orderId },
) {
  const order = await findOrder(db, orderId);
  return getOrderRole(order, { userId, orderId }) === 'buyer'
    ? order.sellerId
    : order.buyerId;
}

function filterByRole(query, { userId, role }) {
  if (role === 'buyer') {
    query.where('orders.buyerId', userId);
  } else {
    query
      .where('orders.sellerId', userId)
      .whereNotIn('orders.status', UNPAID_ORDER_STATUSES);
  }
}

export async function listOrders({ db }, { userId, role, group, cursor }) {
  const query = selectOrders(db)
    .modify(filterByRole, { userId, role })
    .whereIn('orders.status', ORDER_GROUPS[group]);
  const [page, counts] = await Promise.all([
    fetchPage(query, {
      cursor,
      sortColumn: 'orders.createdAt',
      idColumn: 'orders.id',
      serializeRow: row => serializeOrder(row, role),
    }),
    countRowsByColumn(
      db('orders').modify(filterByRole, { userId, role }),
      'status',
    ),
  ]);
  return { ...page, counts };
}

/** A repeat succeeds and changes nothing, because the first reply may have been lost. */
export async function cancelOrder(context, { userId, orderId }) {
  const role = await fetchOrderRole(context.db, { userId, orderId });
  await context.db.transaction(async trx => {
    const order = await lockOrder(trx, orderId);
    if (order.cancellationReason) {
      return;
    }
    if (!CANCELLABLE_ORDER_STATUSES.includes(order.status)) {
      throw new ConflictError(
        'INVALID_TRANSITION',
        `Order ${orderId} with status ${order.status} cannot be cancelled`,
        {
          currentStatus: order.status,
        },
      );
    }
    await voidOrder(
      context,
      trx,
      order,
      role === 'buyer' ? 'buyer_request' : 'seller_request',
    );
  });
  return getOrder(context, { userId, orderId });
}

/** A repeat only replaces `trackingNote`. */
export async function shipOrder(context, { userId, orderId, trackingNote }) {
  await assertOrderRole(context.db, { userId, orderId }, 'seller');
  await context.db.transaction(async trx => {
    const order = await lockOrder(trx, orderId);
    if (order.status === 'shipped') {
      // A different note is not covered by the staff decision on the previous one.
      await trx('orders')
        .where({ id: orderId })
        .whereNot({ trackingNote })
        .update({ trackingNote, moderationStatus: 'visible' });
    } else {
      await markOrderShipped(context, trx, order, trackingNote);
    }
  });
  return getOrder(context, { userId, orderId });
}

/** A repeat succeeds and changes nothing. */
export async function confirmOrderReceipt(context, { userId, orderId }) {
  await assertOrderRole(context.db, { userId, orderId }, 'buyer');
  await context.db.transaction(async trx => {
    const order = await lockOrder(trx, orderId);
    if (order.status === 'delivered') {
      return;
    }
    if (await hasOpenDispute(trx, orderId)) {
      throw new ConflictError(
        'ORDER_DISPUTED',
        `Order ${orderId} has an open dispute`,
      );
    }
    await markOrderDelivered(context, trx, order);
  });
  return getOrder(context, { userId, orderId });
}
