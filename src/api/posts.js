import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { PROFILES_KEY } from './account';
import { prependCachedItem, removeCachedItem } from './cachedItems';
import { useApi } from './context';
import { ignoreNotFound } from './errors';
import { useApiMutation, useApiQuery, usePagedQuery } from './hooks';
import { invalidateQueries } from './invalidation';
import {
  cachePost,
  findListedPost,
  POST_DETAIL_KEY,
  POST_LIST_KEY,
  setCachedLikeState,
} from './postCache';

function hasFailed(query) {
  return query.state.status === 'error';
}

/** The Square. It is not refetched while the member reads; `useHasNewPosts` reports when it is outdated. */
export function useFeed(type) {
  return usePagedQuery({
    queryKey: POST_LIST_KEY,
    path: '/posts',
    params: { type },
    refetchOnWindowFocus: hasFailed,
    refetchOnReconnect: hasFailed,
    meta: { isPinned: !type },
  });
}

/** Returns true once another member has posted to the feed of `type` after `fetchedAt`. */
export function useHasNewPosts({ type, fetchedAt }) {
  const { socket } = useApi();
  const [outdatedFetchTime, setOutdatedFetchTime] = useState(null);

  useEffect(() => {
    if (!fetchedAt) {
      return undefined;
    }
    function watchFeed() {
      socket.emit('feed:watch', { type, fetchedAt }, ({ data }) => {
        if (data?.hasNewPosts) {
          setOutdatedFetchTime(fetchedAt);
        }
      });
    }
    function handleNewPost(post) {
      if (!type || post.type === type) {
        setOutdatedFetchTime(fetchedAt);
      }
    }
    if (socket.connected) {
      watchFeed();
    }
    socket.on('connect', watchFeed).on('feed:new', handleNewPost);
    return () =>
      socket.off('connect', watchFeed).off('feed:new', handleNewPost);
  }, [socket, type, fetchedAt]);

  return outdatedFetchTime === fetchedAt;
}

export function useMemberPosts({ authorId, type }) {
  return usePagedQuery({
    queryKey: POST_LIST_KEY,
    path: '/posts',
    params: { authorId, type },
  });
}

function usePostQuery(postId, options) {
  return useApiQuery({
    queryKey: [...POST_DETAIL_KEY, postId],
    path: `/posts/${postId}`,
    ...options,
  });
}

export function useEditablePost(postId) {
  return usePostQuery(postId, { staleTime: 0 });
}

/** Returns a post without a request: first from a cached list, then as `useComments` fetches it. */
export function useCachedPost(postId) {
  const queryClient = useQueryClient();
  return usePostQuery(postId, {
    enabled: false,
    initialData: () => findListedPost(queryClient, postId),
  }).data;
}

/** Shows the member's newly created `post` in the lists to which it belongs. */
export function addCreatedPost(queryClient, post) {
  if (post.roomId) {
    return;
  }
  prependCachedItem(queryClient, {
    queryKey: POST_LIST_KEY,
    newItem: post,
    matchesParams: ({ type = post.type, authorId = post.authorId }) =>
      type === post.type && authorId === post.authorId,
  });
  invalidateQueries(queryClient, {
    queryKey: [...PROFILES_KEY, post.authorId],
  });
}

export function useUpdatePost(postId) {
  const queryClient = useQueryClient();
  return useApiMutation({
    sendRequest: (client, values) => client.patch(`/posts/${postId}`, values),
    onSuccess: post => cachePost(queryClient, post),
    invalidatedKeys: [PROFILES_KEY],
  });
}

export function useDeletePost() {
  const queryClient = useQueryClient();
  return useApiMutation({
    sendRequest: (client, postId) =>
      client.delete(`/posts/${postId}`).catch(ignoreNotFound),
    onSuccess: (response, itemId) =>
      removeCachedItem(queryClient, { queryKey: POST_LIST_KEY, itemId }),
    invalidatedKeys: [PROFILES_KEY],
  });
}

/** The mutation takes the post as it is displayed, and inverts its `isLiked` immediately. */
export function useToggleLike() {
  const queryClient = useQueryClient();
  return useApiMutation({
    sendRequest: (client, { id, isLiked }) =>
      isLiked
        ? client.delete(`/posts/${id}/like`)
        : client.put(`/posts/${id}/like`, {}),
    // Requests of one scope are sent in order, so the last one determines the stored value.
    scope: { id: 'likes' },
    onMutate: ({ id, isLiked, likeCount }) =>
      setCachedLikeState(queryClient, id, {
        isLiked: !isLiked,
        likeCount: likeCount + (isLiked ? -1 : 1),
      }),
    onError: (error, { id, isLiked, likeCount }) =>
      setCachedLikeState(queryClient, id, { isLiked, likeCount }),
  });
}
