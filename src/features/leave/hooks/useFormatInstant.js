import { formatMoment } from '../../../lib/dates';
import { useSession, useToday } from '../../../runtime';

/** Returns `formatInstant(instant)`, which gives "Today, 09:15" or "Thu 7 Jan". */
export function useFormatInstant() {
  const { timeZone } = useSession();
  const today = useToday();
  return (instant) => formatMoment(instant, timeZone, today);
}
