import { createFetchingQuery } from '../test/queries';
import { invalidateQueries } from './invalidation';

test('refetches a query that is invalidated during its initial fetch', async () => {
  const { queryClient, queryKey, resolveFetch } = createFetchingQuery();

  invalidateQueries(queryClient, { queryKey });

  await resolveFetch(0, 'stale');
  await resolveFetch(1, 'current');
  expect(queryClient.getQueryData(queryKey)).toBe('current');
});

test("keeps a query invalidated with refetchType 'none' after an older reply", async () => {
  const { queryClient, queryKey, resolveFetch } = createFetchingQuery({
    initialData: 'cached',
  });

  invalidateQueries(queryClient, { queryKey, refetchType: 'none' });

  await resolveFetch(0, 'stale');
  expect(queryClient.getQueryState(queryKey)).toMatchObject({
    isInvalidated: true,
    fetchStatus: 'idle',
  });
});

test('restarts a refetch only once', async () => {
  const { queryClient, queryKey, resolveFetch, getFetchCount } =
    createFetchingQuery({ initialData: 'cached' });

  invalidateQueries(queryClient, { queryKey });

  await resolveFetch(0, 'stale');
  await resolveFetch(1, 'current');
  expect(getFetchCount()).toBe(2);
});
