import { findListedPost, POST_LIST_KEY, setCachedLikeState } from './postCache';
import { createQueryClient } from './queryClient';

test('a like survives a fetch that was already in flight', async () => {
  const queryClient = createQueryClient();
  const queryKey = [...POST_LIST_KEY, {}];
  const data = { pages: [{ items: [{ id: 'a', isLiked: false }] }] };
  queryClient.setQueryData(queryKey, data);
  const pendingFetch = queryClient.fetchQuery({
    queryKey,
    queryFn: async () => data,
    staleTime: 0,
  });

  setCachedLikeState(queryClient, 'a', { isLiked: true });
  await pendingFetch;

  expect(findListedPost(queryClient, 'a').isLiked).toBe(true);
});
