// A "date" is the text YYYY-MM-DD and has no zone. An "instant" is RFC 3339 text or Unix milliseconds.
// This is the only module that converts between the two, always in the company's `timeZone`.
import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);
dayjs.extend(timezone);

const DATE_FORMAT = 'YYYY-MM-DD';

export const toLocalDate = (instant, timeZone) => dayjs(instant).tz(timeZone).format(DATE_FORMAT);

/** Formats `instant` as the company's clocks show it: "07:00", or any dayjs `format`. */
export const formatTime = (instant, timeZone, format = 'HH:mm') => dayjs(instant).tz(timeZone).format(format);

export const formatTimeRange = (start, end, timeZone) =>
  `${formatTime(start, timeZone)}–${formatTime(end, timeZone)}`;

/** Returns the instant at which the company's clocks show `time` ("07:00") on `date`. */
export const toInstant = (date, time, timeZone) => dayjs.tz(`${date} ${time}`, timeZone).toISOString();

export const addDays = (date, dayCount) => dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);

export const addMonths = (date, monthCount) => dayjs.utc(date).add(monthCount, 'month').format(DATE_FORMAT);

export const countDaysBetween = (from, to) => dayjs.utc(to).diff(dayjs.utc(from), 'day');

/** Monday is 0 and Sunday is 6. */
export const getWeekdayIndex = (date) => (dayjs.utc(date).day() + 6) % 7;

export const isWeekend = (date) => getWeekdayIndex(date) >= 5;

export const getWeekStart = (date) => addDays(date, -getWeekdayIndex(date));

export const getMonthStart = (date) => `${date.slice(0, 8)}01`;

export const getMonthEnd = (date) => dayjs.utc(date).endOf('month').format(DATE_FORMAT);

/** Lists the dates from `from` to `to`, both included. */
export const listDates = (from, to) =>
  Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) => addDays(from, index));

/** Formats `date` with a dayjs `format`. */
export const formatDateAs = (date, format) => dayjs.utc(date).format(format);

const isSameYear = (date, other) => date.slice(0, 4) === other?.slice(0, 4);

/** "Mon 11 Jan". The year is added unless it is that of `today`, so forms leave `today` out. */
export const formatDate = (date, today) =>
  formatDateAs(date, isSameYear(date, today) ? 'ddd D MMM' : 'ddd D MMM YYYY');

/** "11 Jan", with the year as in `formatDate`. */
export const formatShortDate = (date, today) =>
  formatDateAs(date, isSameYear(date, today) ? 'D MMM' : 'D MMM YYYY');

/** "Monday 11 January". */
export const formatLongDate = (date) => formatDateAs(date, 'dddd D MMMM');

/** "Wed 20 – Fri 22 Jan". */
export function formatDateRange(from, to, today) {
  if (from === to) return formatDate(from, today);
  const start = from.slice(0, 7) === to.slice(0, 7) ? formatDateAs(from, 'ddd D') : formatDate(from, to);
  return `${start} – ${formatDate(to, today)}`;
}

/** "Today, 09:15" for an instant of today, and otherwise its date. */
export function formatMoment(instant, timeZone, today) {
  const date = toLocalDate(instant, timeZone);
  return date === today ? `Today, ${formatTime(instant, timeZone)}` : formatDate(date, today);
}

/** "8h 36m", rounded to the nearest minute. */
export function formatDuration(seconds) {
  const minutes = Math.round(seconds / 60);
  return `${Math.floor(minutes / 60)}h ${String(minutes % 60).padStart(2, '0')}m`;
}
