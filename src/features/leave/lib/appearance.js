/** The props of each type's `ToneBadge`. */
export const LEAVE_TYPES = {
  annual: { label: 'Annual', icon: 'sunny', tone: 'info' },
  sick: { label: 'Sick', icon: 'medkit', tone: 'violet' },
  unpaid: { label: 'Unpaid', icon: 'wallet', tone: 'neutral' },
};

export const LEAVE_STATUSES = {
  pending: { label: 'Pending', icon: 'hourglass', tone: 'warning' },
  approved: { label: 'Approved', icon: 'checkmark', tone: 'success' },
  rejected: { label: 'Rejected', icon: 'close', tone: 'danger' },
  cancelled: { label: 'Cancelled', icon: 'remove', tone: 'neutral' },
};
