import { OPEN_WITHDRAWAL_STATUSES } from '@dandali/common/withdrawals.js';
import { countRowsByColumn } from '../../lib/database.js';
import { NotFoundError } from '../../lib/errors.js';
import { fetchPage } from '../../lib/pagination.js';
import { DAY_MS, getCutoffTime } from '../../lib/time.js';
import { getMemberCurrency } from '../payments/currencies.js';
import { joinAuthor, serializeAuthor } from '../users/authors.js';

const RECENT_EARNINGS_AGE_MS = 7 * DAY_MS;
const MAX_LINKED_MEMBER_COUNT = 20;

const COIN_SOURCES_SQL = `(
  SELECT coalesce(json_agg(sources ORDER BY coins DESC), '[]') FROM (
    SELECT reason, sum(delta) AS coins FROM coin_ledger
    WHERE user_id = withdrawals.user_id AND delta > 0 AND reason <> 'reversal'
      AND created_at <= withdrawals.created_at
    GROUP BY reason
  ) AS sources
) AS coin_sources`;

const RECENT_CARD_COINS_SQL = `(
  SELECT coalesce(sum(payout_coins - coins_used), 0)::bigint FROM coin_ledger
  JOIN purchases ON purchases.id = purchase_id AND payee_id = user_id AND payment_id IS NOT NULL
  WHERE user_id = withdrawals.user_id
    AND coin_ledger.created_at > ? AND coin_ledger.created_at <= withdrawals.created_at
) AS recent_card_coins`;

// An empty account_number has been erased, and must not match another row.
const LINKED_USER_IDS_SQL = `
  ARRAY(
    SELECT DISTINCT other.user_id FROM user_devices AS own JOIN user_devices AS other USING (device_hmac)
    WHERE own.user_id = withdrawals.user_id AND other.user_id <> own.user_id
    LIMIT :limit
  ) AS same_device_user_ids,
  ARRAY(
    SELECT DISTINCT other.user_id FROM withdrawals AS other
    WHERE other.account_number = withdrawals.account_number AND other.user_id <> withdrawals.user_id
      AND withdrawals.account_number <> ''
    LIMIT :limit
  ) AS same_account_user_ids`;

// A deleted member's request sorts first, so that it is paid before their bank details are erased.
const QUEUE_TIME_SQL = `withdrawals.created_at - CASE
  WHEN users.deleted_at IS NULL THEN interval '0' ELSE interval '100 years'
END AS queue_time`;

function selectReviewColumns(query, { db, clock }) {
  query
    .select('withdrawals.*', 'member.currency', 'member.suspendedAt')
    .select(
      db.raw(COIN_SOURCES_SQL),
      db.raw(RECENT_CARD_COINS_SQL, [
        getCutoffTime(clock, RECENT_EARNINGS_AGE_MS),
      ]),
      db.raw(LINKED_USER_IDS_SQL, { limit: MAX_LINKED_MEMBER_COUNT }),
    )
    .modify(joinAuthor, 'withdrawals.userId', 'member');
}

function serializeQueueItem(row) {
  return {
    ...row,
    member: serializeAuthor(row.member),
    currency: getMemberCurrency({ ...row.member, currency: row.currency }),
    isMemberSuspended: row.suspendedAt !== null,
    hasSharedDevice: row.sameDeviceUserIds.length > 0,
    hasSharedAccount: row.sameAccountUserIds.length > 0,
  };
}

function fetchOpenWithdrawals(context, { status, cursor }) {
  const { db } = context;
  const openWithdrawals = db('withdrawals')
    .join('users', 'users.id', 'withdrawals.userId')
    .select('withdrawals.*', db.raw(QUEUE_TIME_SQL))
    .where({ status })
    .as('withdrawals');
  return fetchPage(
    db.from(openWithdrawals).modify(selectReviewColumns, context),
    {
      cursor,
      sortColumn: 'withdrawals.queueTime',
      idColumn: 'withdrawals.id',
      direction: 'asc',
      serializeRow: serializeQueueItem,
    },
  );
}

function fetchClosedWithdrawals(context, { status, cursor }) {
  const query = context
    .db('withdrawals')
    .modify(selectReviewColumns, context)
    .where({ status });
  return fetchPage(query, {
    cursor,
    sortColumn: 'withdrawals.updatedAt',
    idColumn: 'withdrawals.id',
    serializeRow: serializeQueueItem,
  });
}

export async function countOpenWithdrawals(db) {
  const { requested = 0, approved = 0 } = await countRowsByColumn(
    db('withdrawals').whereIn('status', OPEN_WITHDRAWAL_STATUSES),
    'status',
  );
  return { requested, approved };
}

export async function listWithdrawalQueue(context, { status, cursor }) {
  const fetchWithdrawals = OPEN_WITHDRAWAL_STATUSES.includes(status)
    ? fetchOpenWithdrawals
    : fetchClosedWithdrawals;
  const [page, counts] = await Promise.all([
    fetchWithdrawals(context, { status, cursor }),
    countOpenWithdrawals(context.db),
  ]);
  return { ...page, counts };
}

async function listMembers(db, userIds) {
  const rows = await db('users')
    .modify(joinAuthor, 'users.id')
    .whereIn('users.id', userIds);
  return rows.map(row => serializeAuthor(row.author));
}

export async function getWithdrawalReview(context, { withdrawalId }) {
  const { db } = context;
  const row = await db('withdrawals')
    .modify(selectReviewColumns, context)
    .where('withdrawals.id', withdrawalId)
    .first();
  if (!row) {
    throw new NotFoundError(`Withdrawal ${withdrawalId} not found`);
  }
  const [sameDeviceMembers, sameAccountMembers] = await Promise.all([
    listMembers(db, row.sameDeviceUserIds),
    listMembers(db, row.sameAccountUserIds),
  ]);
  return { ...serializeQueueItem(row), sameDeviceMembers, sameAccountMembers };
}
