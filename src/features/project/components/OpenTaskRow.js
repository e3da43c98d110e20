import { memo } from 'react';

import { AppText, ToneBadge } from '../../../components';
import { describeDueDate } from '../lib/tasks';
import { TaskRow } from './TaskRow';

function DueDateLabel({ label, tone }) {
  if (tone) return <ToneBadge label={label} tone={tone} />;
  return (
    <AppText variant="caption" isSecondary>
      {label}
    </AppText>
  );
}

/** A task in a list that spans projects. `subtitle` names its project. */
export const OpenTaskRow = memo(function OpenTaskRow({ task, today, ...props }) {
  const dueDate = describeDueDate(task, today);
  return <TaskRow task={task} trailing={dueDate && <DueDateLabel {...dueDate} />} {...props} />;
});
