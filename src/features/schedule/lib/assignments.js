export const ENTITY = 'assignment';
export const ASSIGNMENTS_PATH = '/assignments';
export const SERIES_PATH = '/assignment-series';
export const CONFLICT_CODE = 'assignment_conflict';

/** A "resource" is the member or the asset of an assignment or a conflict. */
export const getResourceId = ({ memberId, assetId }) => memberId ?? assetId;

export const hasConflicts = (assignment) => assignment.conflicts?.length > 0;

export const compareByStart = (first, second) =>
  Date.parse(first.start) - Date.parse(second.start) || (first.id < second.id ? -1 : 1);

/** Returns a Map from each `getKey(item)` to its items, in their order. */
export function groupItems(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
}
