import { addDays, countDaysBetween, formatDate } from '../../../lib/dates';
import { formatCount } from '../../../lib/numbers';
import { compareText } from '../../../lib/search';
import { compareOptionalDates } from './projects';

const SOON_DAY_COUNT = 7;

export const TASK_STATUS_LABELS = { todo: 'To do', doing: 'Doing', done: 'Done' };

/** The status that one tap leads to, and the words for that step. */
export const TASK_STATUS_STEPS = {
  todo: { nextStatus: 'doing', actionLabel: 'Start', resultLabel: 'Started' },
  doing: { nextStatus: 'done', actionLabel: 'Finish', resultLabel: 'Finished' },
  done: { nextStatus: 'todo', actionLabel: 'Reopen', resultLabel: 'Reopened' },
};

export const isDone = (task) => task.status === 'done';

export const compareTasks = (first, second) =>
  compareOptionalDates(first.dueDate, second.dueDate) ||
  compareText(first.title, second.title) ||
  compareText(first.id, second.id);

/** The filter of `GET /tasks`. */
export function matchesTaskFilter(task, filter) {
  return (
    (!filter.projectId || task.projectId === filter.projectId) &&
    (!filter.assigneeId || task.assigneeId === filter.assigneeId) &&
    (filter.isDone === undefined || isDone(task) === filter.isDone)
  );
}

export const canEditTask = (task, { canManage, member }) => canManage || task.assigneeId === member.id;

export const canDeleteTask = (task, session) =>
  session.canManage || (canEditTask(task, session) && task.createdBy === session.member.id);

/** Returns `{ label, tone }`, where `tone` is set only if the task is urgent, or null without a due date. */
export function describeDueDate(task, today) {
  if (!task.dueDate) return null;
  if (isDone(task) || task.dueDate > today) return { label: formatDate(task.dueDate, today) };
  if (task.dueDate === today) return { label: 'Due today', tone: 'warning' };
  return { label: `${formatCount(countDaysBetween(task.dueDate, today), 'day')} late`, tone: 'danger' };
}

/** Returns `{ title, tasks }` for each range of due dates that has any of `tasks`, in their order. */
export function groupByDueDate(tasks, today) {
  const lastSoonDate = addDays(today, SOON_DAY_COUNT);
  function getGroupTitle({ dueDate }) {
    if (!dueDate) return 'No due date';
    if (dueDate < today) return 'Overdue';
    if (dueDate === today) return 'Today';
    return dueDate <= lastSoonDate ? `Next ${SOON_DAY_COUNT} days` : 'Later';
  }
  const groups = [];
  for (const task of tasks) {
    const title = getGroupTitle(task);
    if (groups.at(-1)?.title !== title) groups.push({ title, tasks: [] });
    groups.at(-1).tasks.push(task);
  }
  return groups;
}
