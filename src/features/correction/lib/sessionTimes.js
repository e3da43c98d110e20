// A form holds a session's times as a `date` and two wall-clock times, `startedAt` and `endedAt`.
import { addDays, formatTime, toInstant } from '../../../lib/dates';

export function toFormTimes({ date, startedAt, endedAt }, timeZone) {
  return {
    date,
    startedAt: formatTime(startedAt, timeZone),
    endedAt: endedAt ? formatTime(endedAt, timeZone) : '',
  };
}

export const endsNextDay = ({ startedAt, endedAt }) => endedAt < startedAt;

export function toInstants(times, timeZone) {
  return {
    startedAt: toInstant(times.date, times.startedAt, timeZone),
    endedAt: toInstant(addDays(times.date, endsNextDay(times) ? 1 : 0), times.endedAt, timeZone),
  };
}

/** Returns only the instants that differ from those of `session`, so that the others keep their seconds. */
export function getChangedInstants(times, session, timeZone) {
  const toMinute = (instant) => formatTime(instant, timeZone, 'YYYY-MM-DD HH:mm');
  const instants = Object.entries(toInstants(times, timeZone));
  return Object.fromEntries(
    instants.filter(
      ([field, instant]) => !session?.[field] || toMinute(instant) !== toMinute(session[field]),
    ),
  );
}
