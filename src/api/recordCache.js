import { mergeItems, rewindList } from './recordPages';

export const getListKey = (entity, path, params) => ['list', entity, path, params];
export const getRecordKey = (entity, id) => ['record', entity, id];

/** Returns the newest cached copy of every record of `entity`, from all its lists and details. */
export function listCachedRecords(queryClient, entity) {
  const cache = queryClient.getQueryCache();
  const queries = [
    ...cache.findAll({ queryKey: ['list', entity] }),
    ...cache.findAll({ queryKey: ['record', entity] }),
  ];
  const records = queries
    .filter(({ state }) => state.data && state.error?.status !== 404)
    .sort((first, second) => first.state.dataUpdatedAt - second.state.dataUpdatedAt)
    .flatMap(({ state }) => state.data.items ?? [state.data]);
  return mergeItems([], records);
}

/** Returns the `syncedAt` of the most recently synced list of `entity`, or undefined without one. */
export function getLatestSyncedAt(queryClient, entity) {
  const instants = queryClient
    .getQueriesData({ queryKey: ['list', entity] })
    .map(([, list]) => list?.syncedAt);
  return instants.filter(Boolean).sort((first, second) => Date.parse(second) - Date.parse(first))[0];
}

/** Writes a patch (see `src/offline/patches.js`) that the server has accepted into the cache. */
export function writePatch(queryClient, { entity, id, values, base, isDeleted, syncedAt }) {
  queryClient.setQueriesData({ queryKey: ['list', entity] }, (list) => {
    if (!list) return list;
    if (isDeleted) return { ...list, items: mergeItems(list.items, [], [id]) };
    const record = list.items.find((item) => item.id === id) ?? base;
    if (!record) return list;
    return rewindList({ ...list, items: mergeItems(list.items, [{ ...record, ...values }]) }, syncedAt);
  });
  if (isDeleted) {
    queryClient.removeQueries({ queryKey: getRecordKey(entity, id) });
    return;
  }
  queryClient.setQueryData(getRecordKey(entity, id), (cached) => {
    const record = cached ?? base;
    return record && { ...record, ...values };
  });
}
