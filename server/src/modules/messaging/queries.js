import { compileQuery } from '../../lib/compiledQueries.js';
import { NotFoundError } from '../../lib/errors.js';
import { joinAuthor } from '../users/authors.js';
import { selectBlockedUserIds } from '../visibility/blocks.js';
import { applyVisibilityFilter } from '../visibility/filter.js';

const EXCERPT_LENGTH = 100;
// The app shows any larger number as 99+ too.
const MAX_UNREAD_COUNT = 100;

// The row lock on threads orders concurrent senders, and a failed insert rolls the increment back.
const NEXT_SEQUENCE_SQL = `
  UPDATE threads SET last_sequence = last_sequence + 1, last_activity_at = :createdAt
  WHERE id = :threadId AND kind = :kind
    AND EXISTS (SELECT FROM thread_members WHERE thread_id = :threadId AND user_id = :authorId)
  RETURNING last_sequence`;
const MARK_READ_SQL = `
  UPDATE thread_members SET last_read_sequence = thread.last_sequence
  FROM thread WHERE thread_id = :threadId AND user_id = :authorId`;
const INSERT_MESSAGE_SQL = `
  INSERT INTO messages (thread_id, sequence, author_id, body, post_id, idempotency_key, created_at)
  SELECT :threadId, last_sequence, :authorId, :body, :postId, :idempotencyKey, :createdAt FROM thread
  RETURNING *`;
// A message with an empty body stands for a room post, which may have been hidden, removed or deleted.
const HAS_CONTENT_CONDITION = `(
  messages.body <> ''
  OR (SELECT moderation_status IN ('visible', 'approved') FROM posts WHERE posts.id = messages.post_id)
)`;
export function applyMessageVisibility(query, viewerId) {
  query.modify(applyVisibilityFilter, {
    viewerId,
    table: 'messages',
    authorColumn: 'authorId',
  });
}

export function selectMessages(db) {
  return db('messages')
    .select('messages.*')
    .modify(joinAuthor, 'messages.authorId');
}

const runMessageInsert = compileQuery((db, params) =>
  db
    .with('thread', db.raw(NEXT_SEQUENCE_SQL, params))
    .with('membership', db.raw(MARK_READ_SQL, params))
    .with('message', db.raw(INSERT_MESSAGE_SQL, params))
    .from('message')
    .modify(joinAuthor, 'message.authorId')
    .select('message.*', {
      blockedUserIds: selectBlockedUserIds(db, params.authorId),
    }),
);

/**
 * Numbers and inserts a message in one statement, and returns its row with `author` and `blockedUserIds`.
 * Returns undefined, with nothing written, unless the thread is of `kind` and `authorId` is a member.
 */
export async function insertMessage(
  db,
  { postId = null, idempotencyKey = null, ...values },
) {
  const [row] = await runMessageInsert(db, {
    ...values,
    postId,
    idempotencyKey,
  });
  return row;
}

/** Returns the thread with the read state of `userId`, or throws NotFoundError unless they are a member. */
export async function fetchThread(db, { threadId, userId }) {
  const thread = await db('threads')
    .join('threadMembers', 'threadMembers.threadId', 'threads.id')
    .where({ threadId, userId })
    .first('id', 'kind', 'lastSequence', 'lastReadSequence', 'isMuted');
  if (!thread) {
    throw new NotFoundError(
      `Thread ${threadId} not found for userId ${userId}`,
    );
  }
  return thread;
}

/** Returns `{ member, isMuted, isReachable }` for the other member of a private (two-member) thread. */
export function findRecipient(db, { threadId, userId }) {
  return db('threadMembers')
    .where({ threadId })
    .whereNot({ userId })
    .modify(joinAuthor, 'threadMembers.userId', 'member')
    .first('isMuted', {
      isReachable: db.raw(
        'member.deleted_at IS NULL AND member.suspended_at IS NULL AND member.id <> ALL(?)',
        [selectBlockedUserIds(db, userId)],
      ),
    });
}

/** A correlated subquery: the messages that `viewerId` can read in the thread of the enclosing `threadMembers` row. */
function queryReadableMessages(db, viewerId) {
  return db
    .queryBuilder()
    .from('messages')
    .whereRaw('messages.thread_id = thread_members.thread_id')
    .whereRaw(HAS_CONTENT_CONDITION)
    .modify(applyMessageVisibility, viewerId);
}

/** A correlated subquery: the unread count of the enclosing `threadMembers` row, which belongs to `viewerId`. */
export function selectUnreadCount(db, viewerId) {
  const unreadMessages = queryReadableMessages(db, viewerId)
    .select('messages.sequence')
    .whereRaw('messages.sequence > thread_members.last_read_sequence')
    .orderBy('messages.sequence', 'desc')
    .limit(MAX_UNREAD_COUNT, { skipBinding: true });
  return db.raw('(SELECT count(*) FROM ? AS unread_messages)', [
    unreadMessages,
  ]);
}

/**
 * Selects the input of `serializeThreadSummary` for the thread that `threadColumn` references.
 * It joins `threads`, and the viewer's row of `threadMembers`; a non-member gets no last message.
 */
export function joinThreadSummary(query, { threadColumn, viewerId }) {
  const { client } = query;
  const lastMessage = queryReadableMessages(client, viewerId)
    .select('messages.body', 'messages.createdAt')
    .modify(joinAuthor, 'messages.authorId')
    .orderBy('messages.sequence', 'desc')
    .limit(1, { skipBinding: true });
  query
    .join('threads', 'threads.id', threadColumn)
    .leftJoin('threadMembers', join =>
      join
        .on('threadMembers.threadId', 'threads.id')
        .andOnVal('threadMembers.userId', viewerId),
    )
    .joinRaw('LEFT JOIN LATERAL ? AS last_message ON true', [lastMessage])
    .select('threadMembers.isMuted', {
      unreadCount: selectUnreadCount(client, viewerId),
      lastMessageAuthor: 'lastMessage.author',
      lastMessageCreatedAt: 'lastMessage.createdAt',
      lastMessageExcerpt: client.raw('left(last_message.body, ?)', [
        EXCERPT_LENGTH,
      ]),
    });
}
