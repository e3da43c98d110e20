import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import { isShown, isWaiting } from './changeStatus';
import { applyPatches } from './patches';

/** Returns the changes that affect `entity` and are not in the cached data yet, oldest first. */
export function useShownChanges(entity) {
  return useSelector(
    (state) => state.queue.filter((change) => isShown(change) && change.entities.includes(entity)),
    shallowEqual,
  );
}

export function usePatches(entity) {
  const changes = useShownChanges(entity);
  return useMemo(
    () =>
      changes.flatMap((change) =>
        change.patches
          .filter((patch) => patch.entity === entity)
          .map((patch) => ({ ...patch, isPendingSync: isWaiting(change) })),
      ),
    [changes, entity],
  );
}

/**
 * Applies the waiting changes to `records` of `entity` that came from `useApiQuery`. The result also
 * holds records created or edited elsewhere, so filter it again.
 */
export function usePatchedRecords(entity, records) {
  const patches = usePatches(entity);
  return useMemo(() => records && applyPatches(records, patches), [patches, records]);
}
