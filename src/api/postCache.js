import { findListedItem, mergeCachedItem } from './cachedItems';
import { runAfterFetches } from './invalidation';

const POSTS_KEY = ['posts'];
export const POST_LIST_KEY = [...POSTS_KEY, 'list'];
export const POST_DETAIL_KEY = [...POSTS_KEY, 'detail'];
export const COMMENTS_KEY = ['comments'];

export function findListedPost(queryClient, postId) {
  return findListedItem(queryClient, {
    queryKey: POST_LIST_KEY,
    itemId: postId,
  })?.item;
}

function updateCachedPost(queryClient, postId, changes) {
  mergeCachedItem(queryClient, {
    queryKey: POSTS_KEY,
    itemId: postId,
    changes,
  });
}

/** Sets `{ isLiked, likeCount }` now, and again after each fetch in flight, whose result predates the change. */
export function setCachedLikeState(queryClient, postId, likeState) {
  function applyLikeState() {
    updateCachedPost(queryClient, postId, likeState);
  }
  applyLikeState();
  runAfterFetches(queryClient, POSTS_KEY, applyLikeState);
  runAfterFetches(queryClient, COMMENTS_KEY, applyLikeState);
}

/** Stores a fetched `post` for its own screen, and updates it in every list. */
export function cachePost(queryClient, post) {
  queryClient.setQueryData([...POST_DETAIL_KEY, post.id, {}], post);
  updateCachedPost(queryClient, post.id, post);
}

export function adjustCommentCount(queryClient, postId, delta) {
  const { commentCount } = queryClient.getQueryData([
    ...POST_DETAIL_KEY,
    postId,
    {},
  ]);
  updateCachedPost(queryClient, postId, {
    commentCount: Math.max(commentCount + delta, 0),
  });
}
