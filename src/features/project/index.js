export { ProjectField } from './components/ProjectField';
export { ProjectIcon } from './components/ProjectIcon';
export { useProject, useProjects, useProjectsById } from './hooks/useProjects';
export { getProjectTone } from './lib/projects';
