const {
  chooseCsvFile,
  demoteToEmployee,
  denyCamera,
  failServer,
  fill,
  goOffline,
  scanSiteCode,
  scrollToEnd,
  stallServer,
  waitForText,
} = require('./steps');

const GUEST = ['guest'];
const EMPLOYEE = ['employee'];
const MANAGER = ['manager'];
const ADMIN = ['admin'];
const STAFF = ['employee', 'manager'];
const EVERYONE = [...STAFF, 'admin'];

const PROJECT = ['Projects', /Riverside Apartments.*%/];
const CUSTOMER = ['More', 'Customers', /Harbour Homes/];
const ASSET = ['More', 'Assets', /Tipper truck/];
const MATERIAL = ['More', 'Materials', /Cement/];
const LEAVE = ['More', 'Leave'];
const TIMESHEET = ['More', 'Timesheet'];
const REPORTS = ['More', 'Reports'];
const PROFILE = ['Profile'];
const ADMIN_SCREEN = ['More', 'Admin'];
const MEMBER = [...ADMIN_SCREEN, 'Members', /Marcus/];
const SITE_CODE = [...ADMIN_SCREEN, 'Sites', 'Show code of Riverside'];
const IMPORT = ['More', 'Customers', 'Import'];
const CSV_FILE = chooseCsvFile('Company,E-mail\nHarbour Homes,\nAshby Dental,at reception\n');
const OFFLINE_PROJECT = [
  'Projects',
  goOffline,
  'Create first project',
  fill('Name', 'Quayside'),
  'Create project',
  waitForText('1 change waiting'),
];

// Each row is [scene, roles, steps from Home]; steps.js says what a step is.

/** Screens that exist in every company. */
const LIST_ROWS = [
  ['home', EVERYONE, []],
  ['notifications', STAFF, ['Notifications']],
  ['profile', EMPLOYEE, PROFILE],
  ['more', EVERYONE, ['More']],
  ['timesheet', STAFF, TIMESHEET],
  ['projects', STAFF, ['Projects']],
  ['calendar-day', STAFF, ['Calendar']],
  ['calendar-week', STAFF, ['Calendar', 'Week$']],
  ['customers', STAFF, ['More', 'Customers']],
  ['leave', STAFF, LEAVE],
  ['team-leave', MANAGER, [...LEAVE, 'Team leave']],
  ['assets', STAFF, ['More', 'Assets']],
  ['materials', STAFF, ['More', 'Materials']],
  ['leaderboard', EMPLOYEE, ['More', 'Leaderboard']],
  ['reports', MANAGER, REPORTS],
  ...['Projects', 'Team', 'Leave', 'Stock', 'Points'].map((tab) => [
    `reports-${tab.toLowerCase()}`,
    MANAGER,
    [...REPORTS, `${tab}$`],
  ]),
  ...['Members', 'Sites', 'Company'].map((tab) => [
    `admin-${tab.toLowerCase()}`,
    ADMIN,
    [...ADMIN_SCREEN, `${tab}$`],
  ]),
  ['audit-log', ADMIN, [...ADMIN_SCREEN, 'Privacy', 'Audit log']],
];

/** Screens and sheets that show a record. */
const RECORD_ROWS = [
  ['home-end', STAFF, [scrollToEnd]],
  ['on-site-now', MANAGER, [/of \d+ expected/]],
  ['timesheet-review', MANAGER, [/Missed clock-outs|Time corrections/]],
  ['work-session', EMPLOYEE, [...TIMESHEET, /\d\d:\d\d–\d\d:\d\d/]],
  ['all-tasks', EMPLOYEE, ['See all']],
  ['project', STAFF, PROJECT],
  ['project-end', MANAGER, [...PROJECT, scrollToEnd]],
  ['project-menu', MANAGER, [...PROJECT, 'Project menu']],
  ['project-form', MANAGER, [...PROJECT, 'Project menu', 'Edit project']],
  ['task-form', MANAGER, [...PROJECT, 'Add task']],
  ['assignment', STAFF, ['Calendar', /^Marcus.*\d\d:\d\d–/]],
  ['assignment-people', MANAGER, ['Calendar', 'New assignment', 'Who']],
  ['calendar-filter', MANAGER, ['Calendar', 'Filter by project']],
  ['customer', STAFF, CUSTOMER],
  ['customer-end', MANAGER, [...CUSTOMER, scrollToEnd]],
  ['customer-form', MANAGER, [...CUSTOMER, 'More actions', 'Edit customer']],
  ['customer-delete', MANAGER, [...CUSTOMER, 'More actions', 'Delete customer']],
  ['interaction-form', MANAGER, [...CUSTOMER, 'Add note']],
  ['contact-form', MANAGER, [...CUSTOMER, 'Add contact']],
  ['leave-approvals', MANAGER, [/Leave approvals/]],
  ['leave-decision', MANAGER, [/Leave approvals/, 'Reject']],
  ['leave-detail', EMPLOYEE, [...LEAVE, /Annual ·/]],
  ['asset', STAFF, ASSET],
  ['asset-form', MANAGER, [...ASSET, 'Edit asset']],
  ['asset-serviced', MANAGER, [...ASSET, 'Mark serviced']],
  ['asset-booking', MANAGER, [...ASSET, 'Book asset']],
  ['material', STAFF, MATERIAL],
  ['material-usage', EMPLOYEE, [...MATERIAL, 'Log usage']],
  ['material-count', MANAGER, [...MATERIAL, 'Count stock']],
  ['material-picker', EMPLOYEE, ['More', 'Materials', 'Log usage']],
  ['reports-people', MANAGER, [...REPORTS, 'By person']],
  ['reports-performance', MANAGER, [...REPORTS, 'Team$', /Marcus/]],
  ['member', ADMIN, MEMBER],
  ['member-form', ADMIN, [...MEMBER, 'Edit name and role']],
  ['member-reset-code', ADMIN, [...MEMBER, 'Reset password']],
  ['member-deactivate', ADMIN, [...MEMBER, 'Active']],
  ['member-pay-rate', ADMIN, [...MEMBER, 'Add rate']],
  ['member-allowance', ADMIN, [...MEMBER, /days a year/]],
  ['member-erase', ADMIN, [...MEMBER, 'Erase person']],
  ['site-qr', ADMIN, SITE_CODE],
  ['site-display-confirmation', ADMIN, [...SITE_CODE, 'Use this device']],
];

/** Forms and states that do not depend on the company's records. */
const FORM_ROWS = [
  ['sign-in', GUEST, []],
  ['sign-in-invalid', GUEST, ['Sign in']],
  ['sign-up-company', GUEST, ['Create company']],
  ['sign-up-invite', GUEST, ['Use invite code']],
  ['forgot-password', GUEST, ['Forgot password']],
  ['reset-password', GUEST, [fill('E-mail', 'marcus@example.com'), 'Forgot password', 'I have a code']],
  ['scan', EMPLOYEE, ['Scan to clock']],
  ['scan-camera-denied', EMPLOYEE, [denyCamera, 'Scan to clock']],
  ['scan-confirmation', EMPLOYEE, [scanSiteCode]],
  ['change-password', EMPLOYEE, [...PROFILE, 'Change password']],
  ['leave-form', EMPLOYEE, [...LEAVE, 'Request leave']],
  ['assignment-form', MANAGER, ['Calendar', 'New assignment']],
  ['time-picker', MANAGER, ['Calendar', 'New assignment', 'From:']],
  ['material-form', MANAGER, ['More', 'Materials', 'Create first material']],
  ['import', MANAGER, IMPORT],
  ['import-columns', MANAGER, [...IMPORT, CSV_FILE, waitForText('Preview the rows')]],
  ['import-preview', MANAGER, [...IMPORT, CSV_FILE, 'Preview the rows', waitForText('at reception')]],
  ['admin-modules', ADMIN, ADMIN_SCREEN],
  ['admin-module-off', ADMIN, [...ADMIN_SCREEN, /Leave/]],
  ['admin-points', ADMIN, [...ADMIN_SCREEN, 'Points$']],
  ['admin-privacy', ADMIN, [...ADMIN_SCREEN, 'Privacy']],
  ['holiday-form', ADMIN, [...ADMIN_SCREEN, 'Company$', 'Add holiday']],
  ['site-form', ADMIN, [...ADMIN_SCREEN, 'Sites', 'Create first site']],
  ['invite', ADMIN, [...ADMIN_SCREEN, 'Members', 'Invite people']],
  ['invite-code', ADMIN, [...ADMIN_SCREEN, 'Members', 'Invite people', 'Create code', waitForText(/^Share/)]],
  ['invite-crew', ADMIN, [...ADMIN_SCREEN, 'Members', 'Invite people', 'Paste a list']],
  ['waiting-changes', EMPLOYEE, ['More', 'Waiting changes']],
  ['state-pending-sync', MANAGER, OFFLINE_PROJECT],
  ['state-pending-sync-list', MANAGER, [...OFFLINE_PROJECT, /1 change waiting/]],
  ['state-forbidden', MANAGER, [...REPORTS, demoteToEmployee]],
];

const DEMO_ROWS = [
  ['reports-payroll', MANAGER, [...REPORTS, 'Payroll']],
  ['state-offline-home', STAFF, [goOffline]],
  ['state-offline-projects', MANAGER, ['Projects', goOffline]],
  [
    'state-no-results',
    MANAGER,
    ['More', 'Materials', fill('Search materials', 'Lighthouse'), waitForText('No match')],
  ],
  ...Object.entries({
    projects: ['Projects'],
    calendar: ['Calendar'],
    timesheet: TIMESHEET,
    leave: LEAVE,
    reports: REPORTS,
  }).flatMap(([name, steps]) => [
    [`state-loading-${name}`, MANAGER, [stallServer, ...steps]],
    [`state-error-${name}`, MANAGER, [failServer, ...steps]],
  ]),
];

const toScenes = (rows, companies) => rows.map(([name, roles, steps]) => ({ name, roles, steps, companies }));

const SCENES = [
  ...toScenes(LIST_ROWS, ['demo', 'long', 'empty']),
  ...toScenes(RECORD_ROWS, ['demo', 'long']),
  ...toScenes(FORM_ROWS, ['empty']),
  ...toScenes(DEMO_ROWS, ['demo']),
];

module.exports = { SCENES };
