import { APPLICANT_SORT_ORDERS } from '@dandali/common/applicants.js';
import { trackSchema } from '@dandali/common/assessments.js';
import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../lib/pagination.js';
import { idParamsSchema } from '../../lib/schemas.js';
import { badgeListSchema } from '../assessments/badges.js';
import { authorSchema } from '../users/authors.js';
import { moderationStatusSchema } from '../visibility/filter.js';

const countsSchema = z.record(z.string(), z.int());

/** The fields that an application of either kind has in the tracker. */
export const trackedApplicationShape = {
  id: z.string(),
  userId: z.string(),
  isReviewerDeleted: z.boolean(),
  statusDates: z.record(z.string(), z.string()),
  createdAt: z.date(),
  updatedAt: z.date(),
};

/** The fields that the detail of an application of either kind adds. */
export const applicationDetailShape = {
  applicant: authorSchema,
  badges: badgeListSchema,
  privateNote: z.string().optional(),
  moderationStatus: moderationStatusSchema,
};

export function createTrackerRouteSchema(itemSchema) {
  return {
    querystring: pageQuerySchema.extend({
      group: z.enum(['all', 'active', 'closed']).default('all'),
    }),
    response: {
      200: createPageSchema(itemSchema).extend({ counts: countsSchema }),
    },
  };
}

export function createApplicantListRouteSchema(statuses) {
  const applicantSchema = z.object({
    id: z.string(),
    status: z.enum(statuses),
    applicant: authorSchema,
    badges: badgeListSchema,
    excerpt: z.string(),
    documentCount: z.int(),
    hasPrivateNote: z.boolean(),
    createdAt: z.date(),
  });
  return {
    params: idParamsSchema,
    querystring: pageQuerySchema.extend({
      status: z.enum(statuses).optional(),
      track: trackSchema.optional(),
      sort: z.enum(APPLICANT_SORT_ORDERS).default('newest'),
    }),
    response: {
      200: createPageSchema(applicantSchema).extend({
        title: z.string(),
        counts: countsSchema.optional(),
        applicationIds: z.array(z.string()).optional(),
      }),
    },
  };
}
