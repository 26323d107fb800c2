import { REPORT_REASONS } from '@dandali/common/reports.js';
import { staffNoteSchema } from '@dandali/common/staff.js';
import { z } from 'zod';
import { createPageSchema } from '../../lib/pagination.js';
import { authorSchema } from '../users/authors.js';
import {
  reportedContentSchema,
  targetKeySchema,
} from '../visibility/targets.js';
import { moderationSummarySchema } from './summary.js';

const reasonSchema = z.enum(REPORT_REASONS);
const memberNameSchema = authorSchema.pick({ id: true, name: true });

export const decisionSchema = staffNoteSchema.extend({
  outcome: z.enum(['dismissed', 'removed']),
  contentHash: z.string().max(100),
});

export const memberStatusSchema = authorSchema.extend({
  createdAt: z.date(),
  suspendedAt: z.date().nullable(),
  removalCount: z.int(),
  isStaff: z.boolean(),
});

const staffActionSchema = z.object({
  id: z.string(),
  action: z.string(),
  targetType: z.string().nullable(),
  targetId: z.string(),
  reason: z.string(),
  actor: memberNameSchema,
  member: memberNameSchema.nullable(),
  createdAt: z.date(),
});

export const actionPageSchema = createPageSchema(staffActionSchema);

const previewSchema = reportedContentSchema
  .pick({ kind: true, title: true, moderationStatus: true })
  .extend({ excerpt: z.string(), imageUrl: z.string().nullable() });

const caseSummarySchema = targetKeySchema.extend({
  id: z.string(),
  author: authorSchema,
  preview: previewSchema.nullable(),
  reportCount: z.int(),
  reasons: z.array(reasonSchema),
  createdAt: z.date(),
});

export const casePageSchema = createPageSchema(caseSummarySchema).extend({
  counts: moderationSummarySchema,
});

const openReportSchema = z.object({
  id: z.string(),
  reporter: authorSchema,
  reason: reasonSchema,
  details: z.string(),
  createdAt: z.date(),
});

const audioSchema = z.object({
  mediaUrl: z.string(),
  durationSeconds: z.int(),
  byteCount: z.int(),
});

export const caseSchema = targetKeySchema.extend({
  author: memberStatusSchema,
  content: reportedContentSchema.nullable(),
  audio: audioSchema.nullable(),
  contentHash: z.string(),
  reportCount: z.int(),
  reports: z.array(openReportSchema),
  lastDecision: staffActionSchema
    .pick({ action: true, reason: true, createdAt: true })
    .nullable(),
});
