import { NotFoundError } from '../../lib/errors.js';
import { fetchPage } from '../../lib/pagination.js';
import { getPurchaseSummary } from '../payments/summaries.js';
import { joinAuthor, serializeAuthor } from '../users/authors.js';
import {
  fetchPitch,
  selectOwnPitches,
  selectVisiblePitches,
} from './queries.js';
import { serializePitch } from './serializers.js';

const BACKING_ORDER = {
  sortColumn: 'backings.createdAt',
  idColumn: 'backings.id',
};

// The payments module refunds a payment for a cancelled backing without calling confirmBacking.
const STATUS_SQL = `
  CASE WHEN backings.status = 'cancelled'
    AND EXISTS (SELECT FROM payments WHERE purchase_id = backings.id AND payments.status = 'succeeded')
  THEN 'refunded' ELSE backings.status END`;

function selectBackings(db) {
  return db('backings')
    .join('pitches', 'pitches.id', 'backings.pitchId')
    .select(
      'backings.id',
      'backings.pitchId',
      'backings.amountMinor',
      'backings.createdAt',
      'pitches.currency',
      { status: db.raw(STATUS_SQL) },
    );
}

function selectOwnBackings(db, userId) {
  return selectBackings(db)
    .join('purchases', 'purchases.id', 'backings.id')
    .select('purchases.chargeMinor', 'purchases.chargeCurrency')
    .where('backings.backerId', userId);
}

/** Adds `charge` and `pitch`, which is null for a pitch that `userId` may no longer see. */
async function serializeOwnBackings(db, userId, backings) {
  const pitches = await selectVisiblePitches(db, userId).whereIn(
    'pitches.id',
    backings.map(backing => backing.pitchId),
  );
  const pitchesById = new Map(
    pitches.map(pitch => [pitch.id, serializePitch(pitch)]),
  );
  return backings.map(backing => ({
    ...backing,
    charge: {
      amountMinor: backing.chargeMinor,
      currency: backing.chargeCurrency,
    },
    pitch: pitchesById.get(backing.pitchId) ?? null,
  }));
}

export async function getBacking({ db }, { userId, backingId }) {
  const row = await selectOwnBackings(db, userId)
    .where('backings.id', backingId)
    .first();
  if (!row) {
    throw new NotFoundError(
      `Backing ${backingId} not found for userId ${userId}`,
    );
  }
  const [[backing], purchase] = await Promise.all([
    serializeOwnBackings(db, userId, [row]),
    getPurchaseSummary(db, { purchaseId: backingId, viewerId: userId }),
  ]);
  return { ...backing, purchase, paymentRef: purchase.paymentId };
}

export async function listOwnBackings({ db }, { userId, cursor }) {
  const page = await fetchPage(selectOwnBackings(db, userId), {
    ...BACKING_ORDER,
    cursor,
    serializeRow: row => row,
  });
  return { ...page, items: await serializeOwnBackings(db, userId, page.items) };
}

/** Lists the paid backings of a pitch, with the backers' names, to its founder. */
export async function listReceivedBackings(
  { db },
  { userId, pitchId, cursor },
) {
  const pitch = await fetchPitch(selectOwnPitches(db, userId), pitchId);
  const query = selectBackings(db)
    .where({ pitchId })
    .whereIn('backings.status', ['succeeded', 'refunded'])
    .modify(joinAuthor, 'backings.backerId', 'backer');
  const page = await fetchPage(query, {
    ...BACKING_ORDER,
    cursor,
    serializeRow: row => ({ ...row, backer: serializeAuthor(row.backer) }),
  });
  return { ...page, pitch: serializePitch(pitch) };
}
