// The rules of server/internal/leave/period.go, so that the request form works offline.
// A period is `{ startDate, endDate, startsAtNoon, endsAtNoon }`.
import { isWeekend, listDates } from '../../../lib/dates';

export const MAX_PERIOD_DAYS = 731;

export const getYear = (date) => Number(date.slice(0, 4));

/** Returns the weekdays of `period` that are not in `holidayDates`; with `year`, only those of that year. */
export function countLeaveDays(period, holidayDates, year) {
  const { startDate, endDate, startsAtNoon, endsAtNoon } = period;
  if (year < getYear(startDate) || year > getYear(endDate)) return 0;
  const isHalfDay = (date) => (date === startDate && startsAtNoon) || (date === endDate && endsAtNoon);
  return listDates(startDate, endDate)
    .filter((date) => (!year || getYear(date) === year) && !isWeekend(date) && !holidayDates.includes(date))
    .reduce((days, date) => days + (isHalfDay(date) ? 0.5 : 1), 0);
}

export function listYears({ startDate, endDate }) {
  const firstYear = getYear(startDate);
  return Array.from({ length: getYear(endDate) - firstYear + 1 }, (_, index) => firstYear + index);
}

const endsBefore = (first, second) =>
  first.endDate < second.startDate ||
  (first.endDate === second.startDate && first.endsAtNoon && second.startsAtNoon);

export const hasOverlap = (first, second) => !endsBefore(first, second) && !endsBefore(second, first);
