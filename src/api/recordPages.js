// A cached list is the server's answer `{ items, nextCursor, syncedAt, ... }` for all pages loaded so
// far, plus `loadedOn`, the company's date of its last full load.

/** Returns `items` with `changedItems` replacing or following them, and without `deletedIds`. */
export function mergeItems(items, changedItems, deletedIds = []) {
  if (changedItems.length === 0 && deletedIds.length === 0) return items;
  const itemsById = new Map(items.map((item) => [item.id, item]));
  deletedIds.forEach((id) => itemsById.delete(id));
  changedItems.forEach((item) => itemsById.set(item.id, item));
  return [...itemsById.values()];
}

/** Makes the next sync of `list` repeat the changes since `syncedAt`, if that is given and earlier. */
export function rewindList(list, syncedAt) {
  return Date.parse(syncedAt) < Date.parse(list.syncedAt) ? { ...list, syncedAt } : list;
}

/** The list is then only as current as the oldest of its pages. */
export function appendPage(list, page) {
  return rewindList(
    { ...list, items: mergeItems(list.items, page.items), nextCursor: page.nextCursor },
    page.syncedAt,
  );
}

async function fetchFromStart({ fetchPage, today, loadsAllPages }) {
  let list = { ...(await fetchPage({})), loadedOn: today };
  while (loadsAllPages && list.nextCursor)
    list = appendPage(list, await fetchPage({ cursor: list.nextCursor }));
  return list;
}

/**
 * Brings a list up to date with `since`. It loads from the start if nothing is cached, if the
 * changes exceed one page, and once a day, for fields such as `overdue` that depend on the date.
 */
export async function syncList({ getCachedList, fetchPage, today, loadsAllPages }) {
  const before = getCachedList();
  if (before?.loadedOn === today) {
    const changes = await fetchPage({ since: before.syncedAt });
    // A page or a saved record may have been added while the request was under way.
    const cached = getCachedList() ?? before;
    if (!changes.nextCursor) {
      const items = mergeItems(cached.items, changes.items, changes.deletedIds);
      return { ...changes, items, deletedIds: [], nextCursor: cached.nextCursor, loadedOn: today };
    }
  }
  return fetchFromStart({ fetchPage, today, loadsAllPages });
}
