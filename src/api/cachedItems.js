// These functions edit cached items in place, because a refetch would download every loaded page again.
// They use setState, which keeps the fetch time and staleness that setQueryData would reset.
import { restartFetches } from './invalidation';

function findLoadedLists(queryClient, queryKey) {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey, predicate: query => Boolean(query.state.data) });
}

function updatePages(query, getItems) {
  const { data } = query.state;
  const pages = data.pages.map((page, pageIndex) => ({
    ...page,
    items: getItems(page.items, pageIndex),
  }));
  query.setState({ data: { ...data, pages } });
}

/** Returns `{ item, fetchedAt }` from the first cached list under `queryKey` that holds `itemId`, or null. */
export function findListedItem(queryClient, { queryKey, itemId }) {
  for (const { state } of findLoadedLists(queryClient, queryKey)) {
    const item = state.data.pages
      .flatMap(page => page.items)
      .find(({ id }) => id === itemId);
    if (item) {
      return { item, fetchedAt: state.dataUpdatedAt };
    }
  }
  return null;
}

/** Puts `newItem` at the top of each list under `queryKey` whose request parameters pass `matchesParams`. */
export function prependCachedItem(
  queryClient,
  { queryKey, newItem, matchesParams = () => true },
) {
  const lists = findLoadedLists(queryClient, queryKey).filter(query =>
    matchesParams(query.queryKey.at(-1)),
  );
  for (const query of lists) {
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

/** Merges `changes` into the item with `itemId` in every cached list and detail under `queryKey`. */
export function mergeCachedItem(queryClient, { queryKey, itemId, changes }) {
  function updateItem(item) {
    return item.id === itemId ? { ...item, ...changes } : item;
  }
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const { data } = query.state;
    if (data?.pages) {
      updatePages(query, items => items.map(updateItem));
    } else if (data?.id === itemId) {
      query.setState({ data: updateItem(data) });
    }
  }
}

/** `mergeCachedItem` for a change that the server has stored, which a restarted fetch therefore includes. */
export function updateCachedItem(queryClient, update) {
  mergeCachedItem(queryClient, update);
  restartFetches(queryClient, update.queryKey);
}
