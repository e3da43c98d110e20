/** The props of each role's `ToneBadge`. */
export const ROLE_BADGES = {
  employee: { label: 'Employee', tone: 'neutral' },
  manager: { label: 'Manager', tone: 'info' },
  admin: { label: 'Admin', tone: 'primary' },
};

export const getFirstName = (name) => name.trim().split(/\s+/)[0];
