import {
  formatDate,
  formatDateRange,
  formatDuration,
  formatTime,
  formatTimeRange,
  toLocalDate,
} from '../../../lib/dates';
import { getDurationMinutes, MINUTES_PER_DAY } from './wallClock';

/** "5h", "45m" or "8h 30m". */
export const formatMinuteCount = (minuteCount) =>
  formatDuration(minuteCount * 60).replace(/^0h 0?| 00m$/g, '');

/** "Mon 11 Jan, 07:00–12:00", with both dates for a `slot` of a day or more. */
export function formatSlot(slot, timeZone, today) {
  const formatDay = (instant) => {
    const date = toLocalDate(instant, timeZone);
    return date === today ? 'Today' : formatDate(date, today);
  };
  if (getDurationMinutes(slot) < MINUTES_PER_DAY)
    return `${formatDay(slot.start)}, ${formatTimeRange(slot.start, slot.end, timeZone)}`;
  return [slot.start, slot.end]
    .map((instant) => `${formatDay(instant)}, ${formatTime(instant, timeZone)}`)
    .join(' – ');
}

/** "Wed 20 – Fri 22 Jan, from 12:00", for leave whose `start` and `end` are midnight or noon. */
export function formatLeavePeriod({ start, end }, timeZone, today) {
  const lastDate = toLocalDate(Date.parse(end) - 1, timeZone);
  const isNoon = (instant) => formatTime(instant, timeZone) === '12:00';
  return [
    formatDateRange(toLocalDate(start, timeZone), lastDate, today),
    isNoon(start) && 'from 12:00',
    isNoon(end) && 'until 12:00',
  ]
    .filter(Boolean)
    .join(', ');
}

/** Only the member and managers receive the `type` of leave. Colleagues see that someone is away. */
export const getLeaveLabel = (leave) => (leave.type ? 'On leave' : 'Away');

/** Returns the leading words of `name` that fit in `maxLength` characters, and at least the first. */
export function shortenName(name, maxLength) {
  const words = name.trim().split(/\s+/);
  while (words.length > 1 && words.join(' ').length > maxLength) words.pop();
  return words.join(' ');
}

/** "Tom", "Tom and Jonas" or "Tom, Jonas and 4 more". `names` are the first of `totalCount`. */
export function joinNames(names, totalCount = names.length) {
  const shownNames = names.slice(0, 2);
  const hiddenCount = totalCount - shownNames.length;
  return hiddenCount > 0 ? `${shownNames.join(', ')} and ${hiddenCount} more` : shownNames.join(' and ');
}
