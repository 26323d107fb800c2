import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { invalidateQueryKeys } from './hooks';

test('refetches a query that is invalidated during its initial fetch', async () => {
  const queryClient = new QueryClient();
  const queryKey = ['comments'];
  const queryFn = jest
    .fn()
    .mockResolvedValueOnce('stale')
    .mockResolvedValue('current');
  new QueryObserver(queryClient, {
    queryKey,
    queryFn,
    gcTime: Infinity,
  }).subscribe(() => {});

  invalidateQueryKeys(queryClient, [queryKey]);

  await waitFor(() =>
    expect(queryClient.getQueryData(queryKey)).toBe('current'),
  );
});
