// Each query returns the ids of the rows that break the invariant.
import { JOIN_GRACE_MINUTES } from '@dandali/common/bookings.js';

export const FEATURE_VIOLATION_QUERIES = {
  'A withdrawal is debited unless it is rejected': `
    SELECT id FROM withdrawals
    WHERE (status <> 'rejected')::int * -coins <> (
      SELECT coalesce(sum(delta), 0) FROM coin_ledger
      WHERE user_id = withdrawals.user_id AND reason IN ('withdrawal', 'reversal') AND ref_id = withdrawals.id::text
    )`,

  'Stock is not negative': 'SELECT id FROM listings WHERE stock < 0',

  'Coins cover at most half of an order': `
    SELECT id FROM orders JOIN purchases USING (id) WHERE coins_used * 2 > payout_coins`,

  "A member's active bookings do not overlap": `
    WITH active AS (
      SELECT id, unnest(ARRAY[mentor_id, mentee_id]) AS user_id, tstzrange(start_at, end_at) AS period
      FROM bookings WHERE status IN ('pending_payment', 'confirmed')
    )
    SELECT DISTINCT later.id FROM active AS earlier JOIN active AS later USING (user_id)
    WHERE earlier.id < later.id AND earlier.period && later.period`,

  'raisedMinor equals the sum of succeeded backings': `
    SELECT id FROM pitches
    WHERE raised_minor <> (
      SELECT coalesce(sum(amount_minor), 0) FROM backings WHERE pitch_id = pitches.id AND status = 'succeeded'
    )`,

  'The status of an order matches its purchase': `
    SELECT id FROM orders JOIN purchases USING (id)
    WHERE NOT CASE
      WHEN orders.status = 'pending_payment' THEN purchases.status = 'unpaid'
      WHEN orders.status IN ('shipped', 'delivered') THEN purchases.status IN ('paid', 'paid_out')
      ELSE purchases.status = orders.status OR (orders.status, purchases.status) = ('cancelled', 'refunded')
    END`,

  'A booking is pending_payment exactly when its purchase is unpaid': `
    SELECT id FROM bookings JOIN purchases USING (id)
    WHERE (bookings.status = 'pending_payment') <> (purchases.status = 'unpaid')`,

  'The status of a backing matches its purchase': `
    SELECT id FROM backings JOIN purchases USING (id)
    WHERE NOT CASE backings.status
      WHEN 'pending' THEN purchases.status = 'unpaid'
      WHEN 'succeeded' THEN purchases.status IN ('paid', 'paid_out')
      ELSE purchases.status = backings.status
    END`,
};

const IS_PAYOUT_HELD_SQL = `(
  EXISTS (SELECT FROM disputes WHERE disputes.id = purchases.id AND disputes.status = 'open')
  OR EXISTS (SELECT FROM users WHERE users.id = payee_id AND suspended_at IS NOT NULL)
  OR EXISTS (SELECT FROM listings WHERE listings.id = ANY(listing_ids) AND listings.moderation_status = 'hidden')
  OR EXISTS (SELECT FROM mentor_profiles AS mentor WHERE mentor.id = mentor_id AND mentor.moderation_status = 'hidden')
  OR pitches.moderation_status IS NOT DISTINCT FROM 'hidden'
)`;

/** These hold only once the periodic tasks have processed everything that was due at `:overdueTime`. */
export const OVERDUE_VIOLATION_QUERIES = {
  // An open purchase with no deadline at all would never end, so it counts as overdue.
  'A purchase past its deadline is final or waits for staff': `
    SELECT purchases.id FROM purchases
    LEFT JOIN orders ON orders.id = purchases.id
    LEFT JOIN bookings ON bookings.id = purchases.id
    LEFT JOIN backings ON backings.id = purchases.id
    LEFT JOIN pitches ON pitches.id = backings.pitch_id
    WHERE CASE purchases.status
      WHEN 'unpaid' THEN expires_at <= :overdueTime
      WHEN 'paid' THEN NOT ${IS_PAYOUT_HELD_SQL} AND :overdueTime >= coalesce(
        payout_due_at,
        orders.due_at,
        bookings.end_at + interval '${JOIN_GRACE_MINUTES} minutes',
        CAST(pitches.deadline + 1 AS timestamp) AT TIME ZONE 'UTC',
        '-infinity'
      )
    END`,

  'A pending payment or refund is being polled': `
    SELECT id FROM payments WHERE status = 'pending' AND next_attempt_at <= :overdueTime
    UNION ALL
    SELECT id FROM refunds WHERE status = 'pending' AND next_attempt_at <= :overdueTime`,
};
