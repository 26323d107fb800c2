// Each row is cancelled in its own transaction, in the lock order of its feature.
import { CANCELLABLE_ORDER_STATUSES } from '@dandali/common/orders.js';
import { cancelBooking } from '../../bookings/cancellation.js';
import { deleteContent } from '../../content/publishing.js';
import { voidOrder } from '../../orders/lifecycle.js';
import { lockOrder } from '../../orders/queries.js';
import { lockBacking } from '../../pitches/backings.js';
import { cancelBacking, closePitch } from '../../pitches/closing.js';
import { lockPitch } from '../../pitches/queries.js';
import { selectOwnIds } from '../ownership.js';
import {
  selectCancellableBookings,
  selectCancellableOrders,
  selectUnfinishedEvents,
  selectUnsettledPitches,
} from './queries.js';

export async function cancelOrders(context, userId) {
  const orders = await selectCancellableOrders(context, userId).select('id');
  for (const { id } of orders) {
    await context.db.transaction(async trx => {
      const order = await lockOrder(trx, id);
      // The other side may have shipped or cancelled between the SELECT and the lock.
      if (CANCELLABLE_ORDER_STATUSES.includes(order.status)) {
        const reason =
          order.buyerId === userId ? 'buyer_request' : 'seller_request';
        await voidOrder(context, trx, order, reason);
      }
    });
  }
}

export async function cancelBookings(context, userId) {
  const bookings = await selectCancellableBookings(
    context,
    userId,
    context.clock.getCurrentTime(),
  ).select('id');
  for (const { id } of bookings) {
    await cancelBooking(context, { userId, bookingId: id });
  }
}

export async function cancelPitches(context, userId) {
  const pitches = await selectUnsettledPitches(context, userId).select('id');
  for (const { id } of pitches) {
    await context.db.transaction(async trx => {
      const pitch = await lockPitch(trx, id);
      if (!pitch.settledAt) {
        await closePitch(context, trx, pitch);
      }
    });
  }
}

/** A paid backing stays with its pitch, and is refunded only if the pitch fails. */
export async function cancelUnpaidBackings(context, userId) {
  const { db } = context;
  const backings = await selectOwnIds(db, 'backings', {
    backerId: userId,
    status: 'pending',
  });
  for (const { id } of backings) {
    await db.transaction(async trx => {
      const backing = await lockBacking(trx, id);
      if (backing.status === 'pending') {
        await cancelBacking(context, trx, backing);
      }
    });
  }
}

export async function cancelEvents(context, userId) {
  const events = await selectUnfinishedEvents(
    context,
    userId,
    context.clock.getCurrentTime(),
  ).select('id');
  for (const { id } of events) {
    await deleteContent(context, { userId, contentId: id });
  }
}
