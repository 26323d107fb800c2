import { z } from 'zod';
import { createTextSchema } from './schemas.js';

export const DISPUTE_TEXT_LENGTH = { min: 10, max: 1000 };

export const PURCHASE_TRANSITIONS = {
  unpaid: ['paid', 'cancelled'],
  paid: ['paid_out', 'refunded'],
  paid_out: [],
  cancelled: [],
  refunded: [],
};

export const OPEN_PURCHASE_STATUSES = ['unpaid', 'paid'];

export const disputeSchema = z.object({
  reason: createTextSchema(DISPUTE_TEXT_LENGTH),
});

export const disputeResponseSchema = z.object({
  response: createTextSchema(DISPUTE_TEXT_LENGTH),
});
