import { getCutoffTime, HOUR_MS } from '@dandali/server/src/lib/time.js';

const LAST_VISIT_AGE_MS = 3 * HOUR_MS;

/** Marks the notifications from before each member's last visit as read. */
export default async function seedNotifications({ app }) {
  const { db, clock } = app.context;
  const readAt = getCutoffTime(clock, LAST_VISIT_AGE_MS);
  await db('notifications').where('createdAt', '<', readAt).update({ readAt });
}
