/** The props of each role's `ToneBadge`. */
export const ROLE_BADGES = {
  employee: { label: 'Employee', tone: 'neutral' },
  manager: { label: 'Manager', tone: 'info' },
  admin: { label: 'Admin', tone: 'primary' },
};

const ERASED_MEMBER_NAME = 'Former member';

export const getFirstName = (name) => (name === ERASED_MEMBER_NAME ? name : name.trim().split(/\s+/)[0]);
