import { z } from 'zod';
import { MAX_AMOUNT_MINOR } from './money.js';
import { buildIssueOptions, createLineSchema } from './schemas.js';
import { staffNoteSchema } from './staff.js';
import { normalizeIdentifier } from './text.js';

export const MIN_WITHDRAWAL_COINS = 1000;

export const WITHDRAWAL_TRANSITIONS = {
  requested: ['approved', 'rejected'],
  approved: ['paid', 'rejected'],
  paid: [],
  rejected: [],
};

export const WITHDRAWAL_STATUSES = Object.keys(WITHDRAWAL_TRANSITIONS);
export const OPEN_WITHDRAWAL_STATUSES = ['requested', 'approved'];

// Text, so that leading zeros survive. An IBAN has at most 34 characters.
const accountNumberSchema = z
  .string()
  .overwrite(text =>
    normalizeIdentifier(text).replace(/[\s-]/g, '').toUpperCase(),
  )
  .refine(
    text => /^(?=.*\d)[A-Z0-9]{5,34}$/.test(text),
    buildIssueOptions('ACCOUNT_NUMBER_INVALID'),
  );

export const withdrawalSchema = z.object({
  coins: z.int().min(0).max(MAX_AMOUNT_MINOR),
  bankName: createLineSchema({ min: 2, max: 80 }),
  accountNumber: accountNumberSchema,
  accountName: createLineSchema({ min: 2, max: 120 }),
});

/** The server reports the minimum and the balance as business rules; the form reports them at the field. */
export function createWithdrawalFormSchema(balance) {
  return withdrawalSchema.extend({
    coins: withdrawalSchema.shape.coins
      .refine(
        coins => coins >= MIN_WITHDRAWAL_COINS,
        buildIssueOptions('WITHDRAWAL_BELOW_MINIMUM', {
          min: MIN_WITHDRAWAL_COINS,
        }),
      )
      .refine(
        coins => coins <= balance,
        buildIssueOptions('INSUFFICIENT_COINS', { balance }),
      ),
  });
}

/** `note` is the bank reference of a paid withdrawal, or the reason for a rejection. */
export const withdrawalDecisionSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('approved') }),
  staffNoteSchema.extend({ status: z.enum(['paid', 'rejected']) }),
]);
