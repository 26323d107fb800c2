import { useIsFocused } from '@react-navigation/native';
import {
  hashKey,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useApi } from './context';
import { invalidateQueryKeys } from './invalidation';

const TAB_LIST_STALE_TIME_MS = 2 * 60 * 1000;

/** Fetches `path`. `params` become the query string and the last element of the query key. */
export function useApiQuery({ queryKey, path, params = {}, ...options }) {
  const { client } = useApi();
  return useQuery({
    queryKey: [...queryKey, params],
    queryFn: ({ signal }) => client.get(path, { params, signal }),
    ...options,
  });
}

/** Fetches an `{ items, nextCursor }` list page by page. Pass the result to `PagedList`. */
export function usePagedQuery({ queryKey, path, params = {}, ...options }) {
  const { client } = useApi();
  const queryClient = useQueryClient();
  const fullQueryKey = [...queryKey, params];
  const {
    data,
    dataUpdatedAt,
    error,
    isPaused,
    isFetching,
    hasNextPage,
    isFetchingNextPage,
    isFetchNextPageError,
    fetchNextPage,
    refetch,
  } = useInfiniteQuery({
    queryKey: fullQueryKey,
    queryFn: ({ pageParam, signal }) =>
      client.get(path, { params: { ...params, cursor: pageParam }, signal }),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    ...options,
  });

  // A plain refetch would download every loaded page again.
  function refetchFirstPage() {
    queryClient.setQueryData(
      fullQueryKey,
      current =>
        current && { pages: current.pages.slice(0, 1), pageParams: [null] },
      { updatedAt: dataUpdatedAt },
    );
    return refetch();
  }

  return {
    queryHash: hashKey(fullQueryKey),
    data,
    firstPage: data?.pages[0],
    dataUpdatedAt,
    error,
    isPaused,
    isFetching,
    hasNextPage,
    isFetchingNextPage,
    isFetchNextPageError,
    fetchNextPage,
    refetch: refetchFirstPage,
  };
}

/** A `usePagedQuery` for a tab, which never unmounts. It refetches when the member returns to a stale list. */
export function useTabListQuery(options) {
  return usePagedQuery({
    subscribed: useIsFocused(),
    staleTime: TAB_LIST_STALE_TIME_MS,
    ...options,
  });
}

/**
 * Runs `sendRequest(client, variables)`, then invalidates `invalidatedKeys`. It does so after a failure too:
 * a conflict means that the cache is stale, and a lost reply may hide a success.
 */
export function useApiMutation({
  sendRequest,
  invalidatedKeys = [],
  ...options
}) {
  const { client } = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: variables => sendRequest(client, variables),
    onSettled: () => invalidateQueryKeys(queryClient, invalidatedKeys),
    ...options,
  });
}
