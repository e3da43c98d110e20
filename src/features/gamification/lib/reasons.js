/** How each reason for an award looks, and its field in the point rules. */
export const POINT_REASONS = {
  on_time: {
    icon: 'alarm',
    tone: 'info',
    label: 'On time',
    description: 'Clocked in on time',
    ruleField: 'onTimePoints',
    ruleText: 'Clocking in at most 5 minutes after the shift starts, once a day.',
  },
  task_done: {
    icon: 'hammer',
    tone: 'teal',
    label: 'Task done',
    description: 'Finished a task',
    ruleField: 'taskDonePoints',
    ruleText: 'For the person the task is assigned to. Reopening it takes the points back.',
  },
  streak: {
    icon: 'flame',
    tone: 'primary',
    label: 'Streak',
    description: '5 shift days in a row on time',
    ruleField: 'streakPoints',
    ruleText: 'Every 5 shift days in a row on time. Days off and leave don’t break it.',
  },
};
