export const ASSET_KINDS = {
  vehicle: { label: 'Vehicle', icon: 'car', tone: 'teal' },
  equipment: { label: 'Equipment', icon: 'construct', tone: 'violet' },
  other: { label: 'Other', icon: 'cube', tone: 'neutral' },
};

/** The props of each status's `ToneBadge`. */
export const ASSET_STATUSES = {
  available: { label: 'Available', tone: 'success' },
  in_use: { label: 'In use', tone: 'info' },
  maintenance: { label: 'Maintenance', tone: 'warning' },
  retired: { label: 'Retired', tone: 'neutral' },
};

const toOptions = (entriesByValue) =>
  Object.entries(entriesByValue).map(([value, { label }]) => ({ value, label }));

export const KIND_OPTIONS = toOptions(ASSET_KINDS);
export const STATUS_OPTIONS = toOptions(ASSET_STATUSES);
