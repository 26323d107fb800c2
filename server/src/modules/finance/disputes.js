import { ConflictError, NotFoundError } from '../../lib/errors.js';
import { compilePageQuery } from '../../lib/pagination.js';
import { sendNotification } from '../notifications/service.js';
import { schedulePayout } from '../payments/payouts.js';
import { cancelPurchase } from '../payments/purchases.js';
import {
  emitPurchaseChange,
  lockPurchaseWithTarget,
} from '../payments/queries.js';
import { joinAuthor, serializeAuthor } from '../users/authors.js';
import { assertNoConflictOfInterest, logStaffAction } from '../users/staff.js';

const fetchOpenDisputePage = compilePageQuery(db =>
  db('disputes')
    .join('purchases', 'purchases.id', 'disputes.id')
    .leftJoin('orders', 'orders.id', 'disputes.id')
    .leftJoin('bookings', 'bookings.id', 'disputes.id')
    .select('orders.statusDates', 'orders.trackingNote', {
      sessionStartAt: 'bookings.startAt',
      bookingStatus: 'bookings.status',
    })
    .select(
      'disputes.*',
      'type',
      'title',
      'purchases.priceMinor',
      'priceCurrency',
      'paidAt',
    )
    .modify(joinAuthor, 'purchases.buyerId', 'buyer')
    .modify(joinAuthor, 'purchases.payeeId', 'payee')
    .whereRaw("disputes.status = 'open'"),
);

/** Each dispute carries what the system recorded about its order or booking, as evidence. */
export function listOpenDisputes({ db }, { cursor }) {
  return fetchOpenDisputePage(
    db,
    {},
    {
      cursor,
      sortColumn: 'disputes.createdAt',
      idColumn: 'disputes.id',
      direction: 'asc',
      serializeRow: row => ({
        ...row,
        price: { amountMinor: row.priceMinor, currency: row.priceCurrency },
        order: row.statusDates && {
          shippedAt: row.statusDates.shipped,
          trackingNote: row.trackingNote,
        },
        booking: row.sessionStartAt && {
          startAt: row.sessionStartAt,
          status: row.bookingStatus,
        },
        buyer: serializeAuthor(row.buyer),
        payee: serializeAuthor(row.payee),
      }),
    },
  );
}

/** Ends a dispute with the `outcome` 'refunded' (to the buyer) or 'released' (to the payee). */
export function resolveDispute(
  context,
  { staffId, purchaseId, outcome, note },
) {
  return context.db.transaction(async trx => {
    if (!(await trx('disputes').where({ id: purchaseId }).first('id'))) {
      throw new NotFoundError(`Dispute ${purchaseId} not found`);
    }
    const { hooks, target, purchase } = await lockPurchaseWithTarget(
      context,
      trx,
      purchaseId,
    );
    const partyIds = [purchase.buyerId, purchase.payeeId];
    assertNoConflictOfInterest(staffId, partyIds);
    const rowCount = await trx('disputes')
      .where({ id: purchaseId, status: 'open' })
      .update({ status: outcome, note });
    if (rowCount === 0) {
      throw new ConflictError(
        'INVALID_TRANSITION',
        `Dispute ${purchaseId} is already resolved`,
      );
    }

    await hooks.onDisputeResolved?.(context, trx, target, outcome);
    if (outcome === 'refunded') {
      await cancelPurchase(context, trx, purchaseId);
    } else {
      await schedulePayout(context, trx, { purchaseId });
    }
    await logStaffAction(context, trx, {
      actorId: staffId,
      action: `dispute_${outcome}`,
      targetId: purchaseId,
      memberId: purchase.payeeId,
      reason: note,
    });
    for (const userId of partyIds) {
      await sendNotification(context, trx, {
        userId,
        type: `dispute_${outcome}`,
        params: { purchaseId },
      });
    }
    emitPurchaseChange(context, trx, purchase);
  });
}
