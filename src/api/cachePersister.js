import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAccountStorageKey, listStorageKeys } from './accountStorage';

const WRITE_DELAY_MS = 500;
const MAX_QUERY_COUNT = 200;
const MAX_PAGE_COUNT = 3;
// In UTF-16 code units of at most 3 UTF-8 bytes each. Android cannot read a value over about 2 MB.
const MAX_ENTRY_LENGTH = 500_000;
const MAX_TOTAL_LENGTH = 3_000_000;

function trimPages(data) {
  if (!data?.pages) {
    return data;
  }
  return {
    pages: data.pages.slice(0, MAX_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
  };
}

function serializeQuery({ queryKey, queryHash, meta, state }) {
  // A restored query shows immediately and is refetched when the network allows.
  const restoredState = {
    data: trimPages(state.data),
    dataUpdatedAt: state.dataUpdatedAt,
    status: 'success',
    isInvalidated: true,
  };
  return JSON.stringify({
    queryKey,
    queryHash,
    meta,
    state: {
      ...state,
      ...restoredState,
      error: null,
      fetchFailureReason: null,
    },
  });
}

function compareByRetention(first, second) {
  const pinOrder =
    Number(Boolean(second.meta?.isPinned)) -
    Number(Boolean(first.meta?.isPinned));
  return pinOrder || second.state.dataUpdatedAt - first.state.dataUpdatedAt;
}

/**
 * A React Query persister that stores each query of `userId` under its own key and writes only the changed
 * ones. Over the bounds it drops the least recently fetched, and last those with `meta.isPinned`.
 */
export function createCachePersister(userId) {
  const keyPrefix = getAccountStorageKey(userId, 'query:');
  let storedEntries = new Map();
  let latestQueries = [];
  let writeTimer = null;
  let isRemoved = false;

  function selectEntries() {
    const entries = new Map();
    let totalLength = 0;
    for (const query of [...latestQueries]
      .sort(compareByRetention)
      .slice(0, MAX_QUERY_COUNT)) {
      const key = keyPrefix + query.queryHash;
      const { data, dataUpdatedAt } = query.state;
      const storedEntry = storedEntries.get(key);
      const isUnchanged =
        storedEntry?.data === data &&
        storedEntry.dataUpdatedAt === dataUpdatedAt;
      const entry = isUnchanged
        ? storedEntry
        : { data, dataUpdatedAt, json: serializeQuery(query) };
      if (
        entry.json.length <= MAX_ENTRY_LENGTH &&
        totalLength + entry.json.length <= MAX_TOTAL_LENGTH
      ) {
        entries.set(key, entry);
        totalLength += entry.json.length;
      }
    }
    return entries;
  }

  async function writeChanges() {
    const entries = selectEntries();
    const removedKeys = [...storedEntries.keys()].filter(
      key => !entries.has(key),
    );
    const changedEntries = [...entries].filter(
      ([key, entry]) => storedEntries.get(key) !== entry,
    );
    storedEntries = entries;
    writeTimer = null;
    await Promise.all([
      AsyncStorage.removeMany(removedKeys),
      AsyncStorage.setMany(
        Object.fromEntries(
          changedEntries.map(([key, entry]) => [key, entry.json]),
        ),
      ),
    ]);
  }

  function cancelWrite() {
    clearTimeout(writeTimer);
    writeTimer = null;
  }

  return {
    cancelWrite,

    persistClient({ clientState }) {
      if (!isRemoved) {
        latestQueries = clientState.queries;
        writeTimer ??= setTimeout(writeChanges, WRITE_DELAY_MS);
      }
    },

    async restoreClient() {
      const values = await AsyncStorage.getMany(
        await listStorageKeys(keyPrefix),
      );
      storedEntries = new Map(Object.keys(values).map(key => [key, null]));
      const queries = Object.values(values).map(json => JSON.parse(json));
      return {
        buster: '',
        timestamp: Date.now(),
        clientState: { queries, mutations: [] },
      };
    },

    async removeClient() {
      isRemoved = true;
      cancelWrite();
      await AsyncStorage.removeMany(await listStorageKeys(keyPrefix));
    },
  };
}
