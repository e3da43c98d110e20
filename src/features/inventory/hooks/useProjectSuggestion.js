import { useQueryClient } from '@tanstack/react-query';

import { useNow } from '../../../runtime';
import { useHome } from '../../home';
import { useProjects } from '../../project';

// The query cache is stored on the phone and cleared at sign-out, as this value should be.
const LAST_PROJECT_KEY = ['lastMaterialProjectId'];

/**
 * Suggests the project that material is used on: that of the member's current shift, else the one
 * that they chose last, else the only active one. `suggestedProjectId` is null if there is none.
 */
export function useProjectSuggestion() {
  const queryClient = useQueryClient();
  const { data: home } = useHome();
  const { items: projects = [] } = useProjects();
  const now = useNow();

  const currentShift = home?.schedule?.shifts.find(
    ({ start, end, projectId }) => projectId && Date.parse(start) <= now && now < Date.parse(end),
  );
  const activeProjects = projects.filter((project) => project.status === 'active');
  const lastProject = activeProjects.find(
    (project) => project.id === queryClient.getQueryData(LAST_PROJECT_KEY),
  );
  const onlyProject = activeProjects.length === 1 ? activeProjects[0] : undefined;

  return {
    suggestedProjectId: currentShift?.projectId ?? lastProject?.id ?? onlyProject?.id ?? null,
    rememberProject: (projectId) => queryClient.setQueryData(LAST_PROJECT_KEY, projectId),
  };
}
