import { useChanges } from '../../../offline';
import { PROJECT_RESOURCE } from '../api/resources';

const NEW_PROJECT_FIELDS = { taskCount: 0, doneTaskCount: 0, progress: 0, memberIds: [] };

/** The writes to projects. All work offline; `customerName` is shown until the server has answered. */
export function useProjectActions() {
  const { createRecord, updateRecord } = useChanges();

  const changeStatus = (project, status, verb) =>
    updateRecord({
      ...PROJECT_RESOURCE,
      record: project,
      values: { status },
      label: `${verb} “${project.name}”`,
    });

  return {
    createProject: (values, customerName) =>
      createRecord({
        ...PROJECT_RESOURCE,
        values,
        preview: { ...NEW_PROJECT_FIELDS, customerName },
        label: `Create project “${values.name}”`,
      }),
    updateProject: (project, values, customerName) =>
      updateRecord({
        ...PROJECT_RESOURCE,
        record: project,
        values,
        preview: { customerName },
        label: `Edit project “${values.name}”`,
      }),
    archiveProject: (project) => changeStatus(project, 'archived', 'Archive'),
    restoreProject: (project) =>
      changeStatus(project, project.progress === 100 ? 'done' : 'active', 'Restore'),
  };
}
