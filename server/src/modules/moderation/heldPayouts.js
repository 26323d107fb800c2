import { findUser } from '../users/queries.js';
import {
  findTargetRow,
  getReportTarget,
  updateModerationStatus,
} from '../visibility/targets.js';

/** Returns `{ targetType, targetId }` for each item whose buyers have paid and whose payee has not been paid. */
async function listItemsWithPendingPayouts(trx, payeeId) {
  const purchaseIds = trx('purchases')
    .select('id')
    .where({ payeeId, status: 'paid' });
  const listings = await trx('orders')
    .whereIn('id', purchaseIds)
    .distinct({ targetId: trx.raw('unnest(listing_ids)') });
  const pitches = await trx('backings')
    .whereIn('id', purchaseIds)
    .distinct({ targetId: 'pitchId' });
  const mentors = await trx('bookings')
    .whereIn('id', purchaseIds)
    .distinct({ targetId: 'mentorId' });
  return [
    ...listings.map(row => ({ ...row, targetType: 'listing' })),
    ...pitches.map(row => ({ ...row, targetType: 'pitch' })),
    ...mentors.map(row => ({ ...row, targetType: 'mentor' })),
  ];
}

/**
 * Opens a case for each item whose payouts the suspension of `userId` holds. Nobody can see or report
 * those items any more, so staff would otherwise have no way to refund their buyers.
 */
export async function openHeldPayoutCases(
  { clock },
  trx,
  { staffId, userId, note },
) {
  for (const item of await listItemsWithPendingPayouts(trx, userId)) {
    await trx('reports')
      .insert({
        ...item,
        reporterId: staffId,
        authorId: userId,
        reason: 'other',
        details: note,
        createdAt: clock.getCurrentTime(),
      })
      .onConflict()
      .ignore();
  }
}

/** Removes each item of `userId` whose payouts are held because it is hidden or they are suspended, which refunds its buyers. */
export async function refundHeldPayouts(context, trx, { userId }) {
  const { suspendedAt } = await findUser(trx, userId);
  const items = await listItemsWithPendingPayouts(trx, userId);
  for (const { targetType, targetId } of items) {
    const target = getReportTarget(context, targetType);
    await target.lockRelatedRows?.(trx, { targetId });
    const row = await findTargetRow(trx, target, targetId).forNoKeyUpdate();
    if (suspendedAt || row.moderationStatus === 'hidden') {
      await updateModerationStatus(context, trx, {
        target,
        targetId,
        moderationStatus: 'removed',
      });
    }
  }
}
