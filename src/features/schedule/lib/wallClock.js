// A "minute" counts wall-clock minutes from midnight in the company's `timeZone`.
import { addDays, formatTime, getWeekStart, listDates, toInstant, toLocalDate } from '../../../lib/dates';

export const MINUTES_PER_DAY = 24 * 60;

const padNumber = (number) => String(number).padStart(2, '0');

/** Returns "07:30" for 450. A `minute` outside the day wraps around. */
export function formatMinute(minute) {
  const minuteOfDay = ((minute % MINUTES_PER_DAY) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return `${padNumber(Math.floor(minuteOfDay / 60))}:${padNumber(minuteOfDay % 60)}`;
}

export function getMinuteOfDay(instant, timeZone) {
  const [hour, minute] = formatTime(instant, timeZone).split(':').map(Number);
  return hour * 60 + minute;
}

/** Moves `instant` by `minuteCount` on the wall clock, so 08:00 plus whole days is 08:00 across DST. */
export function addWallClockMinutes(instant, minuteCount, timeZone) {
  if (minuteCount === 0) return instant;
  const minute = getMinuteOfDay(instant, timeZone) + minuteCount;
  const date = addDays(toLocalDate(instant, timeZone), Math.floor(minute / MINUTES_PER_DAY));
  return toInstant(date, formatMinute(minute), timeZone);
}

/** Returns `{ start, end }` of `slot`, moved by `minuteCount` on the wall clock. */
export function moveSlot(slot, minuteCount, timeZone) {
  return {
    start: addWallClockMinutes(slot.start, minuteCount, timeZone),
    end: addWallClockMinutes(slot.end, minuteCount, timeZone),
  };
}

/**
 * Returns `{ date, startMs, endMs }` for each day of the week of `date`. Comparing with these bounds
 * spares a time zone conversion for each of a week's thousands of assignments.
 */
export function listWeekDays(date, timeZone) {
  const weekStart = getWeekStart(date);
  const getMidnight = (day) => Date.parse(toInstant(day, '00:00', timeZone));
  return listDates(weekStart, addDays(weekStart, 6)).map((day) => ({
    date: day,
    startMs: getMidnight(day),
    endMs: getMidnight(addDays(day, 1)),
  }));
}

export const overlapsDay = (slot, day) =>
  Date.parse(slot.start) < day.endMs && Date.parse(slot.end) > day.startMs;

export const getDurationMinutes = (slot) =>
  Math.round((Date.parse(slot.end) - Date.parse(slot.start)) / 60_000);
