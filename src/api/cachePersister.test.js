import AsyncStorage from '@react-native-async-storage/async-storage';
import { createCachePersister } from './cachePersister';

jest.useFakeTimers();
beforeEach(() => AsyncStorage.clear());

function buildQuery(index, overrides) {
  return {
    queryKey: [index],
    queryHash: `[${index}]`,
    state: { data: { index }, dataUpdatedAt: index },
    ...overrides,
  };
}

async function persistQueries(userId, queries) {
  createCachePersister(userId).persistClient({ clientState: { queries } });
  await jest.runAllTimersAsync();
}

async function restoreQueries(userId) {
  return (await createCachePersister(userId).restoreClient()).clientState
    .queries;
}

test('keeps the 200 most recently fetched queries', async () => {
  await persistQueries(
    'user-1',
    Array.from({ length: 250 }, (value, index) => buildQuery(index)),
  );

  const indexes = (await restoreQueries('user-1')).map(
    query => query.queryKey[0],
  );

  expect([indexes.length, Math.min(...indexes)]).toEqual([200, 50]);
});

test('keeps a pinned query that is older than the rest', async () => {
  await persistQueries(
    'user-1',
    Array.from({ length: 250 }, (value, index) =>
      buildQuery(index, { meta: { isPinned: index === 0 } }),
    ),
  );

  expect(
    (await restoreQueries('user-1')).map(query => query.queryHash),
  ).toContain('[0]');
});

test('keeps the first three pages of a list', async () => {
  await persistQueries('user-1', [
    buildQuery(0, {
      state: {
        data: { pages: [1, 2, 3, 4], pageParams: [null, 'b', 'c', 'd'] },
      },
    }),
  ]);

  const [query] = await restoreQueries('user-1');

  expect(query.state.data).toEqual({
    pages: [1, 2, 3],
    pageParams: [null, 'b', 'c'],
  });
});

test("does not restore another account's queries", async () => {
  await persistQueries('user-1', [buildQuery(0)]);

  expect(await restoreQueries('user-2')).toEqual([]);
});
