import { countDaysBetween, formatDate, formatShortDate, formatTime, toLocalDate } from '../../../lib/dates';
import { compareText } from '../../../lib/search';

const DAYS_WITH_WEEKDAY = 7;

export const INTERACTION_KINDS = {
  note: { label: 'Note', icon: 'document-text', tone: 'neutral' },
  call: { label: 'Call', icon: 'call', tone: 'success' },
  meeting: { label: 'Meeting', icon: 'people', tone: 'violet' },
};

export const compareByLatest = (first, second) =>
  Date.parse(second.at) - Date.parse(first.at) || compareText(second.id, first.id);

/** "Call · today, 08:50", "Call · Fri 8 Jan" within a week, and then "Note · 18 Dec". */
export function describeLastInteraction(lastInteraction, timeZone, today) {
  if (!lastInteraction) return 'No activity yet';
  const { label } = INTERACTION_KINDS[lastInteraction.kind];
  const date = toLocalDate(lastInteraction.at, timeZone);
  if (date === today) return `${label} · today, ${formatTime(lastInteraction.at, timeZone)}`;
  const format = countDaysBetween(date, today) <= DAYS_WITH_WEEKDAY ? formatDate : formatShortDate;
  return `${label} · ${format(date, today)}`;
}
