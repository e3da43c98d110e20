import { memo } from 'react';
import { View } from 'react-native';

import { AppText, InitialsAvatar } from '../../../components';
import { describeDueDate, TASK_STATUS_LABELS } from '../lib/tasks';
import { TaskRow } from './TaskRow';

/** A task on its project's screen, with its status, due date and assignee. */
export const ProjectTaskRow = memo(function ProjectTaskRow({ task, assigneeName, today, ...handlers }) {
  const dueDate = describeDueDate(task, today);
  const subtitle = (
    <AppText variant="caption" isSecondary>
      {TASK_STATUS_LABELS[task.status]}
      {dueDate && ' · '}
      {dueDate && (
        <AppText variant="caption" isSecondary tone={dueDate.tone} weight={dueDate.tone && 600}>
          {dueDate.label}
        </AppText>
      )}
    </AppText>
  );
  const avatar = task.assigneeId && (
    <View role="img" aria-label={assigneeName}>
      <InitialsAvatar id={task.assigneeId} name={assigneeName} size={32} />
    </View>
  );
  return <TaskRow task={task} subtitle={subtitle} trailing={avatar} {...handlers} />;
});
