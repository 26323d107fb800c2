import { fetchPage } from '../../lib/pagination.js';
import { joinAuthor, serializeAuthor } from '../users/authors.js';
import { findUser } from '../users/queries.js';
import { getCoinBalance } from './ledger.js';

function serializeLedgerEntry({ purchaseId, type, sourceId, title, ...entry }) {
  return {
    ...entry,
    counterparty: serializeAuthor(entry.counterparty),
    purchase: purchaseId && { type, sourceId, title },
  };
}

function listLedgerEntries(db, { userId, cursor }) {
  const query = db('coinLedger')
    .leftJoin('purchases', 'purchases.id', 'coinLedger.purchaseId')
    .select('coinLedger.*', 'type', 'sourceId', 'title')
    .modify(joinAuthor, 'coinLedger.counterpartyId', 'counterparty')
    .where({ userId });
  return fetchPage(query, {
    cursor,
    sortColumn: 'coinLedger.createdAt',
    idColumn: 'coinLedger.id',
    serializeRow: serializeLedgerEntry,
  });
}

function selectUnreleasedPurchases(db, payeeId) {
  return db('purchases')
    .where({ payeeId })
    .whereRaw("purchases.status = 'paid'")
    .where('payoutCoins', '>', 0);
}

export async function sumUnreleasedCoins(db, userId) {
  const { coins } = await selectUnreleasedPurchases(db, userId).first(
    db.raw('coalesce(sum(payout_coins), 0)::bigint AS coins'),
  );
  return coins;
}

export async function getWallet({ db, config }, { userId, cursor }) {
  const [page, balance, unreleasedCoins, user] = await Promise.all([
    listLedgerEntries(db, { userId, cursor }),
    getCoinBalance(db, userId),
    sumUnreleasedCoins(db, userId),
    findUser(db, userId),
  ]);
  return {
    ...page,
    balance,
    unreleasedCoins,
    referralCode: user.referralCode,
    referralRewardCoins: config.REFERRAL_REWARD_COINS,
    activityRewardCoins: config.ACTIVITY_REWARD_COINS,
    activityWeeklyCapCoins: config.ACTIVITY_WEEKLY_CAP_COINS,
  };
}

export function listUnreleasedEarnings({ db }, { userId, cursor }) {
  const query = selectUnreleasedPurchases(db, userId)
    .leftJoin('disputes', 'disputes.id', 'purchases.id')
    .select('purchases.*', { disputeStatus: 'disputes.status' })
    .modify(joinAuthor, 'purchases.buyerId', 'counterparty');
  return fetchPage(query, {
    cursor,
    sortColumn: 'purchases.paidAt',
    idColumn: 'purchases.id',
    serializeRow: row => ({
      ...row,
      counterparty: serializeAuthor(row.counterparty),
      isDisputed: row.disputeStatus === 'open',
    }),
  });
}

/** Returns a page of unreleased earnings, and `unreleasedCoins`, the total of all pages. */
export async function getEarnings(context, { userId, cursor }) {
  const [page, unreleasedCoins] = await Promise.all([
    listUnreleasedEarnings(context, { userId, cursor }),
    sumUnreleasedCoins(context.db, userId),
  ]);
  return { ...page, unreleasedCoins };
}
