import { APPLICATION_STATUSES } from '@dandali/common/applications.js';
import { trackSchema } from '@dandali/common/assessments.js';
import { JOB_STATUSES } from '@dandali/common/jobs.js';
import { z } from 'zod';
import {
  applicationDetailShape,
  trackedApplicationShape,
} from '../applicants/schemas.js';
import { suggestTrack } from '../assessments/suggestion.js';
import {
  companyResponseSchema,
  serializeCompany,
} from '../jobs/serializers.js';
import { getMediaUrl } from '../media/urls.js';

export const trackedApplicationSchema = z.object({
  ...trackedApplicationShape,
  status: z.enum(APPLICATION_STATUSES),
  jobId: z.string(),
  job: z.object({
    title: z.string(),
    status: z.enum(JOB_STATUSES),
    employerId: z.string(),
    company: companyResponseSchema,
  }),
});

export const applicationDetailSchema = trackedApplicationSchema.extend({
  ...applicationDetailShape,
  coverNote: z.string(),
  cvUrl: z.string().nullable(),
  cvFileName: z.string().nullable(),
  cvByteCount: z.int().nullable(),
  suggestedTrack: trackSchema.nullable(),
});

export function serializeTrackedApplication(row) {
  return {
    ...row,
    isReviewerDeleted: row.employer.isDeleted,
    job: {
      title: row.jobTitle,
      status: row.jobStatus,
      employerId: row.reviewerId,
      company: serializeCompany(row),
    },
  };
}

export function serializeApplication(row, viewerId) {
  // Withdrawal revokes the employer's access to the CV.
  const isCvRevoked = row.status === 'withdrawn' && row.userId !== viewerId;
  return {
    ...serializeTrackedApplication(row),
    suggestedTrack: suggestTrack({
      title: row.jobTitle,
      skills: row.jobSkills,
    }),
    cvUrl: getMediaUrl('document', row.cvId),
    ...(isCvRevoked && { cvUrl: null, cvFileName: null, cvByteCount: null }),
  };
}
