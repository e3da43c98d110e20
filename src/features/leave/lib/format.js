import { formatDateRange } from '../../../lib/dates';
import { formatCount, formatNumber } from '../../../lib/numbers';
import { LEAVE_TYPES } from './appearance';
import { getYear } from './period';

export const formatDays = (days) => formatCount(days, 'day');

export const formatPeriod = ({ startDate, endDate }, today) => formatDateRange(startDate, endDate, today);

/** "Annual · 3 days". */
export const formatTypeAndDays = ({ type, days }) => `${LEAVE_TYPES[type].label} · ${formatDays(days)}`;

/** Returns undefined for a period of whole days. */
export function describeHalfDays({ startDate, endDate, startsAtNoon, endsAtNoon }) {
  if (startsAtNoon && endsAtNoon) return 'Starts and ends at noon';
  if (startsAtNoon) return startDate === endDate ? 'Afternoon only' : 'Starts at noon';
  if (endsAtNoon) return startDate === endDate ? 'Morning only' : 'Ends at noon';
  return undefined;
}

/** "15 days left now, 12 after approval". The year is named unless it is that of `today`. */
export function describeBalanceChange({ year, remainingDays, remainingDaysAfter }, today) {
  const balance = `${formatDays(remainingDays)} left ${year === getYear(today) ? 'now' : `in ${year}`}`;
  return remainingDaysAfter < 0
    ? `Only ${balance}: ${formatNumber(-remainingDaysAfter)} too few`
    : `${balance}, ${formatNumber(remainingDaysAfter)} after approval`;
}

/** "Clashes with 2 Riverside shifts". The project is named only if all `clashes` are on one. */
export function describeClashes(clashes) {
  const shiftCount = clashes.reduce((count, clash) => count + clash.shiftCount, 0);
  const projectName = clashes.length === 1 && clashes[0].projectName;
  return `Clashes with ${formatCount(shiftCount, projectName ? `${projectName} shift` : 'shift')}`;
}
