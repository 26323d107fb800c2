import { QueryClient, QueryObserver } from '@tanstack/react-query';

/**
 * Returns an observed query whose fetch is in flight. `resolveFetch(index, data)` answers the fetch with that index,
 * and waits until the cache has processed the reply.
 */
export function createFetchingQuery({ initialData } = {}) {
  const queryClient = new QueryClient();
  const queryKey = ['items', {}];
  const resolvers = [];
  new QueryObserver(queryClient, {
    queryKey,
    queryFn: () => new Promise(resolve => resolvers.push(resolve)),
    initialData,
    gcTime: Infinity,
  }).subscribe(() => {});

  return {
    queryClient,
    queryKey,
    getFetchCount: () => resolvers.length,
    resolveFetch(index, data) {
      resolvers[index](data);
      return new Promise(resolve => setTimeout(resolve));
    },
  };
}
