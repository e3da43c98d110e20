import { SectionSlot } from '../../../components';
import { useSession } from '../../../runtime';
import { useProjects } from '../hooks/useProjects';
import { useTasks } from '../hooks/useTasks';

function ProjectPreloader({ project }) {
  useTasks({ projectId: project.id });
  return <SectionSlot name="projectPreload" project={project} />;
}

/** Caches the member's open tasks, and the projects of the shifts and tasks in `home`. */
export function TaskPreloader({ home }) {
  const { member } = useSession();
  const { items: projects = [] } = useProjects();
  useTasks({ assigneeId: member.id, isDone: false });
  const shifts = home.schedule?.shifts ?? [];
  const tasks = home.projects?.openTasks.map((entry) => entry.task) ?? [];
  const projectIds = new Set([...shifts, ...tasks].map(({ projectId }) => projectId));
  return projects
    .filter(({ id }) => projectIds.has(id))
    .map((project) => <ProjectPreloader key={project.id} project={project} />);
}
