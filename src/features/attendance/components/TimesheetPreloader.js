import { addDays, getWeekStart } from '../../../lib/dates';
import { useSession, useToday } from '../../../runtime';
import { useSites } from '../../site';
import { useTimesheet } from '../hooks/useAttendanceQueries';

/** Caches the member's timesheet of the current week, and the sites that it refers to. */
export function TimesheetPreloader() {
  const { member } = useSession();
  const weekStart = getWeekStart(useToday());
  useTimesheet({ memberId: member.id, from: weekStart, to: addDays(weekStart, 6) });
  useSites();
  return null;
}
