import { COINS_PER_USD } from '@dandali/common/coins.js';
import { USD_RATE_MICROS } from '@dandali/common/exchange.js';
import { CURRENCY_CODES, getCurrencyExponent } from '@dandali/common/money.js';
import {
  FEATURE_VIOLATION_QUERIES,
  OVERDUE_VIOLATION_QUERIES,
} from './featureInvariants.js';

// Each query returns the ids of the rows that break the invariant.
const VIOLATION_QUERIES = {
  // No balance is stored, so a balance equals the sum of its ledger by construction.
  'A balance is not negative': `
    SELECT user_id AS id FROM coin_ledger GROUP BY user_id HAVING sum(delta) < 0`,

  'A successful payment either funds one purchase or has a refund': `
    SELECT payments.id FROM payments
    LEFT JOIN purchases ON purchases.payment_id = payments.id AND purchases.status IN ('paid', 'paid_out')
    LEFT JOIN refunds ON refunds.id = payments.id
    WHERE num_nonnulls(purchases.id, refunds.id) <> (payments.status = 'succeeded')::int`,

  'The payee is credited exactly when the purchase is paid out': `
    SELECT id FROM purchases
    WHERE (status = 'paid_out')::int * payout_coins <> (
      SELECT coalesce(sum(delta), 0) FROM coin_ledger WHERE purchase_id = purchases.id AND user_id = payee_id
    )`,

  'The buyer is debited unless the purchase is cancelled or refunded': `
    SELECT id FROM purchases
    WHERE (status NOT IN ('cancelled', 'refunded'))::int * -coins_used <> (
      SELECT coalesce(sum(delta), 0) FROM coin_ledger WHERE purchase_id = purchases.id AND user_id = buyer_id
    )`,

  'A payout does not exceed what was paid': `
    SELECT purchases.id FROM purchases
    LEFT JOIN payments ON payments.id = purchases.payment_id
    WHERE purchases.status IN ('paid', 'paid_out') AND payout_coins > coins_used + coalesce(div(
      amount_minor::numeric * :coinsPerUsd * :usdRateMicros,
      (rates ->> currency)::numeric * 10::numeric ^ (:exponents::jsonb ->> currency)::int
    ), 0)`,

  'A reversal matches one debit': `
    SELECT id FROM coin_ledger AS reversal
    WHERE reason = 'reversal' AND 1 <> (
      SELECT count(*) FROM coin_ledger
      WHERE user_id = reversal.user_id AND ref_id = reversal.ref_id AND delta = -reversal.delta AND delta < 0
    )`,
};

const QUERY_BINDINGS = {
  coinsPerUsd: COINS_PER_USD,
  usdRateMicros: USD_RATE_MICROS,
  exponents: JSON.stringify(
    Object.fromEntries(
      CURRENCY_CODES.map(code => [code, getCurrencyExponent(code)]),
    ),
  ),
};

/**
 * Returns `{ invariant, id }` for each row that breaks a money invariant. Each invariant is one read-only statement,
 * so concurrent writes cause no false result. With `overdueTime`, it also returns rows whose deadline was missed.
 */
export async function findMoneyInvariantViolations(db, { overdueTime } = {}) {
  const queries = {
    ...VIOLATION_QUERIES,
    ...FEATURE_VIOLATION_QUERIES,
    ...(overdueTime && OVERDUE_VIOLATION_QUERIES),
  };
  const violations = [];
  for (const [invariant, sql] of Object.entries(queries)) {
    const { rows } = await db.raw(sql, { ...QUERY_BINDINGS, overdueTime });
    for (const { id } of rows) {
      violations.push({ invariant, id });
    }
  }
  return violations;
}
