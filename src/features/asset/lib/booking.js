import { countDaysBetween, formatDateAs, formatShortDate, formatTime, toLocalDate } from '../../../lib/dates';

function formatDay(date, today) {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return 'today';
  if (dayCount === 1) return 'tomorrow';
  return dayCount < 7 ? formatDateAs(date, 'ddd') : formatShortDate(date, today);
}

function describeBooking({ projectName, start, end }, now, timeZone) {
  const today = toLocalDate(now, timeZone);
  if (Date.parse(start) > now)
    return `Booked ${formatDay(toLocalDate(start, timeZone), today)}, ${formatTime(start, timeZone)}`;
  const endDate = toLocalDate(end, timeZone);
  const until = endDate === today ? formatTime(end, timeZone) : formatDay(endDate, today);
  return `${projectName ? `At ${projectName}` : 'Booked'} until ${until}`;
}

/** Returns a caption by asset ID for each of `bookings` that has not ended at `now`, in Unix milliseconds. */
export function describeBookings(bookings, now, timeZone) {
  return new Map(
    bookings
      .filter(({ end }) => Date.parse(end) > now)
      .map((booking) => [booking.assetId, describeBooking(booking, now, timeZone)]),
  );
}
