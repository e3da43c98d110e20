export const MODULES = [
  { value: 'projects', label: 'Projects', caption: 'Tasks, progress and deadlines', icon: 'briefcase', tone: 'info' },
  { value: 'calendar', label: 'Calendar', caption: 'Day and week schedules', icon: 'calendar', tone: 'violet' },
  { value: 'resources', label: 'Resource planning', caption: 'Assign people and assets', icon: 'people-circle', tone: 'teal' },
  { value: 'attendance', label: 'Attendance', caption: 'Clock in and out by QR code', icon: 'qr-code', tone: 'primary',
    warning: 'Nobody can clock in or out, and scans that are still waiting on phones will be refused.' },
  { value: 'crm', label: 'Customers', caption: 'Contacts and deal stages', icon: 'people', tone: 'info' },
  { value: 'leave', label: 'Leave', caption: 'Requests and approvals', icon: 'sunny', tone: 'warning' },
  { value: 'assets', label: 'Assets', caption: 'Vehicles and equipment', icon: 'construct', tone: 'violet' },
  { value: 'inventory', label: 'Materials & stock', caption: 'Quantities and low-stock alerts', icon: 'cube', tone: 'teal' },
  { value: 'gamification', label: 'Points & badges', caption: 'Streaks and leaderboard', icon: 'trophy', tone: 'primary' },
  { value: 'reports', label: 'Reports', caption: 'Charts and CSV files', icon: 'stats-chart', tone: 'success' },
];
