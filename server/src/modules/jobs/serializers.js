import { APPLICATION_STATUSES } from '@dandali/common/applications.js';
import { trackSchema } from '@dandali/common/assessments.js';
import { JOB_STATUSES, JOB_TYPES } from '@dandali/common/jobs.js';
import { z } from 'zod';
import { getTagKey } from '../../lib/search.js';
import { badgeListSchema } from '../assessments/badges.js';
import { getImageUrl } from '../media/urls.js';
import { authorSchema, serializeAuthor } from '../users/authors.js';
import { moderationStatusSchema } from '../visibility/filter.js';

export const companyResponseSchema = z.object({
  name: z.string(),
  logoUrl: z.string().nullable(),
});

const jobBaseSchema = z.object({
  id: z.string(),
  title: z.string(),
  type: z.enum(JOB_TYPES),
  remote: z.boolean(),
  country: z.string(),
  salaryText: z.string(),
  status: z.enum(JOB_STATUSES),
  createdAt: z.date(),
});

export const jobSummarySchema = jobBaseSchema.extend({
  company: companyResponseSchema,
  isSaved: z.boolean(),
  applicationStatus: z.enum(APPLICATION_STATUSES).nullable(),
  matchingSkills: z.array(z.string()),
});

export const jobDetailSchema = jobSummarySchema.extend({
  employerId: z.string(),
  employer: authorSchema,
  description: z.string(),
  skills: z.array(z.string()),
  applicantCount: z.int(),
  applicationId: z.string().nullable(),
  moderationStatus: moderationStatusSchema,
  suggestedTrack: trackSchema.nullable(),
  viewerBadges: badgeListSchema,
  lastCv: z
    .object({ url: z.string(), fileName: z.string(), byteCount: z.int() })
    .nullable(),
});

export const ownJobSchema = jobBaseSchema.extend({
  applicantCount: z.int(),
  newApplicantCount: z.int(),
  moderationStatus: moderationStatusSchema,
});

/** A company name starts as the member's own name, so deleting the account anonymizes it too. */
export function serializeCompany({ employer, company }) {
  if (!company || employer.isDeleted) {
    return { name: serializeAuthor(employer).name, logoUrl: null };
  }
  return { name: company.name, logoUrl: getImageUrl(company.logoId) };
}

export function serializeJob(row, viewerSkillKeys) {
  return {
    matchingSkills: row.skills.filter(skill =>
      viewerSkillKeys.has(getTagKey(skill)),
    ),
    ...row,
    company: serializeCompany(row),
    employer: serializeAuthor(row.employer),
  };
}
