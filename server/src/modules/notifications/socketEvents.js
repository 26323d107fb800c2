import { z } from 'zod';
import { fetchColumnValues } from '../../lib/database.js';

const syncSchema = z.object({
  syncedAt: z.iso.datetime().pipe(z.coerce.date()).optional(),
});

/** Returns the `types` of the notifications that `userId` has received since `syncedAt`, and the next `syncedAt`. */
async function syncNotifications({ db, clock }, { userId, syncedAt }) {
  const currentTime = clock.getCurrentTime();
  if (!syncedAt) {
    return { types: [], syncedAt: currentTime };
  }
  const types = await fetchColumnValues(
    db('notifications')
      .distinct()
      .where({ userId })
      .where('createdAt', '>=', syncedAt),
    'type',
  );
  return { types, syncedAt: currentTime };
}

export function registerNotificationEvents(app) {
  app.socketEvents.set('notification:sync', {
    schema: syncSchema,
    handler: (socket, payload) =>
      syncNotifications(app.context, {
        userId: socket.data.user.id,
        ...payload,
      }),
  });
}
