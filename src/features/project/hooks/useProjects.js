import { useMemo } from 'react';

import { POLL_INTERVAL_MS, useRecord, useRecordList } from '../../../api';
import { useSession } from '../../../runtime';
import { PROJECT_RESOURCE } from '../api/resources';
import { compareProjects } from '../lib/projects';

/** A project's customer name and crew derive from these entities. */
const SOURCE_ENTITIES = ['customer', 'assignment'];

/** Every project, archived ones included. `items` stays undefined while the module is off. */
export function useProjects({ pollInterval } = {}) {
  return useRecordList({
    ...PROJECT_RESOURCE,
    compare: compareProjects,
    loadsAllPages: true,
    dependsOn: SOURCE_ENTITIES,
    isEnabled: useSession().hasModule('projects'),
    pollInterval,
  });
}

/** Returns a `Map` of every project by ID. Call it per list, not per row. */
export function useProjectsById() {
  const { items } = useProjects();
  return useMemo(() => new Map(items?.map((project) => [project.id, project])), [items]);
}

export function useProject(id) {
  return useRecord({ ...PROJECT_RESOURCE, id, dependsOn: SOURCE_ENTITIES, pollInterval: POLL_INTERVAL_MS });
}
