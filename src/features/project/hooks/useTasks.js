import { POLL_INTERVAL_MS, useRecord, useRecordList } from '../../../api';
import { TASK_RESOURCE } from '../api/resources';
import { compareTasks, matchesTaskFilter } from '../lib/tasks';

/** `filter` has the parameters of `GET /tasks`. The tasks of one project or one assignee load in full. */
export function useTasks(filter) {
  return useRecordList({
    ...TASK_RESOURCE,
    params: filter,
    matches: matchesTaskFilter,
    compare: compareTasks,
    loadsAllPages: Boolean(filter.projectId || filter.assigneeId),
    pollInterval: POLL_INTERVAL_MS,
  });
}

export function useTask(id) {
  return useRecord({ ...TASK_RESOURCE, id });
}
