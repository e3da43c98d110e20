import { formatDate, formatDuration, formatTime, formatTimeRange, toLocalDate } from '../../../lib/dates';

const SECOND_MS = 1000;
const HOUR_SECONDS = 3600;

const toSeconds = (instant) => Math.floor(Date.parse(instant) / SECOND_MS);

/** "06:56–14:56", or "Since 06:56" while clocked in. */
export const formatSessionTimes = ({ startedAt, endedAt }, timeZone) =>
  endedAt ? formatTimeRange(startedAt, endedAt, timeZone) : `Since ${formatTime(startedAt, timeZone)}`;

/** "8h 36m", for a closed work session. */
export const formatSessionDuration = ({ startedAt, endedAt }) =>
  formatDuration(toSeconds(endedAt) - toSeconds(startedAt));

/** "9 min" below an hour, and "1h 18m" from there on. */
export function formatShortDuration(milliseconds) {
  const seconds = milliseconds / SECOND_MS;
  return seconds < HOUR_SECONDS ? `${Math.floor(seconds / 60)} min` : formatDuration(seconds);
}

/** "03:44:12". */
export function formatStopwatch(milliseconds) {
  const seconds = Math.max(0, Math.floor(milliseconds / SECOND_MS));
  return [Math.floor(seconds / HOUR_SECONDS), Math.floor(seconds / 60) % 60, seconds % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** "9 min late", or undefined unless `session` began late for its shift. */
export function formatLateness({ isOnTime, startedAt, shiftStartsAt }) {
  if (isOnTime !== false) return undefined;
  return `${formatShortDuration(Date.parse(startedAt) - Date.parse(shiftStartsAt))} late`;
}

/** "Riverside Apartments starts at 07:00", or "… until 12:00" once `shift` has begun. */
export function describeShift(shift, now, timeZone) {
  const name = shift.projectName ?? 'Your shift';
  if (Date.parse(shift.startsAt) <= now) return `${name} until ${formatTime(shift.endsAt, timeZone)}`;
  const [date, today] = [shift.startsAt, now].map((instant) => toLocalDate(instant, timeZone));
  const day = date === today ? '' : `${formatDate(date, today)} `;
  return `${name} starts ${day}at ${formatTime(shift.startsAt, timeZone)}`;
}

/** Returns the `{ label, icon, tone }` of each flag of `session`. */
export function listSessionFlags({ isAutoClosed, isUnconfirmed, isCorrected, isOffline }) {
  return [
    isUnconfirmed && { label: 'Auto-closed', icon: 'warning', tone: 'warning' },
    isAutoClosed &&
      !isUnconfirmed && { label: 'Auto-closed, confirmed', icon: 'checkmark-circle', tone: 'neutral' },
    isCorrected && { label: 'Corrected', icon: 'create', tone: 'violet' },
    isOffline && { label: 'Scanned offline', icon: 'cloud-offline', tone: 'info' },
  ].filter(Boolean);
}
