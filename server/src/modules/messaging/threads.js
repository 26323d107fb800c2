import { runAfterCommit } from '../../lib/database.js';
import { unsubscribeMember } from './channels.js';
import { markThreadNotificationsRead } from './notifications.js';
import { fetchThread } from './queries.js';

/** Returns true if `userId` was not a member before. Earlier messages do not count as unread. */
export async function addThreadMember(trx, { threadId, userId }) {
  const insertedRows = await trx('threadMembers')
    .insert({
      threadId,
      userId,
      lastReadSequence: trx('threads')
        .select('lastSequence')
        .where({ id: threadId }),
    })
    .onConflict()
    .ignore()
    .returning('userId');
  return insertedRows.length > 0;
}

/** Returns true if `userId` was a member. */
export async function removeThreadMember(context, trx, { threadId, userId }) {
  const rowCount = await trx('threadMembers')
    .where({ threadId, userId })
    .delete();
  runAfterCommit(trx, () => unsubscribeMember(context, { threadId, userId }));
  return rowCount > 0;
}

/** Returns the id of the new thread. Every `kind` except 'room' needs exactly two `memberIds`. */
export async function createThread({ clock }, trx, { kind, memberIds = [] }) {
  const [{ id: threadId }] = await trx('threads')
    .insert({ kind, lastActivityAt: clock.getCurrentTime() })
    .returning('id');
  for (const userId of memberIds) {
    await addThreadMember(trx, { threadId, userId });
  }
  return threadId;
}

export async function markThreadRead(context, { threadId, userId, sequence }) {
  const { db } = context;
  const { lastSequence } = await fetchThread(db, { threadId, userId });
  const lastReadSequence = Math.min(sequence, lastSequence);
  await db('threadMembers')
    .where({ threadId, userId })
    .where('lastReadSequence', '<', lastReadSequence)
    .update({ lastReadSequence });
  return {
    readNotificationCount: await markThreadNotificationsRead(context, {
      threadId,
      userId,
    }),
  };
}

export async function setThreadMuted({ db }, { threadId, userId, isMuted }) {
  await fetchThread(db, { threadId, userId });
  await db('threadMembers').where({ threadId, userId }).update({ isMuted });
  return { isMuted };
}
