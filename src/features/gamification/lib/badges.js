import { formatCount, formatNumber } from '../../../lib/numbers';

const BADGE_STYLES = {
  early_bird: {
    unit: 'day',
    icon: 'alarm',
    tone: 'info',
    getTitle: () => 'Early bird',
    getGoal: (count) => `${count} on time`,
  },
  on_a_roll: {
    unit: 'day',
    icon: 'flame',
    tone: 'primary',
    getTitle: () => 'On a roll',
    getGoal: (count) => `${count}-day streak`,
  },
  finisher: {
    unit: 'task',
    icon: 'hammer',
    tone: 'teal',
    getTitle: () => 'Finisher',
    getGoal: (count) => `${count} tasks`,
  },
  points_club: {
    icon: 'trophy',
    tone: 'violet',
    getTitle: (count) => `${count} club`,
    getGoal: (count) => `${count} points`,
  },
};

export const isEarned = (badge) => badge.count >= badge.targetCount;

/** Returns the `icon`, `tone`, `title` and `caption` of `badge`, and a `label` for screen readers. */
export function describeBadge(badge) {
  const { icon, tone, unit, getTitle, getGoal } = BADGE_STYLES[badge.kind];
  const title = getTitle(badge.targetCount);
  const goal = getGoal(badge.targetCount);
  if (isEarned(badge)) return { icon, tone, title, caption: goal, label: `${title}, earned: ${goal}` };
  const missingCount = badge.targetCount - badge.count;
  const caption = `${unit ? formatCount(missingCount, unit) : formatNumber(missingCount)} to go`;
  return {
    icon: 'lock-closed',
    tone: 'neutral',
    title,
    caption,
    label: `${title}, needs ${goal}: ${caption}`,
  };
}
