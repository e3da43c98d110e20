// The part of the server's derivation that must work offline: what the next scans do to the latest work
// session. The server's answer replaces every result of this module.
import { addDays, toInstant, toLocalDate } from '../../../lib/dates';

const HOUR_MS = 3_600_000;
const REPEAT_WINDOW_MS = 60_000;
const MAX_EARLY_ARRIVAL_MS = HOUR_MS;
const MAX_NIGHT_SHIFT_DURATION_MS = 16 * HOUR_MS;
const MAX_NIGHT_SHIFT_DELAY_MS = HOUR_MS;
const NIGHT_SHIFT_OVERTIME_MS = 4 * HOUR_MS;

/** True if `session`, which may be undefined, has neither ended nor been auto-closed by `instant`. */
export const isOpenAt = (session, instant) =>
  Boolean(session) && !session.endedAt && instant < Date.parse(session.autoCloseAt);

/** Returns the first of `shifts` that is running at `instant`, or starts within the hour. */
export const findShift = (shifts, instant) =>
  shifts.find(
    ({ startsAt, endsAt }) =>
      instant >= Date.parse(startsAt) - MAX_EARLY_ARRIVAL_MS && instant < Date.parse(endsAt),
  );

function getAutoCloseAt(startedAt, shifts, timeZone) {
  const date = toLocalDate(startedAt, timeZone);
  const dayEnd = [date, addDays(date, 1)]
    .map((candidate) => Date.parse(toInstant(candidate, '23:59', timeZone)))
    .find((candidate) => candidate > Date.parse(startedAt));
  const nightShiftDeadlines = shifts
    .map(({ startsAt, endsAt }) => ({ start: Date.parse(startsAt), end: Date.parse(endsAt) }))
    .filter(({ start, end }) => end - start <= MAX_NIGHT_SHIFT_DURATION_MS)
    .filter(({ start, end }) => start <= dayEnd + MAX_NIGHT_SHIFT_DELAY_MS && end > dayEnd)
    .map(({ end }) => end + NIGHT_SHIFT_OVERTIME_MS);
  return new Date(Math.max(dayEnd, ...nightShiftDeadlines)).toISOString();
}

function getLastEvent(session) {
  return session.endedAt ? { type: 'out', at: session.endedAt } : { type: 'in', at: session.startedAt };
}

/** Returns `{ type, at, isDuplicateScan, workSession }` for `scan`, after the latest work session `session`. */
export function predictEvent(session, scan, shifts, timeZone) {
  const instant = Date.parse(scan.at);
  // This also holds for a scan that `session` already includes.
  if (session && instant < Date.parse(getLastEvent(session).at) + REPEAT_WINDOW_MS)
    return { ...getLastEvent(session), isDuplicateScan: true, workSession: session };
  const workSession = isOpenAt(session, instant)
    ? { ...session, endedAt: scan.at }
    : { siteId: scan.siteId, startedAt: scan.at, autoCloseAt: getAutoCloseAt(scan.at, shifts, timeZone) };
  return { ...getLastEvent(workSession), isDuplicateScan: false, workSession };
}

/** Returns the latest work session once `scans`, oldest first, have followed `session`. */
export const applyScans = (session, scans, shifts, timeZone) =>
  scans.reduce((latest, scan) => predictEvent(latest, scan, shifts, timeZone).workSession, session);
