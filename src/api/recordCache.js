import { mergeItems } from './recordPages';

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

/** Writes a patch (see `src/offline/patches.js`) that the server has accepted into the cache. */
export function writePatch(queryClient, { entity, id, values, base, isDeleted }) {
  queryClient.setQueriesData({ queryKey: ['list', entity] }, (list) => {
    if (!list) return list;
    if (isDeleted) return { ...list, items: mergeItems(list.items, [], [id]) };
    const record = list.items.find((item) => item.id === id) ?? base;
    return record ? { ...list, items: mergeItems(list.items, [{ ...record, ...values }]) } : list;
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
