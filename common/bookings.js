import { z } from 'zod';
import { sessionDurationSchema } from './mentors.js';
import { createTextSchema, idSchema } from './schemas.js';

export const PAYMENT_HOLD_MINUTES = 15;
export const REFUND_NOTICE_HOURS = 24;
export const JOIN_LEAD_MINUTES = 10;
export const JOIN_GRACE_MINUTES = 15;
export const PAYOUT_DELAY_HOURS = 48;
export const BOOKING_NOTE_LENGTH = { max: 1000 };

export const PAY_METHODS = ['coins', 'card'];
export const BOOKING_GROUPS = ['upcoming', 'past'];

export const BOOKING_TRANSITIONS = {
  pending_payment: ['confirmed', 'cancelled'],
  confirmed: ['completed', 'cancelled', 'no_show'],
  completed: [],
  cancelled: [],
  no_show: [],
};
export const BOOKING_STATUSES = Object.keys(BOOKING_TRANSITIONS);
export const ACTIVE_BOOKING_STATUSES = ['pending_payment', 'confirmed'];

export const bookingSchema = z.object({
  mentorId: idSchema,
  startAt: z.iso.datetime({ offset: true }),
  durationMin: sessionDurationSchema,
  payMethod: z.enum(PAY_METHODS),
  note: createTextSchema(BOOKING_NOTE_LENGTH).default(''),
});
