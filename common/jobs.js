import { z } from 'zod';
import { mediaUrlSchema } from './media.js';
import {
  countrySchema,
  createLineSchema,
  createTagListSchema,
  createTextSchema,
} from './schemas.js';

export const JOB_TYPES = ['full', 'part', 'contract'];
export const JOB_STATUSES = ['open', 'closed'];
export const JOB_DESCRIPTION_LENGTH = { min: 1, max: 10000 };
export const MAX_JOB_SKILL_COUNT = 15;

const salaryTextSchema = createLineSchema({ max: 80 });
const skillsSchema = createTagListSchema(MAX_JOB_SKILL_COUNT);

const requiredJobShape = {
  title: createLineSchema({ min: 1, max: 120 }),
  type: z.enum(JOB_TYPES),
  remote: z.boolean(),
  country: countrySchema,
  description: createTextSchema(JOB_DESCRIPTION_LENGTH),
};

export const jobSchema = z.object({
  ...requiredJobShape,
  salaryText: salaryTextSchema.default(''),
  skills: skillsSchema.default([]),
});

// Declared without defaults: zod applies a default to an omitted key, which would erase the stored value.
export const jobUpdateSchema = z
  .object({
    ...requiredJobShape,
    salaryText: salaryTextSchema,
    skills: skillsSchema,
    status: z.enum(JOB_STATUSES),
  })
  .partial();

export const companySchema = z.object({
  logoUrl: mediaUrlSchema.nullable(),
  name: createLineSchema({ min: 1, max: 80 }),
});
