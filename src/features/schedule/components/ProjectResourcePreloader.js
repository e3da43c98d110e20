import { useProjectResources } from '../hooks/useAssignments';

export function ProjectResourcePreloader({ project }) {
  useProjectResources(project);
  return null;
}
