/** How each reason for an award looks, its field in the point rules, and the modules that it needs. */
export const POINT_REASONS = {
  on_time: {
    icon: 'alarm',
    tone: 'info',
    label: 'On time',
    description: 'Clocked in on time',
    requiredModules: ['attendance', 'resources'],
    ruleField: 'onTimePoints',
    ruleText: 'Clocking in at most 5 minutes after the shift starts, once a day.',
  },
  task_done: {
    icon: 'hammer',
    tone: 'teal',
    label: 'Task done',
    description: 'Finished a task',
    requiredModules: ['projects'],
    ruleField: 'taskDonePoints',
    ruleText: 'For the person the task is assigned to. Reopening it takes the points back.',
  },
  streak: {
    icon: 'flame',
    tone: 'primary',
    label: 'Streak',
    description: '5 shift days in a row on time',
    requiredModules: ['attendance', 'resources'],
    ruleField: 'streakPoints',
    ruleText: 'Every 5 shift days in a row on time. Days off don’t break it.',
  },
};
