import { useMemo } from 'react';

import { useRecordList } from '../../../api';
import { compareByName } from '../../../lib/search';

const DIRECTORY_STALE_TIME_MS = 30_000;

/** The whole member directory, inactive and former members included. */
export function useMembers() {
  return useRecordList({
    entity: 'member',
    path: '/members',
    compare: compareByName,
    loadsAllPages: true,
    staleTime: DIRECTORY_STALE_TIME_MS,
  });
}

/** Returns `getMemberName(id)`, which gives "" until the directory has loaded. Call it per list, not per row. */
export function useMemberNames() {
  const { items } = useMembers();
  return useMemo(() => {
    const namesById = new Map(items?.map(({ id, name }) => [id, name]));
    return (id) => namesById.get(id) ?? '';
  }, [items]);
}
