import { countDaysBetween } from '../../../lib/dates';
import { compareByName, compareText } from '../../../lib/search';

const PROJECT_TONES = ['violet', 'teal', 'success', 'info'];

/** The props of each status's `ToneBadge`, in the order of the filter chips. */
export const PROJECT_STATUS_BADGES = {
  active: { label: 'Active', tone: 'success' },
  planned: { label: 'Planned', tone: 'info' },
  on_hold: { label: 'On hold', tone: 'warning' },
  done: { label: 'Done', tone: 'teal' },
  archived: { label: 'Archived', tone: 'neutral' },
};

/** Returns the tone that identifies the project `id` on every screen, from the UUID's last digit. */
export const getProjectTone = (id) => PROJECT_TONES[Number.parseInt(id.at(-1), 16) % PROJECT_TONES.length];

export const isArchived = (project) => project.status === 'archived';

export const isClosed = (project) => project.status === 'done' || isArchived(project);

/** Returns 0 unless `project` is overdue. Unlike the server's `overdue`, it stays right offline. */
export function countDaysLate(project, today) {
  return project.deadline && !isClosed(project) ? Math.max(countDaysBetween(project.deadline, today), 0) : 0;
}

/** Orders dates, with null last. */
export const compareOptionalDates = (first, second) =>
  Number(!first) - Number(!second) || compareText(first, second);

/** Orders open projects by deadline, which puts overdue ones first, and closed projects after them. */
export const compareProjects = (first, second) =>
  isClosed(first) - isClosed(second) ||
  compareOptionalDates(first.deadline, second.deadline) ||
  compareByName(first, second);
