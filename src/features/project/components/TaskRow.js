import { StyleSheet, View } from 'react-native';

import { ListRow, PendingSyncBadge, Row, Touchable } from '../../../components';
import { useSession } from '../../../runtime';
import { canEditTask, TASK_STATUS_STEPS } from '../lib/tasks';
import { TaskStatusMark } from './TaskStatusMark';

/** Where a task row's text starts. */
export const TASK_TEXT_INSET = 58;

/** A tap on the circle calls `onAdvance(task)` if the member may edit it; one on the rest, `onPress(task)`. */
export function TaskRow({ task, subtitle, trailing, onAdvance, onPress }) {
  const mark = <TaskStatusMark status={task.status} />;
  return (
    <Row gap={0} align="stretch">
      {canEditTask(task, useSession()) ? (
        <Touchable
          aria-label={`${TASK_STATUS_STEPS[task.status].actionLabel} ${task.title}`}
          onPress={() => onAdvance(task)}
          style={styles.mark}
        >
          {mark}
        </Touchable>
      ) : (
        <View style={[styles.mark, styles.readOnlyMark]}>{mark}</View>
      )}
      <ListRow
        title={task.title}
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
  readOnlyMark: { opacity: 0.55 },
  content: { flex: 1, paddingLeft: 0, minHeight: 60, paddingVertical: 8 },
});
