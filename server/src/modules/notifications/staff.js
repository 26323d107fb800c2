import { fetchColumnValues } from '../../lib/database.js';
import { sendNotifications } from './service.js';

/** Sends `notification` to every active moderator. */
export async function notifyStaff(context, trx, notification) {
  const staffIds = await fetchColumnValues(
    trx('users')
      .whereRaw("'moderator' = ANY(roles)")
      .where({ suspendedAt: null, deletedAt: null }),
    'id',
  );
  await sendNotifications(context, trx, { ...notification, userIds: staffIds });
}
