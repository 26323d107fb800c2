import { z } from 'zod';
import { emailSchema } from './auth.js';
import { normalizePhoneNumber } from './phone.js';
import {
  buildIssueOptions,
  countrySchema,
  createLineSchema,
  createTextSchema,
  idempotencyKeySchema,
  idSchema,
} from './schemas.js';

export const ENQUIRY_STATUSES = ['open', 'answered', 'closed'];
export const CONTACT_PREFERENCES = ['chat', 'phone', 'email'];
export const ENQUIRY_MESSAGE_LENGTH = { min: 1, max: 2000 };

const baseSchema = z.object({
  message: createTextSchema(ENQUIRY_MESSAGE_LENGTH),
  listingId: idSchema.nullish(),
  idempotencyKey: idempotencyKeySchema.optional(),
});

/** Parsing drops the contact detail that `contactPreference` does not name, so it is neither sent nor stored. */
export const enquirySchema = z.discriminatedUnion('contactPreference', [
  baseSchema.extend({ contactPreference: z.literal('chat').default('chat') }),
  baseSchema.extend({
    contactPreference: z.literal('email'),
    email: emailSchema,
  }),
  baseSchema
    .extend({
      contactPreference: z.literal('phone'),
      phone: createLineSchema({ max: 40 }),
      // Required only for a phone number in national format.
      country: countrySchema.optional(),
    })
    .refine(({ phone, country }) => normalizePhoneNumber(phone, country), {
      path: ['phone'],
      ...buildIssueOptions('PHONE_INVALID'),
    }),
]);

/** A message from the owner answers an enquiry, and one from its sender reopens it if it is closed. */
export function getStatusAfterMessage(status, { isFromOwner }) {
  if (isFromOwner) {
    return 'answered';
  }
  return status === 'closed' ? 'open' : status;
}
