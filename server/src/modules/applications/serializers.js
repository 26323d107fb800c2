import { APPLICATION_STATUSES } from '@dandali/common/applications.js';
import { JOB_STATUSES } from '@dandali/common/jobs.js';
import { z } from 'zod';
import {
  companyResponseSchema,
  serializeCompany,
} from '../jobs/serializers.js';
import { getMediaUrl } from '../media/urls.js';
import { authorSchema, serializeAuthor } from '../users/authors.js';

const applicationBaseSchema = z.object({
  id: z.string(),
  jobId: z.string(),
  userId: z.string(),
  status: z.enum(APPLICATION_STATUSES),
  createdAt: z.date(),
  updatedAt: z.date(),
});

export const trackedApplicationSchema = applicationBaseSchema.extend({
  statusDates: z.record(z.string(), z.string()),
  job: z.object({
    title: z.string(),
    status: z.enum(JOB_STATUSES),
    employerId: z.string(),
    company: companyResponseSchema,
  }),
});

export const applicantSchema = applicationBaseSchema.extend({
  applicant: authorSchema,
  coverNote: z.string(),
  cvUrl: z.string().nullable(),
});

export const applicationDetailSchema = z.object({
  ...trackedApplicationSchema.shape,
  ...applicantSchema.shape,
  cvFileName: z.string().nullable(),
  cvByteCount: z.int().nullable(),
});

export function serializeApplication(row, viewerId) {
  // Withdrawal revokes the employer's access to the CV.
  const isCvRevoked = row.status === 'withdrawn' && row.userId !== viewerId;
  return {
    ...row,
    applicant: serializeAuthor(row.applicant),
    job: {
      title: row.jobTitle,
      status: row.jobStatus,
      employerId: row.employerId,
      company: serializeCompany(row),
    },
    cvUrl: getMediaUrl('document', row.cvId),
    ...(isCvRevoked && { cvUrl: null, cvFileName: null, cvByteCount: null }),
  };
}
