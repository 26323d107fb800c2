import { NotFoundError } from '../../lib/errors.js';
import { joinAuthor } from '../users/authors.js';
import { applyVisibilityFilter } from '../visibility/filter.js';

/** The posts that `viewerId` may see, with no columns selected yet. */
export function queryVisiblePosts(db, viewerId) {
  return db('posts').modify(applyVisibilityFilter, {
    viewerId,
    table: 'posts',
    authorColumn: 'authorId',
  });
}

/** Selects the input of `serializePost`. */
export function selectVisiblePosts(db, viewerId) {
  return queryVisiblePosts(db, viewerId)
    .leftJoin('postLikes', join =>
      join
        .on('postLikes.postId', 'posts.id')
        .andOnVal('postLikes.userId', viewerId),
    )
    .select('posts.*', { isLiked: db.raw('post_likes.post_id IS NOT NULL') })
    .modify(joinAuthor, 'posts.authorId');
}

/**
 * Selects the post to which a like or comment is being written. The lock makes the write and a concurrent deletion
 * of the post run in turn, without a foreign key violation or a deadlock.
 */
export function selectParentPost(db, { viewerId, postId }) {
  return queryVisiblePosts(db, viewerId)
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
