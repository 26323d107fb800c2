import { z } from 'zod';
import { NotFoundError } from '../../lib/errors.js';
import { authorSchema, joinAuthor, serializeAuthor } from '../users/authors.js';

export const moneySchema = z.object({
  amountMinor: z.int(),
  currency: z.string(),
});

export const purchaseSchema = z.object({
  id: z.string(),
  type: z.string(),
  sourceId: z.string(),
  title: z.string().nullable(),
  status: z.string(),
  isBuyer: z.boolean(),
  counterparty: authorSchema,
  price: moneySchema,
  coinsUsed: z.int(),
  charge: moneySchema.nullable(),
  paymentId: z.string().nullable(),
  paymentStatus: z.string().nullable(),
  refunds: z.array(
    moneySchema.extend({ id: z.string(), isConfirmed: z.boolean() }),
  ),
  dispute: z
    .object({
      status: z.string(),
      reason: z.string(),
      response: z.string().nullable(),
      note: z.string().nullable(),
    })
    .nullable(),
  payoutCoins: z.int(),
  payoutDueAt: z.date().nullable(),
  expiresAt: z.date(),
  paidAt: z.date().nullable(),
});

// A payment without a checkout URL was never shown to the buyer, so it does not count as an attempt.
const RELATED_ROWS_SQL = `
  (
    SELECT status FROM payments WHERE purchase_id = purchases.id AND checkout_url IS NOT NULL
    ORDER BY id DESC LIMIT 1
  ) AS payment_status,
  (
    SELECT coalesce(json_agg(json_build_object(
      'id', id, 'amountMinor', amount_minor, 'currency', payments.currency,
      'isConfirmed', refunds.status = 'succeeded'
    ) ORDER BY id), '[]')
    FROM payments JOIN refunds USING (id) WHERE purchase_id = purchases.id
  ) AS refunds,
  (SELECT to_json(disputes) FROM disputes WHERE id = purchases.id) AS dispute`;

// How the buyer paid is private to the buyer.
const PAYEE_OVERRIDES = {
  coinsUsed: 0,
  charge: null,
  paymentStatus: null,
  refunds: [],
};

/** Returns a purchase as its buyer or payee sees it, in one SQL statement. */
export async function getPurchaseSummary(db, { purchaseId, viewerId }) {
  const row = await db('purchases')
    .select('purchases.*', db.raw(RELATED_ROWS_SQL))
    .modify(joinAuthor, 'purchases.buyerId', 'buyer')
    .modify(joinAuthor, 'purchases.payeeId', 'payee')
    .where('purchases.id', purchaseId)
    .first();
  if (!row || ![row.buyerId, row.payeeId].includes(viewerId)) {
    throw new NotFoundError(
      `Purchase ${purchaseId} not found for viewerId ${viewerId}`,
    );
  }
  const isBuyer = row.buyerId === viewerId;
  return {
    ...row,
    isBuyer,
    counterparty: serializeAuthor(isBuyer ? row.payee : row.buyer),
    price: { amountMinor: row.priceMinor, currency: row.priceCurrency },
    charge:
      row.chargeMinor > 0
        ? { amountMinor: row.chargeMinor, currency: row.chargeCurrency }
        : null,
    ...(!isBuyer && PAYEE_OVERRIDES),
  };
}
