import { sendNotification } from '../notifications/service.js';

function selectUnreadNotifications(db, { threadId, userId }) {
  return db('notifications')
    .where({ userId, readAt: null })
    .whereRaw("params->>'threadId' = ?", [threadId]);
}

/** Sends nothing while the recipient has an unread notification for the thread. `trx` must hold the thread's lock. */
export async function notifyRecipient(
  context,
  trx,
  { threadId, authorId, recipientId, type, params },
) {
  const unreadNotification = await selectUnreadNotifications(trx, {
    threadId,
    userId: recipientId,
  }).first('id');
  if (!unreadNotification) {
    await sendNotification(context, trx, {
      userId: recipientId,
      actorId: authorId,
      type,
      params: { ...params, threadId },
    });
  }
}

/** Resolves with the number of notifications that it changed. */
export function markThreadNotificationsRead({ db, clock }, membership) {
  return selectUnreadNotifications(db, membership).update({
    readAt: clock.getCurrentTime(),
  });
}
