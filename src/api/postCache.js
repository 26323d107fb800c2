import { updateCachedItem } from './hooks';

const POSTS_KEY = ['posts'];
export const POST_LIST_KEY = [...POSTS_KEY, 'list'];
export const POST_DETAIL_KEY = [...POSTS_KEY, 'detail'];
export const COMMENTS_KEY = ['comments'];

function findFetchingQueries(queryClient, queryKey) {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey, fetchStatus: 'fetching' });
}

function findLoadedLists(queryClient, queryKey) {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey, predicate: query => Boolean(query.state.data) });
}

// These functions edit cached pages in place, because a refetch would download every loaded page again.
function updatePages(query, getItems) {
  const { data } = query.state;
  const pages = data.pages.map((page, pageIndex) => ({
    ...page,
    items: getItems(page.items, pageIndex),
  }));
  query.setState({ data: { ...data, pages } });
}

/** Puts `newItem` at the top of each list under `queryKey` whose request parameters pass `matchesParams`. */
export function prependCachedItem(
  queryClient,
  { queryKey, newItem, matchesParams = () => true },
) {
  const predicate = query => matchesParams(query.queryKey.at(-1));
  for (const query of findLoadedLists(queryClient, queryKey).filter(
    predicate,
  )) {
    updatePages(query, (items, pageIndex) => [
      ...(pageIndex === 0 ? [newItem] : []),
      ...items.filter(item => item.id !== newItem.id),
    ]);
  }
  restartFetches(queryClient, queryKey);
}

export function removeCachedItem(queryClient, { queryKey, itemId }) {
  for (const query of findLoadedLists(queryClient, queryKey)) {
    updatePages(query, items => items.filter(item => item.id !== itemId));
  }
  restartFetches(queryClient, queryKey);
}

// A fetch that started before a write would overwrite the edited pages with older ones.
function restartFetches(queryClient, queryKey) {
  for (const query of findFetchingQueries(queryClient, queryKey)) {
    const filters = { queryKey: query.queryKey, exact: true };
    queryClient
      .cancelQueries(filters)
      .then(() => queryClient.invalidateQueries(filters));
  }
}

export function findListedPost(queryClient, postId) {
  return findLoadedLists(queryClient, POST_LIST_KEY)
    .flatMap(query => query.state.data.pages)
    .flatMap(page => page.items)
    .find(post => post.id === postId);
}

function updateCachedPost(queryClient, postId, changes) {
  updateCachedItem(queryClient, {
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
  for (const queryKey of [POSTS_KEY, COMMENTS_KEY]) {
    for (const query of findFetchingQueries(queryClient, queryKey)) {
      query.promise?.then(applyLikeState, applyLikeState);
    }
  }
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
