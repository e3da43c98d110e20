import { useToday } from '../../../runtime';
import { useCalendar } from '../hooks/useCalendar';

/** Caches the current and the next week. For employees only: a manager's week holds the whole company. */
export function CalendarPreloader() {
  useCalendar(useToday());
  return null;
}
