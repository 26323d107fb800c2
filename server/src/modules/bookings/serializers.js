import { BOOKING_STATUSES, PAY_METHODS } from '@dandali/common/bookings.js';
import { z } from 'zod';
import { purchaseSchema } from '../payments/summaries.js';
import { purchaseReviewShape } from '../reviews/serializers.js';
import { authorSchema, serializeAuthor } from '../users/authors.js';
import { getBookingDeadlines } from './deadlines.js';

export const bookingSummarySchema = z.object({
  id: z.string(),
  viewerRole: z.enum(['mentor', 'mentee']),
  otherMember: authorSchema,
  startAt: z.date(),
  endAt: z.date(),
  durationMin: z.int(),
  status: z.enum(BOOKING_STATUSES),
  holdExpiresAt: z.date(),
  joinOpensAt: z.date(),
  joinClosesAt: z.date(),
});

export const bookingDetailSchema = bookingSummarySchema.extend({
  mentorId: z.string(),
  menteeId: z.string(),
  payMethod: z.enum(PAY_METHODS),
  priceCoins: z.int(),
  priceMinor: z.int(),
  currency: z.string(),
  note: z.string(),
  roomName: z.string(),
  statusReason: z.string().nullable(),
  confirmedAt: z.date().nullable(),
  refundEndsAt: z.date(),
  purchase: purchaseSchema,
  serverTime: z.date(),
  ...purchaseReviewShape,
});

/** The mentor sees no note of an unpaid hold, which would be a free way to message them. */
function canViewNote({ moderationStatus, menteeId, confirmedAt }, viewerId) {
  if (moderationStatus === 'removed') {
    return false;
  }
  return (
    viewerId === menteeId ||
    (confirmedAt !== null && moderationStatus !== 'hidden')
  );
}

export function serializeBooking(row, viewerId) {
  const isMentor = row.mentorId === viewerId;
  return {
    ...row,
    ...getBookingDeadlines(row),
    viewerRole: isMentor ? 'mentor' : 'mentee',
    otherMember: serializeAuthor(isMentor ? row.mentee : row.mentor),
    note: canViewNote(row, viewerId) ? row.note : '',
  };
}
