import { z } from 'zod';
import { getUtcDate, isDeadlinePassed } from './deadlines.js';
import { mediaUrlSchema } from './media.js';
import { amountMinorSchema, currencySchema } from './money.js';
import {
  buildIssueOptions,
  createLineSchema,
  createTextSchema,
} from './schemas.js';

export const PITCH_TRANSITIONS = {
  draft: ['live'],
  live: ['funded', 'closed'],
  funded: ['closed'],
  closed: [],
};
export const PITCH_STATUSES = Object.keys(PITCH_TRANSITIONS);
export const PITCH_VIEWS = ['newest', 'nearGoal', 'endingSoon', 'funded'];
// A backing that was never paid becomes 'cancelled'.
export const BACKING_STATUSES = [
  'pending',
  'succeeded',
  'refunded',
  'cancelled',
];
export const PITCH_SUMMARY_LENGTH = { min: 1, max: 5000 };
export const PITCH_UPDATE_LENGTH = { min: 1, max: 2000 };

const positiveAmountSchema = amountMinorSchema.refine(
  amountMinor => amountMinor !== 0,
  buildIssueOptions('AMOUNT_ZERO'),
);

export const pitchSchema = z.object({
  coverUrl: mediaUrlSchema.nullish(),
  title: createLineSchema({ min: 1, max: 100 }),
  summary: createTextSchema(PITCH_SUMMARY_LENGTH),
  currency: currencySchema,
  goalMinor: positiveAmountSchema,
  deadline: z.iso.date(),
});

/** `amountMinor` is in `currency`, which defaults to the currency of the pitch. */
export const backingSchema = z.object({
  amountMinor: positiveAmountSchema,
  currency: currencySchema.optional(),
});

export const pitchUpdateSchema = z.object({
  body: createTextSchema(PITCH_UPDATE_LENGTH),
});

/** A deadline lies between the current UTC date and the same date of the next year. */
export function getDeadlineRange(currentTime) {
  const oneYearLater = new Date(currentTime);
  oneYearLater.setUTCFullYear(currentTime.getUTCFullYear() + 1);
  return {
    earliestDeadline: getUtcDate(currentTime),
    latestDeadline: getUtcDate(oneYearLater),
  };
}

/** A funded pitch stays open for backing until its deadline. */
export function isPitchOpen({ status, deadline }, currentTime) {
  return (
    (status === 'live' || status === 'funded') &&
    !isDeadlinePassed(deadline, currentTime)
  );
}
