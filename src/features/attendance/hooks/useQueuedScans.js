import { useMemo } from 'react';

import { isWaiting, useShownChanges } from '../../../offline';
import { parsePayload } from '../../site';
import { WORK_SESSION_ENTITY } from './useAttendanceQueries';

export const SCAN_URL = '/attendance/scan';

/** Returns the scans that the cached data may lack, oldest first, as `{ id, siteId, at, isPendingSync }`. */
export function useQueuedScans() {
  const changes = useShownChanges(WORK_SESSION_ENTITY);
  return useMemo(
    () =>
      changes
        .filter((change) => change.url === SCAN_URL)
        .map((change) => ({
          id: change.body.id,
          siteId: parsePayload(change.body.payload).siteId,
          at: change.body.deviceTime,
          isPendingSync: isWaiting(change),
        })),
    [changes],
  );
}
