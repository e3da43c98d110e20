import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { IconTile, ListRow, RowGroup, Section, useSheet } from '../../../components';
import { usePatchedRecords } from '../../../offline';
import { useSession, useToday } from '../../../runtime';
import { TASK_RESOURCE } from '../api/resources';
import { useProjectsById } from '../hooks/useProjects';
import { useTaskActions } from '../hooks/useTaskActions';
import { compareTasks, matchesTaskFilter } from '../lib/tasks';
import { OpenTaskRow } from './OpenTaskRow';
import { TASK_TEXT_INSET } from './TaskRow';
import { TaskSheet } from './TaskSheet';

const MAX_SHOWN_COUNT = 3;

export function HomeTasks({ home }) {
  const navigation = useNavigation();
  const { member } = useSession();
  const today = useToday();
  const taskSheet = useSheet();
  const projectsById = useProjectsById();
  const { advanceStatus } = useTaskActions();
  const entries = home?.projects?.openTasks;
  const storedTasks = useMemo(() => entries?.map((entry) => entry.task), [entries]);
  const tasks = usePatchedRecords(TASK_RESOURCE.entity, storedTasks)
    ?.filter((task) => matchesTaskFilter(task, { assigneeId: member.id, isDone: false }))
    .sort(compareTasks)
    .slice(0, MAX_SHOWN_COUNT);
  if (!tasks) return null;

  const getProjectName = ({ id, projectId }) =>
    projectsById.get(projectId)?.name ?? entries.find((entry) => entry.task.id === id)?.projectName;
  return (
    <Section title="Open tasks" linkLabel="See all" onLinkPress={() => navigation.navigate('AllTasks')}>
      <RowGroup dividerInset={TASK_TEXT_INSET}>
        {tasks.map((task) => (
          <OpenTaskRow
            key={task.id}
            task={task}
            caption={getProjectName(task)}
            today={today}
            onAdvance={advanceStatus}
            onPress={taskSheet.open}
          />
        ))}
        {tasks.length === 0 && (
          <ListRow
            leading={<IconTile icon="checkmark-done" tone="success" />}
            title="No open tasks"
            subtitle="Tasks assigned to you show up here."
          />
        )}
      </RowGroup>
      <TaskSheet sheet={taskSheet} />
    </Section>
  );
}
