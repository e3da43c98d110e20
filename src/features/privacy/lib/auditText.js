const ENTITIES = {
  asset: { noun: 'an asset', icon: 'construct', tone: 'violet' },
  assignment: { noun: 'an assignment', icon: 'calendar', tone: 'violet' },
  auth_session: { noun: 'a sign-in', icon: 'log-in', tone: 'neutral' },
  company: { noun: 'the company settings', icon: 'business', tone: 'primary' },
  contact: { noun: 'a contact', icon: 'people', tone: 'info' },
  correction: { noun: 'a timesheet correction', icon: 'time', tone: 'warning' },
  correction_request: { noun: 'a timesheet request', icon: 'time', tone: 'warning' },
  customer: { noun: 'a customer', icon: 'people', tone: 'info' },
  holiday: { noun: 'a holiday', icon: 'sunny', tone: 'warning' },
  interaction: { noun: 'a customer log entry', icon: 'people', tone: 'info' },
  invite: { noun: 'an invite', icon: 'person-add', tone: 'primary' },
  leave_allowance: { noun: 'a leave allowance', icon: 'sunny', tone: 'warning' },
  leave_request: { noun: 'a leave request', icon: 'sunny', tone: 'warning' },
  material: { noun: 'a material', icon: 'cube', tone: 'teal' },
  member: { icon: 'person', tone: 'primary' },
  notification: { noun: 'a notification', icon: 'notifications', tone: 'neutral' },
  pay_rate: { noun: 'a pay rate', icon: 'cash', tone: 'success' },
  point_rules: { noun: 'the point rules', icon: 'trophy', tone: 'primary' },
  project: { noun: 'a project', icon: 'briefcase', tone: 'info' },
  push_token: { noun: 'a device for alerts', icon: 'notifications', tone: 'neutral' },
  scan: { noun: 'a scan', icon: 'qr-code', tone: 'success' },
  site: { noun: 'a site', icon: 'location', tone: 'primary' },
  stock_movement: { noun: 'a stock movement', icon: 'cube', tone: 'teal' },
  task: { noun: 'a task', icon: 'checkbox', tone: 'info' },
  work_session: { noun: 'a work session', icon: 'time', tone: 'warning' },
};

const VERBS = {
  activate: 'Activated',
  approve: 'Approved',
  auto_close: 'Auto-closed',
  cancel: 'Cancelled',
  change_role: 'Changed the role of',
  create: 'Added',
  deactivate: 'Deactivated',
  decline: 'Declined',
  delete: 'Deleted',
  export: 'Exported the data of',
  issue_reset_code: 'Issued a reset code for',
  read: 'Read',
  redeem: 'Redeemed',
  reject: 'Rejected',
  replace_secret: 'Replaced the QR secret of',
  resolve: 'Resolved',
  revoke: 'Revoked',
  update: 'Changed',
};

/** The entries that a verb and a noun describe badly, by "entity.action". */
const SENTENCES = {
  'asset.import': 'Imported assets',
  'auth_session.revoke': 'Ended a sign-in that two devices were using',
  'auth_session.sign_in': 'Signed in',
  'auth_session.sign_out': 'Signed out',
  'company.create': 'Created the company',
  'correction.add_session': 'Added a missed work session',
  'correction.confirm': 'Confirmed an auto-closed work session',
  'correction.correct_time': 'Corrected the times of a work session',
  'correction.remove_session': 'Removed a work session',
  'correction.use_next_scan': 'Made the next scan a clock-out',
  'correction.void_scan': 'Voided a scan',
  'customer.import': 'Imported customers',
  'material.import': 'Imported materials',
  'member.change_password': 'Changed their password',
  'member.create': 'Joined the company',
  'member.erase': 'Erased a person',
  'member.request_erasure': 'Asked to delete their account',
  'member.reset_password': 'Reset their password',
  'member.withdraw_erasure_request': 'Withdrew their request to be deleted',
  'notification.read_all': 'Marked all notifications as read',
  'scan.create': 'Scanned a site code',
};

const toWords = (snakeCase) => snakeCase.replaceAll('_', ' ');

/** Returns the `title`, `icon` and `tone` of `log`. What only a newer server records is shown by its technical name. */
export function describeAuditLog({ action, entity, entityId }, getMemberName) {
  const { noun = toWords(entity), icon = 'document-text', tone = 'neutral' } = ENTITIES[entity] ?? {};
  const object = (entity === 'member' && getMemberName(entityId)) || noun;
  const verb = VERBS[action];
  const title =
    SENTENCES[`${entity}.${action}`] ??
    (verb ? `${verb} ${object}` : `Changed ${object} (${toWords(action)})`);
  return { title, icon, tone };
}
