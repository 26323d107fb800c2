import { idSchema } from '@dandali/common/schemas.js';
import { z } from 'zod';

export const idParamsSchema = z.object({ id: idSchema });
export const noContentResponse = { 204: z.null() };
