import { PROJECT_RESOURCE } from '../api/resources';
import { isDone } from './tasks';

const countDone = (task) => Number(Boolean(task) && isDone(task));

/**
 * Returns the offline patches that update the progress of `project` when one of its tasks changes from
 * `before` to `after`. `before` is null for a new task, and `after` for a deleted one. `project` is
 * undefined if it is not cached.
 */
export function buildProgressPatches(project, before, after) {
  const taskCountChange = Number(Boolean(after)) - Number(Boolean(before));
  const doneCountChange = countDone(after) - countDone(before);
  if (!project || (taskCountChange === 0 && doneCountChange === 0)) return [];
  const taskCount = Math.max(project.taskCount + taskCountChange, 0);
  const doneTaskCount = Math.min(Math.max(project.doneTaskCount + doneCountChange, 0), taskCount);
  const progress = taskCount === 0 ? 0 : Math.floor((doneTaskCount * 100) / taskCount);
  return [
    { entity: PROJECT_RESOURCE.entity, id: project.id, values: { taskCount, doneTaskCount, progress } },
  ];
}
