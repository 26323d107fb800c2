import { z } from 'zod';
import { listReminders } from './service.js';

const reminderSchema = z.object({
  id: z.string(),
  type: z.string(),
  params: z.record(z.string(), z.unknown()),
  actor: z.object({ name: z.string() }).optional(),
  startsAt: z.date(),
  remindAt: z.date(),
});

export function registerReminderRoutes(app) {
  app.get(
    '/me/reminders',
    {
      schema: {
        response: { 200: z.object({ items: z.array(reminderSchema) }) },
      },
    },
    request => listReminders(app.context, { userId: request.user.id }),
  );
}
