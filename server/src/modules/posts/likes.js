import { sendDeduplicatedNotification } from '../notifications/service.js';
import { fetchPost, queryReadablePosts, selectParentPost } from './queries.js';

const INSERT_LIKE_SQL = `
  INSERT INTO post_likes (post_id, user_id) SELECT id, :viewerId FROM post
  ON CONFLICT DO NOTHING
  RETURNING post_id`;

async function getLikeCount(db, { viewerId, postId }) {
  const post = await fetchPost(
    queryReadablePosts(db, viewerId).select('likeCount'),
    postId,
  );
  return post.likeCount;
}

/** Yields the `authorId` of the post, or no row if the post is not visible or the like exists. */
function insertLike(db, { viewerId, postId }) {
  return db
    .with('post', selectParentPost(db, { viewerId, postId }))
    .with('inserted', db.raw(INSERT_LIKE_SQL, { viewerId }))
    .from('inserted')
    .join('post', 'post.id', 'inserted.postId')
    .first('post.authorId');
}

export async function addLike(context, { viewerId, postId }) {
  const { db } = context;
  const likedPost = await insertLike(db, { viewerId, postId });
  if (likedPost && likedPost.authorId !== viewerId) {
    await db.transaction(trx =>
      sendDeduplicatedNotification(context, trx, {
        userId: likedPost.authorId,
        actorId: viewerId,
        type: 'post_liked',
        params: { postId },
        sourceId: postId,
      }),
    );
  }
  return {
    isLiked: true,
    likeCount: await getLikeCount(db, { viewerId, postId }),
  };
}

export async function removeLike({ db }, { viewerId, postId }) {
  await db.raw(
    'DELETE FROM post_likes USING :post AS post WHERE post_id = post.id AND user_id = :viewerId',
    { viewerId, post: selectParentPost(db, { viewerId, postId }) },
  );
  return {
    isLiked: false,
    likeCount: await getLikeCount(db, { viewerId, postId }),
  };
}
