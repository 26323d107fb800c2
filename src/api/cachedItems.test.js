import { createFetchingQuery } from '../test/queries';
import {
  prependCachedItem,
  removeCachedItem,
  updateCachedItem,
} from './cachedItems';

function buildList(items) {
  return { pages: [{ items }] };
}

test('an older reply does not undo an update', async () => {
  const order = { id: 'a', status: 'paid' };
  const { queryClient, queryKey, resolveFetch } = createFetchingQuery({
    initialData: order,
  });

  updateCachedItem(queryClient, {
    queryKey,
    itemId: 'a',
    changes: { status: 'shipped' },
  });

  await resolveFetch(0, order);
  expect(queryClient.getQueryData(queryKey).status).toBe('shipped');
});

test('an older reply does not restore a removed item', async () => {
  const list = buildList([{ id: 'a' }, { id: 'b' }]);
  const { queryClient, queryKey, resolveFetch } = createFetchingQuery({
    initialData: list,
  });

  removeCachedItem(queryClient, { queryKey, itemId: 'a' });

  await resolveFetch(0, list);
  expect(queryClient.getQueryData(queryKey)).toEqual(buildList([{ id: 'b' }]));
});

test('an older reply does not drop a prepended item', async () => {
  const list = buildList([{ id: 'a' }]);
  const { queryClient, queryKey, resolveFetch } = createFetchingQuery({
    initialData: list,
  });

  prependCachedItem(queryClient, { queryKey, newItem: { id: 'b' } });

  await resolveFetch(0, list);
  expect(queryClient.getQueryData(queryKey)).toEqual(
    buildList([{ id: 'b' }, { id: 'a' }]),
  );
});

test('an update of an idle query sends no request', async () => {
  const { queryClient, queryKey, resolveFetch, getFetchCount } =
    createFetchingQuery();
  await resolveFetch(0, { id: 'a', status: 'paid' });

  updateCachedItem(queryClient, {
    queryKey,
    itemId: 'a',
    changes: { status: 'shipped' },
  });

  expect(getFetchCount()).toBe(1);
});
