import { useSession } from '../../../runtime';
import { useProjectsById } from '../hooks/useProjects';
import { canEditTask } from '../lib/tasks';
import { TaskDetailSheet } from './TaskDetailSheet';
import { TaskFormSheet } from './TaskFormSheet';

/** `sheet` comes from `useSheet`. Open it with a task, or with the initial values of a new one. */
export function TaskSheet({ sheet }) {
  const session = useSession();
  const projectsById = useProjectsById();
  const task = sheet.value;
  if (!task) return null;
  const Sheet = !task.id || canEditTask(task, session) ? TaskFormSheet : TaskDetailSheet;
  return (
    <Sheet
      key={sheet.key}
      {...sheet.props}
      task={task}
      projectName={projectsById.get(task.projectId)?.name}
    />
  );
}
