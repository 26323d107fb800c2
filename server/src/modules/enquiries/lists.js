import { countRowsByColumn } from '../../lib/database.js';
import { fetchPage } from '../../lib/pagination.js';
import { joinThreadSummary } from '../messaging/queries.js';
import { serializeThreadSummary } from '../messaging/serializers.js';
import { selectBlockedUserIds } from '../visibility/blocks.js';
import { selectEnquiries } from './queries.js';
import { serializeEnquiry } from './serializers.js';

function fetchEnquiryPage(query, { viewerId, cursor }) {
  query.modify(joinThreadSummary, {
    threadColumn: 'enquiries.threadId',
    viewerId,
  });
  return fetchPage(query, {
    cursor,
    sortColumn: 'enquiries.lastMessageAt',
    idColumn: 'enquiries.id',
    serializeRow: row => ({
      ...serializeEnquiry(row),
      ...serializeThreadSummary(row),
    }),
  });
}

export function listSentEnquiries({ db }, { viewerId, cursor }) {
  const query = selectEnquiries(db, viewerId)
    .where('enquiries.fromUserId', viewerId)
    .whereRaw('businesses.owner_id <> ALL(?)', [
      selectBlockedUserIds(db, viewerId),
    ]);
  return fetchEnquiryPage(query, { viewerId, cursor });
}

/** Keeps the enquiries to the business of `ownerId`, except those of blocked members. */
export function applyInboxFilter(query, db, ownerId) {
  query
    .where(
      'enquiries.businessId',
      db('businesses').select('id').where({ ownerId }),
    )
    .whereRaw('enquiries.from_user_id <> ALL(?)', [
      selectBlockedUserIds(db, ownerId),
    ]);
}

/** Returns a page of the inbox, with the number of enquiries in each status as `counts`. */
export async function listReceivedEnquiries(
  { db },
  { viewerId, status, cursor },
) {
  const query = selectEnquiries(db, viewerId).modify(
    applyInboxFilter,
    db,
    viewerId,
  );
  if (status) {
    query.where('enquiries.status', status);
  }
  const [page, counts] = await Promise.all([
    fetchEnquiryPage(query, { viewerId, cursor }),
    countReceivedEnquiries(db, viewerId),
  ]);
  return { ...page, counts };
}

/** Returns `{ open, answered, closed }` for the business of `ownerId`. */
async function countReceivedEnquiries(db, ownerId) {
  const counts = await countRowsByColumn(
    db('enquiries').modify(applyInboxFilter, db, ownerId),
    'status',
  );
  return { open: 0, answered: 0, closed: 0, ...counts };
}
