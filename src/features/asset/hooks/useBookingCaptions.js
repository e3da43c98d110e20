import { useCallback, useMemo } from 'react';

import { useApiQuery } from '../../../api';
import { useNow, useSession } from '../../../runtime';
import { NEXT_BOOKINGS_PATH } from '../api/assetResource';
import { describeBookings } from '../lib/booking';

const POLL_INTERVAL_MS = 60_000;

/** Returns `getBookingCaption(assetId)`, which gives undefined while the bookings are unknown. */
export function useBookingCaptions() {
  const { hasModule, timeZone } = useSession();
  const now = useNow();
  const { data } = useApiQuery({
    path: NEXT_BOOKINGS_PATH,
    entities: ['assignment', 'project'],
    isEnabled: hasModule('resources'),
    pollInterval: POLL_INTERVAL_MS,
  });
  const captionsById = useMemo(
    () => data && describeBookings(data.items, now, timeZone),
    [data, now, timeZone],
  );
  return useCallback(
    (assetId) => captionsById && (captionsById.get(assetId) ?? 'No bookings this week'),
    [captionsById],
  );
}
