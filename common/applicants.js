import { z } from 'zod';
import { createTextSchema } from './schemas.js';

export const APPLICANT_SORT_ORDERS = ['newest', 'score'];
/** The most applications that one decision can change. */
export const MAX_SELECTION_COUNT = 500;
export const PRIVATE_NOTE_LENGTH = { max: 2000 };

export const privateNoteSchema = z.object({
  privateNote: createTextSchema(PRIVATE_NOTE_LENGTH),
});
