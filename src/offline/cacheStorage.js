import AsyncStorage from '@react-native-async-storage/async-storage';
import debounce from 'lodash.debounce';

const KEY_PREFIX = 'cache/1/';
const WRITE_DELAY_MS = 300;
// Android allows 2 MB per entry and 6 MB in all, and the queue needs room too.
const MAX_ENTRY_BYTES = 1_500_000;
const MAX_TOTAL_BYTES = 4_000_000;

const countBytes = (text) => new TextEncoder().encode(text).length;

const isSearch = (queryKey) => queryKey.some((part) => typeof part?.search === 'string');

/** What a poll must change for the entry to be written again: a list's rows, or the whole answer. */
const getContent = (data) => data?.items ?? data;

/** Mirrors each query into its own AsyncStorage entry, and drops the oldest beyond the size limit. */
export function createCacheStorage(queryClient) {
  // Ordered from the least to the most recently used.
  const entriesByKey = new Map();
  const changedQueries = new Set();

  async function restore() {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    const stored = (await AsyncStorage.multiGet(keys)).map(([key, json]) => ({
      key,
      byteCount: countBytes(json),
      ...JSON.parse(json),
    }));
    stored.sort((first, second) => first.updatedAt - second.updatedAt);
    for (const { key, byteCount, queryKey, data, updatedAt } of stored) {
      queryClient.setQueryData(queryKey, data, { updatedAt });
      entriesByKey.set(key, { byteCount, content: getContent(data) });
    }
  }

  async function evictOldest() {
    let totalBytes = [...entriesByKey.values()].reduce((sum, entry) => sum + entry.byteCount, 0);
    for (const [key, entry] of entriesByKey) {
      if (totalBytes <= MAX_TOTAL_BYTES) return;
      totalBytes -= entry.byteCount;
      entriesByKey.delete(key);
      await AsyncStorage.removeItem(key);
    }
  }

  async function writeQuery(query) {
    const { queryKey, queryHash, state } = query;
    const key = KEY_PREFIX + queryHash;
    const previous = entriesByKey.get(key);
    entriesByKey.delete(key);
    if (state.data === undefined || queryClient.getQueryCache().get(queryHash) !== query) {
      await AsyncStorage.removeItem(key);
      return;
    }
    if (previous) entriesByKey.set(key, previous);
    const content = getContent(state.data);
    if (previous?.content === content) return;
    const json = JSON.stringify({ queryKey, data: state.data, updatedAt: state.dataUpdatedAt });
    // A list that has outgrown the limit keeps its earlier, shorter copy, which `since` brings up to date.
    if (countBytes(json) > MAX_ENTRY_BYTES) return;
    entriesByKey.set(key, { byteCount: countBytes(json), content });
    await Promise.all([evictOldest(), AsyncStorage.setItem(key, json)]);
  }

  const scheduleWrite = debounce(
    () => {
      // A failed write costs only the offline copy of data that the server still has.
      changedQueries.forEach((query) => writeQuery(query).catch(() => {}));
      changedQueries.clear();
    },
    WRITE_DELAY_MS,
    { maxWait: WRITE_DELAY_MS },
  );

  /** Starts mirroring. Returns the function that stops it. */
  function start() {
    const unsubscribe = queryClient.getQueryCache().subscribe(({ type, action, query }) => {
      if ((type === 'removed' || action?.type === 'success') && !isSearch(query.queryKey)) {
        changedQueries.add(query);
        scheduleWrite();
      }
    });
    return () => {
      unsubscribe();
      scheduleWrite.cancel();
    };
  }

  async function clear() {
    changedQueries.clear();
    entriesByKey.clear();
    await AsyncStorage.multiRemove(
      (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('cache/')),
    );
  }

  return { restore, start, clear };
}
