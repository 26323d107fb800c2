import { getUserChannel } from '../../lib/channels.js';

// Merging in SQL keeps both of two concurrent changes.
const MERGE_CHANNELS_SQL = `jsonb_set(
  notification_preferences, ARRAY[:category], coalesce(notification_preferences -> :category, '{}') || :channels
)`;

/** Sets the given `channels` of `category`, and sends the result to every device of `userId`. */
export async function updateNotificationPreferences(
  { db, io },
  { userId, category, channels },
) {
  const [result] = await db('users')
    .where({ id: userId })
    .update({
      notificationPreferences: db.raw(MERGE_CHANNELS_SQL, {
        category,
        channels: JSON.stringify(channels),
      }),
    })
    .returning('notificationPreferences');
  io.to(getUserChannel(userId)).emit('preferences:changed', result);
  return result;
}
