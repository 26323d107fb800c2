import { MIN_WITHDRAWAL_COINS } from '@dandali/common/withdrawals.js';
import { insertIdempotently } from '../../lib/database.js';
import { BusinessRuleError, NotFoundError } from '../../lib/errors.js';
import { assertSameRequest } from '../../lib/idempotency.js';
import { fetchPage } from '../../lib/pagination.js';
import { notifyStaff } from '../notifications/staff.js';
import { debitCoins, getCoinBalance } from '../wallet/ledger.js';

export function createWithdrawal(context, { userId, values }) {
  const { coins } = values;
  if (coins < MIN_WITHDRAWAL_COINS) {
    throw new BusinessRuleError(
      'WITHDRAWAL_BELOW_MINIMUM',
      `coins (${coins}) is below the minimum of ${MIN_WITHDRAWAL_COINS}`,
      { min: MIN_WITHDRAWAL_COINS },
    );
  }
  return context.db.transaction(async trx => {
    const createdAt = context.clock.getCurrentTime();
    const { row, isNew } = await insertIdempotently(trx, {
      table: 'withdrawals',
      ownerColumn: 'userId',
      values: {
        ...values,
        userId,
        coinSources: trx.raw('sum_coin_sources(?, ?)', [userId, createdAt]),
        createdAt,
        updatedAt: createdAt,
      },
    });
    if (isNew) {
      await debitCoins(context, trx, {
        userId,
        coins,
        reason: 'withdrawal',
        refId: row.id,
      });
      await notifyStaff(context, trx, {
        actorId: userId,
        type: 'withdrawal_requested',
        params: { withdrawalId: row.id, coins },
      });
    } else {
      assertSameRequest(row, values);
    }
    return row;
  });
}

/** The page also carries the balance, so that one request fills the Withdraw form. */
export async function listOwnWithdrawals({ db }, { userId, cursor }) {
  const page = await fetchPage(
    db('withdrawals').select('*').where({ userId }),
    {
      cursor,
      sortColumn: 'createdAt',
      idColumn: 'id',
      serializeRow: row => row,
    },
  );
  return { ...page, balance: await getCoinBalance(db, userId) };
}

export async function getOwnWithdrawal({ db }, { userId, withdrawalId }) {
  const withdrawal = await db('withdrawals')
    .where({ id: withdrawalId, userId })
    .first();
  if (!withdrawal) {
    throw new NotFoundError(
      `Withdrawal ${withdrawalId} not found for userId ${userId}`,
    );
  }
  return withdrawal;
}
