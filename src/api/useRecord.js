import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { applyPatches } from '../offline/patches';
import { usePatches } from '../offline/usePatches';
import { useRuntime } from '../runtime/RuntimeContext';
import { getRecordKey, listCachedRecords } from './recordCache';
import { useScreenQuery } from './useScreenQuery';

/**
 * Reads `GET {path}/{id}` with the waiting changes applied. Until that answers, and offline, `data`
 * is the record's copy in any cached list. Nothing is read while `id` is undefined or null.
 */
export function useRecord({ entity, path, id, dependsOn = [], pollInterval }) {
  const { api } = useRuntime();
  const queryClient = useQueryClient();
  const patches = usePatches(entity);
  const query = useScreenQuery({
    queryKey: getRecordKey(entity, id),
    queryFn: ({ signal }) => api.get(`${path}/${id}`, { signal }),
    meta: { entities: [entity, ...dependsOn] },
    isEnabled: Boolean(id),
    pollInterval,
  });

  const isMissing = query.error?.status === 404;
  const data = useMemo(() => {
    if (!id || isMissing) return undefined;
    const stored = query.data ? [query.data] : listCachedRecords(queryClient, entity);
    return applyPatches(stored, patches).find((record) => record.id === id);
  }, [entity, id, isMissing, patches, query.data, queryClient]);

  return { ...query, data };
}
