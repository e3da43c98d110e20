import { useNow, useSession } from '../../../runtime';
import { applyScans, findShift, isOpenAt } from '../lib/clockStatus';
import { useQueuedScans } from './useQueuedScans';

/**
 * Combines Home's attendance section with the scans on this phone. `session` is the latest work
 * session, and `shift` the current or next one. Without `home`, `isKnown` is false.
 */
export function useClockStatus(home) {
  const { timeZone } = useSession();
  const now = useNow();
  const queuedScans = useQueuedScans();
  const shifts = home?.attendance?.shifts ?? [];
  const session = applyScans(home?.attendance?.latestWorkSession, queuedScans, shifts, timeZone);
  const currentShift = findShift(shifts, now);
  return {
    isKnown: Boolean(home?.attendance),
    isClockedIn: isOpenAt(session, now),
    isPendingSync: queuedScans.some((scan) => scan.isPendingSync),
    session,
    shifts,
    currentShift,
    shift: currentShift ?? shifts.find((shift) => Date.parse(shift.startsAt) > now),
  };
}
