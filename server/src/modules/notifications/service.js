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

export function fetchNotifications(db, notificationIds) {
  return selectNotifications(db)
    .whereRaw('notifications.id = ANY(?)', [notificationIds])
    .orderBy(['notifications.createdAt', 'notifications.id']);
}

export function serializeNotification({
  id,
  type,
  params,
  actor,
  readAt,
  createdAt,
}) {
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

async function emitAfterCommit(io, trx, insertedRows) {
  if (insertedRows.length === 0) {
    return;
  }
  const rows = await fetchNotifications(
    trx,
    insertedRows.map(row => row.id),
  );
  runAfterCommit(trx, () => rows.forEach(row => emitNotification(io, row)));
}

/**
 * Stores a notification for each of `userIds` and emits `notification:new` after `trx` commits.
 * `actorId` is the member who caused it. Their name is joined on read and does not belong in `params`.
 */
export async function sendNotifications(
  { clock, io },
  trx,
  { userIds, actorId, type, params = {} },
) {
  const createdAt = clock.getCurrentTime();
  const insertedRows = await trx
    .batchInsert(
      'notifications',
      userIds.map(userId => ({ userId, actorId, type, params, createdAt })),
    )
    .transacting(trx)
    .returning('id');
  await emitAfterCommit(io, trx, insertedRows);
}

export function sendNotification(context, trx, { userId, ...values }) {
  return sendNotifications(context, trx, { userIds: [userId], ...values });
}

/**
 * Like `sendNotification`, for an event that can repeat. It sends nothing if the recipient has a notification with
 * the same `type` and `sourceId` that is unread or has the same `actorId`. Two unique indexes enforce this.
 */
export async function sendDeduplicatedNotification(
  { clock, io },
  trx,
  { userId, actorId, type, params, sourceId },
) {
  const createdAt = clock.getCurrentTime();
  const insertedRows = await trx('notifications')
    .insert({ userId, actorId, type, params, sourceId, createdAt })
    .onConflict()
    .ignore()
    .returning('id');
  await emitAfterCommit(io, trx, insertedRows);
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
