import { countDaysBetween } from '../../../lib/dates';
import { formatCount } from '../../../lib/numbers';
import { openTab } from '../../../navigation/openTab';

/** Returns Home's "Needs attention" tile, or null if no project is overdue. */
export function getOverdueTile(home) {
  const overdue = home.projects?.overdue;
  if (!overdue) return null;
  const isSingle = overdue.count === 1;
  const delay = formatCount(countDaysBetween(overdue.deadline, home.date), 'day');
  return {
    count: overdue.count,
    icon: 'alarm',
    tone: 'danger',
    label: isSingle ? 'Overdue project' : 'Overdue projects',
    caption: `${isSingle ? 'By' : 'Up to'} ${delay} · ${overdue.name}`,
    open: (navigation) =>
      isSingle
        ? navigation.navigate('ProjectDetail', { id: overdue.projectId })
        : openTab(navigation, 'Projects'),
  };
}
