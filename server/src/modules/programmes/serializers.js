import { isDeadlinePassed } from '@dandali/common/deadlines.js';
import {
  PROGRAMME_APPLICATION_STATUSES,
  PROGRAMME_KINDS,
} from '@dandali/common/programmes.js';
import { z } from 'zod';
import { getImageUrl } from '../media/urls.js';
import { authorSchema, serializeAuthor } from '../users/authors.js';
import { moderationStatusSchema } from '../visibility/filter.js';

export const organisationSchema = z.object({
  name: z.string(),
  logoUrl: z.string().nullable(),
});

const programmeBaseSchema = z.object({
  id: z.string(),
  kind: z.enum(PROGRAMME_KINDS),
  title: z.string(),
  organisation: organisationSchema,
  award: z.string(),
  deadline: z.string(),
  isOpen: z.boolean(),
  verified: z.boolean(),
});

export const programmeSummarySchema = programmeBaseSchema.extend({
  applicationStatus: z.enum(PROGRAMME_APPLICATION_STATUSES).nullable(),
});

export const ownProgrammeSchema = programmeBaseSchema.extend({
  organisationName: z.string(),
  moderationStatus: moderationStatusSchema,
  applicantCount: z.int(),
  newApplicantCount: z.int(),
});

export const programmeContentSchema = programmeBaseSchema.extend({
  providerId: z.string(),
  provider: authorSchema,
  organisationName: z.string(),
  description: z.string(),
  eligibility: z.string(),
  requiredDocuments: z.array(z.string()),
  revision: z.int(),
  moderationStatus: moderationStatusSchema,
  createdAt: z.date(),
});

export const programmeDetailSchema = programmeContentSchema.extend({
  ...programmeSummarySchema.shape,
  applicationId: z.string().nullable(),
  applicantCount: z.int(),
});

/** A provider who names no organisation offers the programme in their own name. */
export function serializeOrganisation({ provider, organisationName, logoId }) {
  const providerName = serializeAuthor(provider).name;
  if (provider.isDeleted) {
    return { name: providerName, logoUrl: null };
  }
  return {
    name: organisationName || providerName,
    logoUrl: getImageUrl(logoId),
  };
}

export function serializeProgramme(row, clock) {
  return {
    ...row,
    organisation: serializeOrganisation(row),
    provider: serializeAuthor(row.provider),
    isOpen: !isDeadlinePassed(row.deadline, clock.getCurrentTime()),
  };
}
