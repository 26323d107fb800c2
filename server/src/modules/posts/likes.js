import { fetchPost, queryVisiblePosts, selectParentPost } from './queries.js';

async function getLikeCount(db, { viewerId, postId }) {
  const post = await fetchPost(
    queryVisiblePosts(db, viewerId).select('likeCount'),
    postId,
  );
  return post.likeCount;
}

export async function addLike({ db }, { viewerId, postId }) {
  await db.raw(
    'INSERT INTO post_likes (post_id, user_id) SELECT id, :viewerId FROM :post AS post ON CONFLICT DO NOTHING',
    { viewerId, post: selectParentPost(db, { viewerId, postId }) },
  );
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
