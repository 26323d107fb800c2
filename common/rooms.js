import { z } from 'zod';
import { createLineSchema } from './schemas.js';

export const ROOM_ICONS = [
  'chat',
  'work',
  'code',
  'shop',
  'travel',
  'design',
  'money',
  'farming',
  'study',
  'laptop',
  'health',
  'music',
];
export const ROOM_TOPIC_LENGTH = { min: 1, max: 160 };

export const roomSchema = z.object({
  name: createLineSchema({ min: 1, max: 40 }),
  topic: createLineSchema(ROOM_TOPIC_LENGTH),
  icon: z.enum(ROOM_ICONS).default('chat'),
});
