// The reply of a fetch in flight may predate a change. These functions keep it from hiding that change.

function findFetchingQueries(queryClient, filters) {
  return queryClient
    .getQueryCache()
    .findAll({ ...filters, fetchStatus: 'fetching' });
}

/** Calls `callback` after each fetch in flight under `queryKey` has ended. */
export function runAfterFetches(queryClient, queryKey, callback) {
  for (const query of findFetchingQueries(queryClient, { queryKey })) {
    query.promise?.then(callback, callback);
  }
}

/**
 * Replaces `queryClient.invalidateQueries`, which leaves a fetch running if it is the query's first or `refetchType`
 * is 'none', and then treats its reply as fresh. Such a query is invalidated again once its reply has arrived.
 */
export function invalidateQueries(queryClient, { refetchType, ...filters }) {
  for (const query of findFetchingQueries(queryClient, filters)) {
    const queryFilters = { queryKey: query.queryKey, exact: true, refetchType };
    query.promise?.then(
      () => queryClient.invalidateQueries(queryFilters),
      // A fetch that is restarted or fails stores no reply.
      () => {},
    );
  }
  queryClient.invalidateQueries({ ...filters, refetchType });
}

export function invalidateQueryKeys(queryClient, queryKeys) {
  for (const queryKey of queryKeys) {
    invalidateQueries(queryClient, { queryKey });
  }
}

/**
 * Call it after editing the cache under `queryKey`, so that an older reply does not undo the edit.
 * `cancelQueries` would undo it too, because it reverts a query to its state before the fetch.
 */
export function restartFetches(queryClient, queryKey) {
  invalidateQueries(queryClient, { queryKey, fetchStatus: 'fetching' });
}
