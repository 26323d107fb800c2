import { NotFoundError } from '../../lib/errors.js';
import { joinAuthor } from '../users/authors.js';
import { selectBlockedUserIds } from '../visibility/blocks.js';
import { applyVisibilityFilter } from '../visibility/filter.js';

const POST_COLUMNS = [
  'id',
  'authorId',
  'roomId',
  'type',
  'body',
  'imageIds',
  'imageAspectRatio',
  'likeCount',
  'moderationStatus',
  'idempotencyKey',
  'createdAt',
  'editedAt',
].map(column => `posts.${column}`);

const ROOM_ACCESS_CONDITION = `(
  posts.room_id IS NULL OR posts.author_id = :viewerId
  OR EXISTS (SELECT FROM thread_members WHERE thread_id = posts.room_id AND user_id = :viewerId)
)`;

// A trigger keeps comment_count for a viewer without blocks, for whom the subquery does not run.
// Counting for each blocked member keeps the cost independent of the number of comments.
const COMMENT_COUNT_SQL = `
  CASE WHEN posts.comment_count = 0 OR cardinality(:blockedUserIds) = 0 THEN posts.comment_count
  ELSE posts.comment_count - (
    SELECT sum((
      SELECT count(*) FROM comments
      WHERE comments.author_id = blocked_user_id AND comments.post_id = posts.id
        AND comments.moderation_status IN ('visible', 'approved') AND NOT comments.is_author_suspended
    ))::int FROM unnest(:blockedUserIds) AS blocked_user_id
  ) END`;

/** An SQL boolean: the post is in the Square, is by `viewerId`, or is in a room that they have joined. */
export function buildRoomAccessCondition(db, viewerId) {
  return db.raw(ROOM_ACCESS_CONDITION, { viewerId });
}

/** An SQL integer: the number of the post's comments that `viewerId` can read. */
export function selectCommentCount(db, viewerId) {
  return db.raw(COMMENT_COUNT_SQL, {
    blockedUserIds: selectBlockedUserIds(db, viewerId),
  });
}

/** The posts that `viewerId` may see, with no columns selected yet. */
export function queryVisiblePosts(db, viewerId) {
  return db('posts').modify(applyVisibilityFilter, {
    viewerId,
    table: 'posts',
    authorColumn: 'authorId',
  });
}

/** Like `queryVisiblePosts`, without the posts of rooms that `viewerId` has not joined. */
export function queryReadablePosts(db, viewerId) {
  return queryVisiblePosts(db, viewerId).where(
    buildRoomAccessCondition(db, viewerId),
  );
}

/** Selects the input of `serializePost`. */
export function selectVisiblePosts(db, viewerId) {
  return queryVisiblePosts(db, viewerId)
    .leftJoin('postLikes', join =>
      join
        .on('postLikes.postId', 'posts.id')
        .andOnVal('postLikes.userId', viewerId),
    )
    .select(...POST_COLUMNS, {
      isLiked: db.raw('post_likes.post_id IS NOT NULL'),
      visibleCommentCount: selectCommentCount(db, viewerId),
    })
    .modify(joinAuthor, 'posts.authorId');
}

/**
 * Selects the post to which a like or comment is being written. The lock makes the write and a concurrent deletion
 * of the post run in turn, without a foreign key violation or a deadlock.
 */
export function selectParentPost(db, { viewerId, postId }) {
  return queryReadablePosts(db, viewerId)
    .select('posts.id', 'posts.authorId', 'posts.type')
    .where('posts.id', postId)
    .forKeyShare();
}

/** Returns the row of `query` with id `postId`, or throws NotFoundError. */
export async function fetchPost(query, postId) {
  const post = await query.where('posts.id', postId).first();
  if (!post) {
    throw new NotFoundError(`Post ${postId} not found`);
  }
  return post;
}

/** Selects the input of `serializeComment`. */
export function selectVisibleComments(db, viewerId) {
  return db('comments')
    .select('comments.*')
    .modify(joinAuthor, 'comments.authorId')
    .modify(applyVisibilityFilter, {
      viewerId,
      table: 'comments',
      authorColumn: 'authorId',
    });
}
