import { useCallback, useMemo } from 'react';

import { CardSlice, RecordList, SectionHeading } from '../../../components';
import { useToday } from '../../../runtime';
import { getFirstName, useMemberNames } from '../../member';
import { useProjectsById } from '../hooks/useProjects';
import { useTaskActions } from '../hooks/useTaskActions';
import { isArchived } from '../lib/projects';
import { groupByDueDate } from '../lib/tasks';
import { OpenTaskRow } from './OpenTaskRow';
import { TASK_TEXT_INSET } from './TaskRow';

const getRowType = (row) => (row.task ? 'task' : 'heading');

function flattenGroups(groups) {
  return groups.flatMap(({ title, tasks }) => [
    { id: title, title },
    ...tasks.map((task, index) => ({
      id: task.id,
      task,
      isFirst: index === 0,
      isLast: index === tasks.length - 1,
    })),
  ]);
}

/** Draws `list`, a `useTasks` result, as one card per range of due dates, without archived projects. */
export function GroupedTaskList({ list, showsAssignee, empty, onTaskPress }) {
  const today = useToday();
  const projectsById = useProjectsById();
  const getMemberName = useMemberNames();
  const { advanceStatus } = useTaskActions();

  const rows = useMemo(() => {
    const tasks = list.items?.filter((task) => !isArchived(projectsById.get(task.projectId) ?? {}));
    return tasks && flattenGroups(groupByDueDate(tasks, today));
  }, [list.items, projectsById, today]);

  const renderRow = useCallback(
    ({ title, task, isFirst, isLast }) => {
      if (!task) return <SectionHeading title={title} />;
      const assigneeName =
        showsAssignee && (task.assigneeId ? getFirstName(getMemberName(task.assigneeId)) : 'Unassigned');
      return (
        <CardSlice isFirst={isFirst} isLast={isLast} dividerInset={TASK_TEXT_INSET}>
          <OpenTaskRow
            task={task}
            caption={[assigneeName, projectsById.get(task.projectId)?.name].filter(Boolean).join(' · ')}
            today={today}
            onAdvance={advanceStatus}
            onPress={onTaskPress}
          />
        </CardSlice>
      );
    },
    [advanceStatus, getMemberName, onTaskPress, projectsById, showsAssignee, today],
  );

  return (
    <RecordList
      list={list}
      items={rows}
      layout="plain"
      renderItem={renderRow}
      getItemType={getRowType}
      empty={empty}
    />
  );
}
