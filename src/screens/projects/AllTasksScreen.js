import { useEffect, useState } from 'react';

import { IconButton, Screen, SegmentedControl, showErrorToast, StateView, useSheet } from '../../components';
import { GroupedTaskList, TaskSheet, useTask, useTasks } from '../../features/project';
import { useSession } from '../../runtime';

const SCOPE_OPTIONS = [
  { value: 'own', label: 'Mine' },
  { value: 'team', label: 'Everyone' },
];

/** Calls `openTask` once with the task that the route's `taskId` names, as after a tap on a notification. */
function useLinkedTask({ navigation, route }, openTask) {
  const { data: task, error } = useTask(route.params?.taskId);
  useEffect(() => {
    if (!task && !error) return;
    if (task) openTask(task);
    else showErrorToast(error);
    navigation.setParams({ taskId: undefined });
  }, [error, navigation, openTask, task]);
}

export function AllTasksScreen({ navigation, route }) {
  const { member } = useSession();
  const taskSheet = useSheet();
  const [scope, setScope] = useState('own');
  const assigneeId = scope === 'own' ? member.id : undefined;
  const tasks = useTasks({ assigneeId, isDone: false });
  useLinkedTask({ navigation, route }, taskSheet.open);

  const openNewTask = () => taskSheet.open({ assigneeId });
  const empty = (
    <StateView
      icon="checkmark-done"
      title="No open tasks"
      text={
        assigneeId ? 'Tasks assigned to you show up here.' : 'The open tasks of every project show up here.'
      }
      action={{ label: 'Add a task', icon: 'add', onPress: openNewTask }}
    />
  );
  return (
    <Screen
      title="Open tasks"
      actions={<IconButton variant="primary" icon="add" label="New task" onPress={openNewTask} />}
      header={<SegmentedControl isOnBackground options={SCOPE_OPTIONS} value={scope} onChange={setScope} />}
      query={tasks}
      subject="tasks"
    >
      <GroupedTaskList list={tasks} showsAssignee={!assigneeId} empty={empty} onTaskPress={taskSheet.open} />
      <TaskSheet sheet={taskSheet} />
    </Screen>
  );
}
