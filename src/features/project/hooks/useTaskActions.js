import { useEffect, useMemo, useRef } from 'react';

import { showErrorToast, showToast } from '../../../components';
import { useChanges } from '../../../offline';
import { useServices, useSession } from '../../../runtime';
import { TASK_RESOURCE } from '../api/resources';
import { buildProgressPatches } from '../lib/progress';
import { TASK_STATUS_STEPS } from '../lib/tasks';
import { useProjectsById } from './useProjects';

/** The writes to tasks. All work offline, and update the project's progress at once. */
export function useTaskActions() {
  const { createRecord, updateRecord, deleteRecord } = useChanges();
  const { haptics } = useServices();
  const memberId = useSession().member.id;
  const projectsById = useProjectsById();
  // Undo runs after later renders and needs the counts of that moment. The ref also keeps the actions stable.
  const projectsByIdRef = useRef(projectsById);
  useEffect(() => {
    projectsByIdRef.current = projectsById;
  });

  return useMemo(() => {
    const getPatches = (before, after) =>
      buildProgressPatches(projectsByIdRef.current.get((before ?? after).projectId), before, after);

    const createTask = (values) =>
      createRecord({
        ...TASK_RESOURCE,
        values,
        preview: { createdBy: memberId },
        label: `Add task “${values.title}”`,
        patches: getPatches(null, values),
      });

    const updateTask = (task, values, label = `Edit task “${values.title ?? task.title}”`) =>
      updateRecord({
        ...TASK_RESOURCE,
        record: task,
        values,
        label,
        patches: getPatches(task, { ...task, ...values }),
      });

    const deleteTask = (task) =>
      deleteRecord({
        ...TASK_RESOURCE,
        id: task.id,
        label: `Delete task “${task.title}”`,
        patches: getPatches(task, null),
      });

    async function advanceStatus(task) {
      const { nextStatus, actionLabel, resultLabel } = TASK_STATUS_STEPS[task.status];
      const label = `${actionLabel} “${task.title}”`;
      const undoStep = () =>
        updateTask({ ...task, status: nextStatus }, { status: task.status }, `Undo: ${label}`).catch(
          showErrorToast,
        );
      haptics.signalSelection();
      try {
        await updateTask(task, { status: nextStatus }, label);
        showToast(`${resultLabel} “${task.title}”`, { action: { label: 'Undo', onPress: undoStep } });
      } catch (error) {
        showErrorToast(error);
      }
    }

    return { createTask, updateTask, deleteTask, advanceStatus };
  }, [createRecord, deleteRecord, haptics, memberId, updateRecord]);
}
