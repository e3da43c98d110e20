/** What each kind of correction is called before (`title`, `submitLabel`) and after it is made (`logTitle`). */
export const CORRECTION_KINDS = {
  confirm: {
    icon: 'checkmark-circle',
    title: 'Confirm these hours',
    text: 'The session keeps its automatic end, and no longer counts as unconfirmed.',
    submitLabel: 'Confirm hours',
    logTitle: 'Hours confirmed',
  },
  correct_time: {
    icon: 'create',
    title: 'Correct times',
    hasTimes: true,
    submitLabel: 'Save correction',
    logTitle: 'Times corrected',
  },
  use_next_scan: {
    icon: 'arrow-forward-circle',
    title: 'Next scan was the clock-out',
    text: 'The session ends at the next scan instead. The scans after it are paired again.',
    submitLabel: 'Use next scan',
    logTitle: 'Next scan used as clock-out',
  },
  void_scan: {
    icon: 'close-circle',
    title: 'Void this scan',
    text: 'The scan stays visible but no longer counts. The other scans are paired again.',
    submitLabel: 'Void scan',
    logTitle: 'Scan voided',
    isDestructive: true,
  },
  add_session: {
    icon: 'add-circle',
    title: 'Add missed session',
    hasTimes: true,
    submitLabel: 'Add session',
    logTitle: 'Session added',
  },
  remove_session: {
    icon: 'trash',
    title: 'Remove session',
    text: 'Its hours no longer count. The timesheet still shows what was removed, and why.',
    submitLabel: 'Remove session',
    logTitle: 'Session removed',
    isDestructive: true,
  },
};
