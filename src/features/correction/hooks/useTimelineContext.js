import { useSession, useToday } from '../../../runtime';
import { useMemberNames } from '../../member';
import { useSiteNames } from '../../site';

/** Returns the `context` of the functions in `lib/timelineEvents.js`. */
export function useTimelineContext(scans) {
  return {
    scans,
    timeZone: useSession().timeZone,
    today: useToday(),
    getMemberName: useMemberNames(),
    getSiteName: useSiteNames(),
  };
}
