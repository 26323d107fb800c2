import { z } from 'zod';
import { mediaUrlSchema } from './media.js';
import {
  buildIssueOptions,
  createLineSchema,
  createTagListSchema,
  createTextSchema,
} from './schemas.js';

export const PROGRAMME_KINDS = ['scholarship', 'sponsorship'];
export const PROGRAMME_DESCRIPTION_LENGTH = { max: 5000 };
export const ELIGIBILITY_LENGTH = { min: 1, max: 3000 };
export const STATEMENT_LENGTH = { min: 50, max: 5000 };
export const MAX_DOCUMENT_COUNT = 5;

export const PROGRAMME_APPLICATION_TRANSITIONS = {
  submitted: ['shortlisted', 'awarded', 'declined'],
  shortlisted: ['awarded', 'declined'],
  awarded: [],
  declined: ['shortlisted'],
};

export const PROGRAMME_APPLICATION_STATUSES = Object.keys(
  PROGRAMME_APPLICATION_TRANSITIONS,
);
export const ACTIVE_PROGRAMME_APPLICATION_STATUSES = [
  'submitted',
  'shortlisted',
];
export const PROVIDER_APPLICATION_STATUSES = [
  'shortlisted',
  'awarded',
  'declined',
];

const LATEST_DEADLINE = '2099-12-31';

const programmeShape = {
  kind: z.enum(PROGRAMME_KINDS),
  title: createLineSchema({ min: 1, max: 120 }),
  award: createLineSchema({ max: 80 }),
  description: createTextSchema(PROGRAMME_DESCRIPTION_LENGTH),
  eligibility: createTextSchema(ELIGIBILITY_LENGTH),
  requiredDocuments: createTagListSchema(MAX_DOCUMENT_COUNT),
  deadline: z.iso
    .date()
    .refine(
      date => date <= LATEST_DEADLINE,
      buildIssueOptions('INVALID_FORMAT'),
    ),
  organisationName: createLineSchema({ max: 80 }),
  logoUrl: mediaUrlSchema.nullable(),
};

export const programmeUpdateSchema = z.object(programmeShape).partial();

export const programmeSchema = z.object({
  ...programmeShape,
  award: programmeShape.award.default(''),
  description: programmeShape.description.default(''),
  requiredDocuments: programmeShape.requiredDocuments.default([]),
  organisationName: programmeShape.organisationName.default(''),
  logoUrl: programmeShape.logoUrl.default(null),
});

/** `docs` follows the order of the programme's `requiredDocuments`. */
export const programmeApplicationSchema = z.object({
  statement: createTextSchema(STATEMENT_LENGTH),
  docs: z.array(mediaUrlSchema).max(MAX_DOCUMENT_COUNT).default([]),
});
