import { z } from 'zod';

export const TRACKS = [
  'frontend',
  'design',
  'sales',
  'data',
  'marketing',
  'support',
];
export const QUESTION_COUNT = 20;
export const OPTION_COUNT = 4;
export const DURATION_MINUTES = 30;
export const RETAKE_INTERVAL_DAYS = 30;

export const trackSchema = z.enum(TRACKS);

/** The index of the chosen option for each question, or null for an unanswered one. */
export const answersSchema = z
  .array(
    z
      .int()
      .min(0)
      .max(OPTION_COUNT - 1)
      .nullable(),
  )
  .length(QUESTION_COUNT);
