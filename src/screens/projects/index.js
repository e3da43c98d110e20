import { CustomerProjects, getOverdueTile, HomeTasks, TaskPreloader } from '../../features/project';
import { MANAGER_ROLES } from '../../runtime';
import { AllTasksScreen } from './AllTasksScreen';
import { ProjectDetailScreen } from './ProjectDetailScreen';
import { ProjectFormScreen } from './ProjectFormScreen';
import { ProjectsScreen } from './ProjectsScreen';

const modules = ['projects'];

export const projectsArea = {
  tabs: [{ name: 'Projects', icon: 'briefcase', order: 20, modules, Component: ProjectsScreen }],
  routes: [
    { name: 'ProjectDetail', title: 'Project', modules, Component: ProjectDetailScreen },
    {
      name: 'ProjectForm',
      title: 'Project',
      modules,
      roles: MANAGER_ROLES,
      isModal: true,
      Component: ProjectFormScreen,
    },
    { name: 'AllTasks', title: 'Open tasks', modules, Component: AllTasksScreen },
  ],
  attentionTiles: [{ order: 20, modules, getTile: getOverdueTile }],
  sections: [
    { slot: 'home', key: 'tasks', order: 60, modules, Component: HomeTasks },
    { slot: 'customer', key: 'projects', order: 10, modules, Component: CustomerProjects },
    { slot: 'preload', key: 'tasks', order: 30, modules, Component: TaskPreloader },
  ],
};
