import { OPEN_WITHDRAWAL_STATUSES } from '@dandali/common/withdrawals.js';
import { countRowsByColumn } from '../../lib/database.js';
import { NotFoundError } from '../../lib/errors.js';
import { compilePageQuery } from '../../lib/pagination.js';
import { DAY_MS, getCutoffTime } from '../../lib/time.js';
import { getMemberCurrency } from '../payments/currencies.js';
import { joinAuthor, serializeAuthor } from '../users/authors.js';

const RECENT_EARNINGS_AGE_MS = 7 * DAY_MS;
const MAX_LINKED_MEMBER_COUNT = 20;

const OPEN_ORDER = {
  sortColumn: 'withdrawals.queueTime',
  idColumn: 'withdrawals.id',
  direction: 'asc',
};
const CLOSED_ORDER = {
  sortColumn: 'withdrawals.updatedAt',
  idColumn: 'withdrawals.id',
};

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
    LIMIT ${MAX_LINKED_MEMBER_COUNT}
  ) AS same_device_user_ids,
  ARRAY(
    SELECT DISTINCT other.user_id FROM withdrawals AS other
    WHERE other.account_number = withdrawals.account_number AND other.user_id <> withdrawals.user_id
      AND withdrawals.account_number <> ''
    LIMIT ${MAX_LINKED_MEMBER_COUNT}
  ) AS same_account_user_ids`;

// A deleted member's request sorts first, so that it is paid before their bank details are erased.
const QUEUE_TIME_SQL = `withdrawals.created_at - CASE
  WHEN users.deleted_at IS NULL THEN interval '0' ELSE interval '100 years'
END AS queue_time`;

/** Selects the input of `serializeQueueItem`. Card earnings are recent if they came after `cutoffTime`. */
function selectQueueItems(db, cutoffTime) {
  const withdrawals = db('withdrawals')
    .join('users', 'users.id', 'withdrawals.userId')
    .select('withdrawals.*', 'users.currency', 'users.suspendedAt')
    .select(db.raw(QUEUE_TIME_SQL));
  return db
    .from(withdrawals.as('withdrawals'))
    .select(
      'withdrawals.*',
      db.raw(RECENT_CARD_COINS_SQL, [cutoffTime]),
      db.raw(LINKED_USER_IDS_SQL),
    )
    .modify(joinAuthor, 'withdrawals.userId', 'member');
}

function serializeQueueItem(row) {
  return {
    isMemberSuspended: row.suspendedAt !== null,
    hasSharedDevice: row.sameDeviceUserIds.length > 0,
    hasSharedAccount: row.sameAccountUserIds.length > 0,
    ...row,
    member: serializeAuthor(row.member),
    currency: getMemberCurrency({ currency: row.currency, ...row.member }),
  };
}

const fetchQueuePage = compilePageQuery((db, { status, cutoffTime }) =>
  selectQueueItems(db, cutoffTime).where({ status }),
);

export async function countOpenWithdrawals(db) {
  const { requested = 0, approved = 0 } = await countRowsByColumn(
    db('withdrawals').whereIn('status', OPEN_WITHDRAWAL_STATUSES),
    'status',
  );
  return { requested, approved };
}

export async function listWithdrawalQueue(context, { status, cursor }) {
  const order = OPEN_WITHDRAWAL_STATUSES.includes(status)
    ? OPEN_ORDER
    : CLOSED_ORDER;
  const cutoffTime = getCutoffTime(context.clock, RECENT_EARNINGS_AGE_MS);
  const [page, counts] = await Promise.all([
    fetchQueuePage(
      context.db,
      { status, cutoffTime },
      { ...order, cursor, serializeRow: serializeQueueItem },
    ),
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
  const row = await selectQueueItems(
    db,
    getCutoffTime(context.clock, RECENT_EARNINGS_AGE_MS),
  )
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
