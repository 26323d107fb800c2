import { z } from 'zod';
import { createTextSchema } from './schemas.js';

export const REPORT_REASONS = [
  'scam',
  'spam',
  'harassment',
  'inappropriate',
  'impersonation',
  'other',
];
export const REPORT_DETAILS_LENGTH = { max: 500 };

export const reportSchema = z.object({
  reason: z.enum(REPORT_REASONS),
  details: createTextSchema(REPORT_DETAILS_LENGTH).default(''),
});
