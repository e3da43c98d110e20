// A range is `{ from, to }`: two dates, both included.
import {
  addDays,
  addMonths,
  formatDateAs,
  formatShortDate,
  getMonthEnd,
  getMonthStart,
  getWeekStart,
} from '../../../lib/dates';

const MAX_RANGE_MONTHS = 36;

const getWeek = (date) => ({ from: getWeekStart(date), to: addDays(getWeekStart(date), 6) });

const getMonth = (date) => ({ from: getMonthStart(date), to: getMonthEnd(date) });

const getYear = (date) => ({ from: formatDateAs(date, 'YYYY-01-01'), to: formatDateAs(date, 'YYYY-12-31') });

export const isSameRange = (first, second) => first.from === second.from && first.to === second.to;

export const isRangeTooLong = ({ from, to }) => to >= addMonths(from, MAX_RANGE_MONTHS);

export const getDefaultRange = (today) => ({ from: addDays(today, -6), to: today });

export function listPresets(today) {
  return [
    { label: 'Last 7 days', range: getDefaultRange(today) },
    { label: 'This week', range: getWeek(today) },
    { label: 'Last week', range: getWeek(addDays(today, -7)) },
    { label: 'This month', range: getMonth(today) },
    { label: 'Last month', range: getMonth(addMonths(today, -1)) },
    { label: 'This year', range: getYear(today) },
    { label: 'Last year', range: getYear(addMonths(today, -12)) },
  ];
}

/** "4–10 Jan", "28 Jan – 3 Feb", "Jan 2027" or "2027". Days get a year unless it is that of `today`. */
export function formatRange(range, today) {
  const { from, to } = range;
  if (isSameRange(range, getYear(from))) return formatDateAs(from, 'YYYY');
  if (isSameRange(range, getMonth(from))) return formatDateAs(from, 'MMM YYYY');
  if (from === to) return formatShortDate(to, today);
  if (to <= getMonthEnd(from)) return `${formatDateAs(from, 'D')}–${formatShortDate(to, today)}`;
  return `${formatShortDate(from, to)} – ${formatShortDate(to, today)}`;
}
