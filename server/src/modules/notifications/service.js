import { getUserChannel } from '../../lib/channels.js';
import { countRows, runAfterCommit } from '../../lib/database.js';
import { NotFoundError } from '../../lib/errors.js';
import { fetchPage } from '../../lib/pagination.js';
import { joinAuthor, serializeAuthor } from '../users/authors.js';

function selectNotifications(db) {
  return db('notifications')
    .select('notifications.*')
    .modify(joinAuthor, 'notifications.actorId', 'actor');
}

function serializeNotification({ id, type, params, actor, readAt, createdAt }) {
  return {
    id,
    type,
    params,
    actor: serializeAuthor(actor),
    isRead: readAt !== null,
    createdAt,
  };
}

/** Pushes a committed notifications row, with its joined `actor`, to the sockets of its recipient. */
export function emitNotification(io, row) {
  io.to(getUserChannel(row.userId)).emit(
    'notification:new',
    serializeNotification(row),
  );
}

/**
 * Stores a notification for `userId` and emits `notification:new` after `trx` commits.
 * `actorId` is the member who caused it. Their name is joined on read and does not belong in `params`.
 */
export async function sendNotification(
  { clock, io },
  trx,
  { userId, actorId, type, params = {} },
) {
  const [{ id }] = await trx('notifications')
    .insert({
      userId,
      actorId,
      type,
      params,
      createdAt: clock.getCurrentTime(),
    })
    .returning('id');
  const row = await selectNotifications(trx)
    .where('notifications.id', id)
    .first();
  runAfterCommit(trx, () => emitNotification(io, row));
}

export function listNotifications({ db }, { userId, cursor }) {
  return fetchPage(
    selectNotifications(db).where('notifications.userId', userId),
    {
      cursor,
      sortColumn: 'notifications.createdAt',
      idColumn: 'notifications.id',
      serializeRow: serializeNotification,
    },
  );
}

export function countUnreadNotifications(db, userId) {
  return countRows(db('notifications').where({ userId, readAt: null }));
}

export async function markNotificationRead(
  { db, clock },
  { userId, notificationId },
) {
  const rowCount = await db('notifications')
    .where({ id: notificationId, userId })
    .update({ readAt: clock.getCurrentTime() });
  if (rowCount === 0) {
    throw new NotFoundError(
      `Notification ${notificationId} not found for userId ${userId}`,
    );
  }
  return { unreadCount: await countUnreadNotifications(db, userId) };
}

export async function markAllNotificationsRead({ db, clock }, { userId }) {
  await db('notifications')
    .where({ userId, readAt: null })
    .update({ readAt: clock.getCurrentTime() });
  return { unreadCount: await countUnreadNotifications(db, userId) };
}
