import { ForbiddenError } from '../../lib/errors.js';
import { getImageUrl } from '../media/urls.js';
import { appendPostMessage } from '../messaging/sending.js';
import { queryVisiblePosts, selectCommentCount } from '../posts/queries.js';

// More than the four lines that the card shows.
const EXCERPT_LENGTH = 280;

export async function listPostPreviews(db, { viewerId, postIds }) {
  const rows = await queryVisiblePosts(db, viewerId)
    .whereIn('posts.id', postIds)
    .select('id', 'imageIds', 'likeCount', {
      commentCount: selectCommentCount(db, viewerId),
      excerpt: db.raw('left(body, ?)', [EXCERPT_LENGTH]),
    });
  return rows.map(({ imageIds, ...post }) => ({
    ...post,
    imageUrl: getImageUrl(imageIds[0]),
  }));
}

/** Shows a new post in the thread of its room, or throws unless its author has joined the room. */
export async function publishRoomPost(context, trx, { id, roomId, authorId }) {
  const [post] = await listPostPreviews(trx, {
    viewerId: authorId,
    postIds: [id],
  });
  const isAppended = await appendPostMessage(context, trx, {
    threadId: roomId,
    authorId,
    post,
  });
  if (!isAppended) {
    throw new ForbiddenError(
      'ROOM_MEMBERSHIP_REQUIRED',
      `User ${authorId} is not a member of room ${roomId}`,
    );
  }
}
