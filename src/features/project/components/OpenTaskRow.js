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

/** A task in a list that spans projects. `caption` names its project. */
export const OpenTaskRow = memo(function OpenTaskRow({ task, caption, today, ...handlers }) {
  const dueDate = describeDueDate(task, today);
  const subtitle = Boolean(caption) && (
    <AppText variant="caption" isSecondary numberOfLines={1}>
      {caption}
    </AppText>
  );
  return (
    <TaskRow
      task={task}
      subtitle={subtitle}
      trailing={dueDate && <DueDateLabel {...dueDate} />}
      {...handlers}
    />
  );
});
