import { formatCount, formatNumber } from '../../../lib/numbers';

/** Returns the `ToneBadge` props for a row's flagged work sessions. `flags` may be undefined. */
export function listFlagBadges(flags) {
  if (!flags) return [];
  return [
    { count: flags.autoClosedCount, word: 'auto-closed', tone: 'warning' },
    { count: flags.offlineCount, word: 'offline', tone: 'info' },
    { count: flags.correctedCount, word: 'corrected', tone: 'violet' },
  ]
    .filter(({ count }) => count > 0)
    .map(({ count, word, tone }) => ({ label: `${formatNumber(count)} ${word}`, tone }));
}

/** "1 auto-closed session is included". */
export const describeAutoClosed = (count) =>
  `${formatCount(count, 'auto-closed session is', 'auto-closed sessions are')} included`;

/** "3 people are still clocked in". */
export const describeOpenSessions = (count) =>
  `${formatCount(count, 'person is', 'people are')} still clocked in`;
