import { z } from 'zod';
import { createTextSchema, idempotencyKeySchema } from './schemas.js';

export const MESSAGE_LENGTH = { min: 1, max: 2000 };

export const newMessageSchema = z.object({
  body: createTextSchema(MESSAGE_LENGTH),
  idempotencyKey: idempotencyKeySchema.optional(),
});
