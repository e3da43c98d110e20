import { useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  IconTile,
  ListRow,
  RecordList,
  RowGroup,
  SectionHeading,
  SegmentedControl,
} from '../../../components';
import { formatNumber } from '../../../lib/numbers';
import { useToday } from '../../../runtime';
import { useMemberNames } from '../../member';
import { useTaskActions } from '../hooks/useTaskActions';
import { isDone } from '../lib/tasks';
import { ProjectTaskRow } from './ProjectTaskRow';
import { TASK_TEXT_INSET } from './TaskRow';

function getEmptyRowProps(hasTasks, showsDone) {
  if (!hasTasks)
    return {
      icon: 'list',
      title: 'No tasks yet — add one',
      subtitle: 'Finished tasks make up the progress.',
    };
  if (showsDone)
    return { icon: 'list', title: 'Nothing is done yet', subtitle: 'Tap a task’s circle to move it on.' };
  return { icon: 'checkmark-done', tone: 'success', title: 'Every task is done' };
}

function EmptyRow({ icon, tone, ...rowProps }) {
  return (
    <RowGroup>
      <ListRow leading={<IconTile icon={icon} tone={tone} />} {...rowProps} />
    </RowGroup>
  );
}

/** Draws the open or the done tasks of `list`, the `useTasks` result of one project, between `header` and `footer`. */
export function ProjectTaskList({ list, header, footer, onTaskPress }) {
  const today = useToday();
  const getMemberName = useMemberNames();
  const { advanceStatus } = useTaskActions();
  const [showsDone, setShowsDone] = useState(false);
  const { items } = list;
  const openTasks = useMemo(() => items?.filter((task) => !isDone(task)), [items]);
  const doneTasks = useMemo(() => items?.filter(isDone), [items]);
  const hasTasks = items?.length > 0;

  const renderTask = useCallback(
    (task) => (
      <ProjectTaskRow
        task={task}
        assigneeName={getMemberName(task.assigneeId)}
        today={today}
        onAdvance={advanceStatus}
        onPress={onTaskPress}
      />
    ),
    [advanceStatus, getMemberName, onTaskPress, today],
  );

  const segments = hasTasks && (
    <SegmentedControl
      isOnBackground
      options={[
        { value: false, label: `Open · ${formatNumber(openTasks.length)}` },
        { value: true, label: `Done · ${formatNumber(doneTasks.length)}` },
      ]}
      value={showsDone}
      onChange={setShowsDone}
      style={styles.segments}
    />
  );
  return (
    <RecordList
      list={list}
      items={showsDone ? doneTasks : openTasks}
      layout="rows"
      dividerInset={TASK_TEXT_INSET}
      renderItem={renderTask}
      header={
        <>
          {header}
          <SectionHeading title="Tasks" trailing={segments} />
        </>
      }
      footer={footer}
      empty={<EmptyRow {...getEmptyRowProps(hasTasks, showsDone)} />}
    />
  );
}

const styles = StyleSheet.create({ segments: { width: 208, marginRight: -4 } });
