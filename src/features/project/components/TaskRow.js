import { StyleSheet } from 'react-native';

import { ListRow, PendingSyncBadge, Row, Touchable } from '../../../components';
import { useSession } from '../../../runtime';
import { canEditTask, TASK_STATUS_LABELS, TASK_STATUS_STEPS } from '../lib/tasks';
import { TaskStatusMark } from './TaskStatusMark';

/** Where a task row's text starts. */
export const TASK_TEXT_INSET = 58;

/** A tap on the circle calls `onAdvance(task)` if the member may edit it; any other, `onPress(task)`. */
export function TaskRow({ task, subtitle, trailing, onAdvance, onPress }) {
  const { title, status } = task;
  const canEdit = canEditTask(task, useSession());
  return (
    <Row gap={0} align="stretch">
      <Touchable
        aria-label={
          canEdit
            ? `${TASK_STATUS_STEPS[status].actionLabel} ${title}`
            : `${TASK_STATUS_LABELS[status]}: ${title}`
        }
        onPress={() => (canEdit ? onAdvance(task) : onPress(task))}
        style={styles.mark}
      >
        <TaskStatusMark status={status} />
      </Touchable>
      <ListRow
        title={title}
        subtitle={subtitle}
        trailing={task.isPendingSync ? <PendingSyncBadge /> : trailing}
        onPress={() => onPress(task)}
        style={styles.content}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  mark: { width: TASK_TEXT_INSET, alignItems: 'center', justifyContent: 'center' },
  content: { flex: 1, paddingLeft: 0, minHeight: 60, paddingVertical: 8 },
});
