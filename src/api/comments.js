import { useQueryClient } from '@tanstack/react-query';
import {
  findListedItem,
  prependCachedItem,
  removeCachedItem,
  updateCachedItem,
} from './cachedItems';
import { useApi } from './context';
import { ignoreNotFound } from './errors';
import { useApiMutation, usePagedQuery } from './hooks';
import { adjustCommentCount, cachePost, COMMENTS_KEY } from './postCache';

/** Lists the comments of a post. The first page also refreshes the result of `useCachedPost`. */
export function useComments(postId) {
  const { client } = useApi();
  const queryClient = useQueryClient();
  return usePagedQuery({
    queryKey: [...COMMENTS_KEY, postId],
    async queryFn({ pageParam: cursor, signal }) {
      const { post, ...page } = await client.get(`/posts/${postId}/comments`, {
        params: { cursor },
        signal,
      });
      if (post) {
        cachePost(queryClient, post);
      }
      return page;
    },
  });
}

export function useCreateComment(postId) {
  const queryClient = useQueryClient();
  return useApiMutation({
    sendRequest: (client, values) =>
      client.post(`/posts/${postId}/comments`, values),
    onSuccess(newItem) {
      const queryKey = [...COMMENTS_KEY, postId];
      // A retry can return a comment that a refetch has already listed and counted.
      if (!findListedItem(queryClient, { queryKey, itemId: newItem.id })) {
        prependCachedItem(queryClient, { queryKey, newItem });
        adjustCommentCount(queryClient, postId, 1);
      }
    },
  });
}

export function useUpdateComment() {
  const queryClient = useQueryClient();
  return useApiMutation({
    sendRequest: (client, { id, body }) =>
      client.patch(`/comments/${id}`, { body }),
    onSuccess: changes =>
      updateCachedItem(queryClient, {
        queryKey: COMMENTS_KEY,
        itemId: changes.id,
        changes,
      }),
  });
}

export function useDeleteComment() {
  const queryClient = useQueryClient();
  return useApiMutation({
    sendRequest: (client, comment) =>
      client.delete(`/comments/${comment.id}`).catch(ignoreNotFound),
    onSuccess(response, { id: itemId, postId }) {
      removeCachedItem(queryClient, { queryKey: COMMENTS_KEY, itemId });
      adjustCommentCount(queryClient, postId, -1);
    },
  });
}
