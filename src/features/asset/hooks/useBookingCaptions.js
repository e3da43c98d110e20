import { useMemo } from 'react';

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
  return useMemo(() => {
    if (!data) return () => undefined;
    const captionsById = describeBookings(data.items, now, timeZone);
    return (assetId) => captionsById.get(assetId) ?? 'No bookings this week';
  }, [data, now, timeZone]);
}
