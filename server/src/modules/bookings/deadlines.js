import {
  JOIN_GRACE_MINUTES,
  JOIN_LEAD_MINUTES,
  PAYMENT_HOLD_MINUTES,
  PAYOUT_DELAY_HOURS,
  REFUND_NOTICE_HOURS,
} from '@dandali/common/bookings.js';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../../lib/time.js';

/** Each instant belongs to the period that it starts: at `refundEndsAt` there is no refund. */
export function getBookingDeadlines({ createdAt, startAt, endAt }) {
  return {
    holdExpiresAt: addMilliseconds(createdAt, PAYMENT_HOLD_MINUTES * MINUTE_MS),
    refundEndsAt: addMilliseconds(startAt, -REFUND_NOTICE_HOURS * HOUR_MS),
    joinOpensAt: addMilliseconds(startAt, -JOIN_LEAD_MINUTES * MINUTE_MS),
    joinClosesAt: addMilliseconds(endAt, JOIN_GRACE_MINUTES * MINUTE_MS),
    payoutDueAt: addMilliseconds(endAt, PAYOUT_DELAY_HOURS * HOUR_MS),
  };
}
