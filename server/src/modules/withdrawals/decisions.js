import { WITHDRAWAL_TRANSITIONS } from '@dandali/common/withdrawals.js';
import { NotFoundError } from '../../lib/errors.js';
import { assertTransition } from '../../lib/transitions.js';
import { sendNotification } from '../notifications/service.js';
import { assertNoConflictOfInterest, logStaffAction } from '../users/staff.js';
import { reverseDebit } from '../wallet/ledger.js';

export function decideWithdrawal(
  context,
  { staffId, withdrawalId, status, note },
) {
  return context.db.transaction(async trx => {
    const withdrawal = await trx('withdrawals')
      .where({ id: withdrawalId })
      .forNoKeyUpdate()
      .first();
    if (!withdrawal) {
      throw new NotFoundError(`Withdrawal ${withdrawalId} not found`);
    }
    const { userId, coins } = withdrawal;
    assertNoConflictOfInterest(staffId, [userId]);
    assertTransition(WITHDRAWAL_TRANSITIONS, withdrawal.status, status);

    const updatedAt = context.clock.getCurrentTime();
    const [updatedWithdrawal] = await trx('withdrawals')
      .where({ id: withdrawalId })
      .update({
        status,
        note,
        updatedAt,
        ...(status === 'approved' && { approvedAt: updatedAt }),
      })
      .returning('*');
    if (status === 'rejected') {
      await reverseDebit(context, trx, {
        userId,
        reason: 'withdrawal',
        refId: withdrawalId,
      });
    }

    await logStaffAction(context, trx, {
      actorId: staffId,
      action: `withdrawal_${status}`,
      targetId: withdrawalId,
      memberId: userId,
      reason: note ?? 'Coin sources and flags reviewed',
    });
    await sendNotification(context, trx, {
      userId,
      type: `withdrawal_${status}`,
      params: { withdrawalId, coins },
    });
    return updatedWithdrawal;
  });
}
