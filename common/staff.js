import { z } from 'zod';
import { createTextSchema } from './schemas.js';

export const STAFF_NOTE_LENGTH = { min: 1, max: 500 };

/** The reason or reference that a staff decision is logged with. */
export const staffNoteSchema = z.object({
  note: createTextSchema(STAFF_NOTE_LENGTH),
});
