import { formatCount } from '../../../lib/numbers';

/** Returns the days that count towards the next streak award; a full count on the day that earns one. */
export function countStreakSteps({ dayCount, targetDayCount }) {
  return dayCount === 0 ? 0 : ((dayCount - 1) % targetDayCount) + 1;
}

/** Says what `streak`, whose award is worth `streakPoints`, has reached or needs next. */
export function describeNextStreakAward(streak, streakPoints) {
  const remainingDayCount = streak.targetDayCount - countStreakSteps(streak);
  if (remainingDayCount === 0) return `${formatCount(streak.dayCount, 'day')} in a row on time`;
  const goal = streakPoints > 0 ? `+${formatCount(streakPoints, 'point')}` : 'a streak';
  return remainingDayCount === 1
    ? `One more on-time day earns ${goal}`
    : `${remainingDayCount} more on-time days earn ${goal}`;
}
