import { countDaysBetween, formatDate, formatShortDate } from '../../../lib/dates';

const SERVICE_NOTICE_DAYS = 7;

/** The server's `serviceState`, calculated here so that it follows offline edits and the date. */
export function getServiceState({ serviceDue, status }, today) {
  if (!serviceDue || status === 'retired') return 'ok';
  if (serviceDue < today) return 'overdue';
  return countDaysBetween(today, serviceDue) <= SERVICE_NOTICE_DAYS ? 'due' : 'ok';
}

/** Returns the `text` and `icon` of an asset's service line, and a `tone` if it needs attention. */
export function describeService(asset, today) {
  const { serviceDue, status } = asset;
  const state = getServiceState(asset, today);
  if (state === 'overdue')
    return {
      text: `Service overdue since ${formatDate(serviceDue, today)}`,
      icon: 'alert-circle',
      tone: 'danger',
    };
  if (state === 'due') {
    const day = serviceDue === today ? 'today' : formatDate(serviceDue, today);
    return { text: `Service due ${day}`, icon: 'time', tone: 'warning' };
  }
  const isPlanned = serviceDue && status !== 'retired';
  const text = isPlanned ? `Next service ${formatShortDate(serviceDue, today)}` : 'No service planned';
  return { text, icon: 'build-outline' };
}
