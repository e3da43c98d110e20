import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { toLocalDate } from '../lib/dates';
import { applyPatches } from '../offline/patches';
import { usePatches } from '../offline/usePatches';
import { useRuntime } from '../runtime/RuntimeContext';
import { useSession } from '../runtime/useSession';
import { getListKey, listCachedRecords } from './recordCache';
import { appendPage, syncList } from './recordPages';
import { useScreenQuery } from './useScreenQuery';

const PAGE_SIZE = 200;
const NO_ITEMS = [];

/**
 * Reads a list route: cached, kept current with `since`, and with the waiting changes applied.
 *
 * @param {object} options
 * @param {string} options.entity The server's name of the records, as in live updates.
 * @param {(record, params) => boolean} [options.matches] The server's filter for `params`, repeated here
 *   so that it also holds offline. It is required with `params`, and must be a stable function.
 * @param {(first, second) => number} options.compare The sort order; a stable function.
 * @param {boolean} [options.loadsAllPages] For lists of bounded size that must be whole offline.
 * @param {string[]} [options.dependsOn] Further entities whose changes update this list.
 * @returns `items` (undefined until there is something to show), `data` (the server's answer, for
 *   further fields such as counts), `hasMore`, `loadMore`, `error` and `refresh`.
 */
export function useRecordList({
  entity,
  path,
  params = {},
  matches,
  compare,
  loadsAllPages,
  dependsOn = [],
  ...options
}) {
  const { api, clock } = useRuntime();
  const { timeZone } = useSession();
  const queryClient = useQueryClient();
  const patches = usePatches(entity);
  const queryKey = getListKey(entity, path, params);

  const fetchPage = (pageParams, signal) =>
    api.get(path, { params: { ...params, ...pageParams, limit: PAGE_SIZE }, signal });
  const query = useScreenQuery({
    queryKey,
    queryFn: ({ signal }) =>
      syncList({
        getCachedList: () => queryClient.getQueryData(queryKey),
        fetchPage: (pageParams) => fetchPage(pageParams, signal),
        today: toLocalDate(clock.getNow(), timeZone),
        loadsAllPages,
      }),
    meta: { entities: [entity, ...dependsOn] },
    ...options,
  });

  const nextCursor = query.data?.nextCursor;
  const nextPage = useMutation({
    networkMode: 'always',
    gcTime: 0,
    async mutationFn({ listKey, cursor }) {
      const page = await fetchPage({ cursor });
      queryClient.setQueryData(listKey, (list) =>
        list?.nextCursor === cursor ? appendPage(list, page) : list,
      );
    },
  });

  function loadMore() {
    if (nextCursor && !nextPage.isPending) nextPage.mutate({ listKey: queryKey, cursor: nextCursor });
  }

  const storedItems = query.data?.items ?? (query.isUnsent ? NO_ITEMS : undefined);
  const paramsJson = JSON.stringify(params);
  const items = useMemo(() => {
    const filter = JSON.parse(paramsJson);
    // Without an answer for these params, the entity's other cached lists are searched.
    const stored = storedItems ?? listCachedRecords(queryClient, entity);
    const visible = applyPatches(stored, patches).filter((record) => !matches || matches(record, filter));
    return storedItems || visible.length > 0 ? visible.sort(compare) : undefined;
  }, [compare, entity, matches, paramsJson, patches, queryClient, storedItems]);

  return { ...query, items, hasMore: Boolean(nextCursor), loadMore, loadMoreError: nextPage.error };
}
