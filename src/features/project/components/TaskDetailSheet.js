import { StyleSheet, View } from 'react-native';

import { IconTile, InlineBanner, ListRow, ModalSheet } from '../../../components';
import { formatDate } from '../../../lib/dates';
import { useMemberNames } from '../../member';
import { TASK_STATUS_LABELS } from '../lib/tasks';

/** Shows a task that the member cannot edit. */
export function TaskDetailSheet({ task, projectName, ...sheetProps }) {
  const getMemberName = useMemberNames();
  const details = [
    { icon: 'flag', label: 'Status', text: TASK_STATUS_LABELS[task.status] },
    {
      icon: 'person',
      label: 'Assigned to',
      text: task.assigneeId ? getMemberName(task.assigneeId) : 'No one yet',
    },
    { icon: 'calendar', label: 'Due date', text: task.dueDate ? formatDate(task.dueDate) : 'Not set' },
  ];
  return (
    <ModalSheet {...sheetProps} icon="checkmark-circle" title={task.title} subtitle={projectName}>
      <View>
        {details.map(({ icon, label, text }) => (
          <ListRow
            key={label}
            leading={<IconTile icon={icon} />}
            title={text}
            subtitle={label}
            style={styles.row}
          />
        ))}
      </View>
      <InlineBanner icon="lock-closed" title="You can only change tasks that are assigned to you." />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 4 } });
