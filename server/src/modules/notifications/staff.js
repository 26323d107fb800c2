import { fetchColumnValues } from '../../lib/database.js';
import { sendNotification } from './service.js';

/** Sends `notification` to every active moderator. */
export async function notifyStaff(context, trx, notification) {
  const staffIds = await fetchColumnValues(
    trx('users')
      .whereRaw("'moderator' = ANY(roles)")
      .where({ suspendedAt: null, deletedAt: null }),
    'id',
  );
  for (const userId of staffIds) {
    await sendNotification(context, trx, { ...notification, userId });
  }
}
