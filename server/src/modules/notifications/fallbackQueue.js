// The important notifications that are still unread, and that no email or SMS has covered yet.
import {
  getTypeChannels,
  IMPORTANT_NOTIFICATION_TYPES,
} from '@dandali/common/notifications.js';
import { fetchColumnValues } from '../../lib/database.js';
import { DAY_MS, getCutoffTime, MINUTE_MS } from '../../lib/time.js';
import { fetchNotifications, serializeNotification } from './service.js';

const FALLBACK_DELAY_MS = 10 * MINUTE_MS;
const MAX_NOTIFICATION_AGE_MS = DAY_MS;
const MAX_RECIPIENTS_PER_RUN = 500;

function selectPendingNotifications({ db, clock }) {
  return db('notifications')
    .where({ readAt: null, fallbackHandledAt: null })
    .whereIn('type', IMPORTANT_NOTIFICATION_TYPES)
    .where('createdAt', '>', getCutoffTime(clock, MAX_NOTIFICATION_AGE_MS));
}

/** Returns the ids of the members in `userQuery` who have had a pending notification for FALLBACK_DELAY_MS. */
export function listDueRecipientIds(context, userQuery) {
  return fetchColumnValues(
    selectPendingNotifications(context)
      .where('createdAt', '<=', getCutoffTime(context.clock, FALLBACK_DELAY_MS))
      .whereIn('userId', userQuery.select('id'))
      .groupBy('userId')
      .orderByRaw('min(created_at)')
      .limit(MAX_RECIPIENTS_PER_RUN),
    'userId',
  );
}

/**
 * Marks the pending notifications of `userId` as handled, so that no other process sends them, and returns their
 * ids. It includes those that are not due yet, which limits a member to one message per FALLBACK_DELAY_MS.
 */
export async function claimNotifications(context, userId) {
  const rows = await selectPendingNotifications(context)
    .where({ userId })
    .update({ fallbackHandledAt: context.clock.getCurrentTime() })
    .returning('id');
  return rows.map(row => row.id);
}

export function releaseNotifications({ db }, notificationIds) {
  return db('notifications')
    .whereRaw('id = ANY(?)', [notificationIds])
    .update({ fallbackHandledAt: null });
}

/** Returns those of `notificationIds` for which `user` has `channel` enabled. */
export async function fetchEnabledNotifications(
  db,
  { user, notificationIds, channel },
) {
  return (await fetchNotifications(db, notificationIds))
    .filter(
      ({ type }) =>
        getTypeChannels(user.notificationPreferences, type)[channel],
    )
    .map(serializeNotification);
}
