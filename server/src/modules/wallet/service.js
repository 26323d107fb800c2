import { fetchPage } from '../../lib/pagination.js';
import { joinAuthor, serializeAuthor } from '../users/authors.js';
import { findUser } from '../users/queries.js';
import { getCoinBalance } from './ledger.js';

function listLedgerEntries(db, { userId, cursor }) {
  const query = db('coinLedger')
    .select('coinLedger.*')
    .modify(joinAuthor, 'coinLedger.counterpartyId', 'counterparty')
    .where({ userId });
  return fetchPage(query, {
    cursor,
    sortColumn: 'coinLedger.createdAt',
    idColumn: 'coinLedger.id',
    serializeRow: row => ({
      ...row,
      counterparty: serializeAuthor(row.counterparty),
    }),
  });
}

export async function getWallet({ db, config }, { userId, cursor }) {
  const [page, balance, user] = await Promise.all([
    listLedgerEntries(db, { userId, cursor }),
    getCoinBalance(db, userId),
    findUser(db, userId),
  ]);
  return {
    ...page,
    balance,
    referralCode: user.referralCode,
    referralRewardCoins: config.REFERRAL_REWARD_COINS,
  };
}
