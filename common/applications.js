import { z } from 'zod';
import { mediaUrlSchema } from './media.js';
import { createTextSchema } from './schemas.js';

export const COVER_NOTE_LENGTH = { min: 50, max: 2000 };

export const APPLICATION_TRANSITIONS = {
  submitted: ['viewed', 'shortlisted', 'rejected', 'hired', 'withdrawn'],
  viewed: ['shortlisted', 'rejected', 'hired', 'withdrawn'],
  shortlisted: ['rejected', 'hired'],
  rejected: ['shortlisted'],
  hired: [],
  withdrawn: [],
};

export const APPLICATION_STATUSES = Object.keys(APPLICATION_TRANSITIONS);
export const ACTIVE_APPLICATION_STATUSES = [
  'submitted',
  'viewed',
  'shortlisted',
];
export const EMPLOYER_APPLICATION_STATUSES = [
  'viewed',
  'shortlisted',
  'rejected',
  'hired',
];

export const applicationSchema = z.object({
  coverNote: createTextSchema(COVER_NOTE_LENGTH),
  cvUrl: mediaUrlSchema.nullish(),
});
