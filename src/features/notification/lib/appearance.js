const APPEARANCES_BY_KIND = {
  import_summary: { icon: 'document-text', tone: 'teal' },
  leave_approved: { icon: 'checkmark-circle', tone: 'success' },
  leave_rejected: { icon: 'close-circle', tone: 'danger' },
  work_session_auto_closed: { icon: 'time', tone: 'warning' },
};

const APPEARANCES_BY_ENTITY = {
  asset: { icon: 'construct', tone: 'violet' },
  assignment: { icon: 'calendar', tone: 'info' },
  correction_request: { icon: 'time', tone: 'info' },
  leave_request: { icon: 'sunny', tone: 'warning' },
  material: { icon: 'cube', tone: 'warning' },
  member: { icon: 'person', tone: 'neutral' },
  task: { icon: 'hammer', tone: 'teal' },
  work_session: { icon: 'time', tone: 'info' },
};

export const getAppearance = ({ kind, entity }) =>
  APPEARANCES_BY_KIND[kind] ?? APPEARANCES_BY_ENTITY[entity] ?? { icon: 'notifications', tone: 'neutral' };
