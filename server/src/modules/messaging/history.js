import { serializeAuthor } from '../users/authors.js';
import {
  applyMessageVisibility,
  fetchThread,
  findRecipient,
  selectMessages,
} from './queries.js';
import { serializeMessage, serializePlaceholder } from './serializers.js';

const HISTORY_PAGE_SIZE = 30;
const CATCH_UP_PAGE_SIZE = 100;

/** Sequence numbers have no gaps, so a page is an inclusive range of them. */
function getSequenceRange({ lastSequence, before = Infinity, after }) {
  const endSequence = Math.min(before - 1, lastSequence);
  if (after !== undefined) {
    return [after + 1, Math.min(after + CATCH_UP_PAGE_SIZE, endSequence)];
  }
  return [endSequence - HISTORY_PAGE_SIZE + 1, endSequence];
}

async function loadPostsById({ db, threadKinds }, { kind, viewerId, rows }) {
  const postIds = rows.map(row => row.postId).filter(Boolean);
  if (postIds.length === 0) {
    return new Map();
  }
  const posts = await threadKinds
    .get(kind)
    .listPosts(db, { viewerId, postIds });
  return new Map(posts.map(post => [post.id, post]));
}

async function describeThread(db, { thread, viewerId }) {
  if (thread.kind === 'room') {
    return { ...thread, canSend: true, otherMember: null };
  }
  const { member, isReachable } = await findRecipient(db, {
    threadId: thread.id,
    userId: viewerId,
  });
  return {
    ...thread,
    canSend: isReachable,
    otherMember: serializeAuthor(member),
  };
}

/** Returns, oldest first, the messages that follow the sequence `after`, precede `before`, or are the latest. */
export async function listMessages(
  context,
  { threadId, viewerId, before, after },
) {
  const { db } = context;
  const thread = await fetchThread(db, { threadId, userId: viewerId });
  const { kind, lastSequence } = thread;
  const rows = await selectMessages(db)
    .select({
      isVisible: db
        .select(db.raw('true'))
        .modify(applyMessageVisibility, viewerId),
    })
    .where({ threadId })
    .whereBetween('sequence', getSequenceRange({ lastSequence, before, after }))
    .orderBy('sequence');
  const postsById = await loadPostsById(context, { kind, viewerId, rows });

  return {
    thread: await describeThread(db, { thread, viewerId }),
    items: rows.map(row => {
      const post = postsById.get(row.postId);
      const hasContent = row.body !== '' || post !== undefined;
      return row.isVisible && hasContent
        ? serializeMessage(row, post)
        : serializePlaceholder(row);
    }),
  };
}
