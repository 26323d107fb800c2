import { z } from 'zod';
import { countRows } from '../../lib/database.js';
import { countOpenWithdrawals } from '../withdrawals/queue.js';
import { getRenewalCutoffTime } from './rates.js';

export const financeSummarySchema = z.object({
  withdrawalCount: z.int(),
  disputeCount: z.int(),
  failedRefundCount: z.int(),
  expiringRateCount: z.int(),
});

/** Counts the items that wait for staff in each queue. */
export async function getFinanceSummary(context) {
  const { db } = context;
  const [withdrawalCounts, disputeCount, failedRefundCount, expiringRateCount] =
    await Promise.all([
      countOpenWithdrawals(db),
      countRows(db('disputes').where({ status: 'open' })),
      countRows(db('refunds').where({ status: 'failed' })),
      countRows(
        db('exchangeRates').where(
          'expiresAt',
          '<=',
          getRenewalCutoffTime(context),
        ),
      ),
    ]);
  return {
    withdrawalCount: withdrawalCounts.requested + withdrawalCounts.approved,
    disputeCount,
    failedRefundCount,
    expiringRateCount,
  };
}
