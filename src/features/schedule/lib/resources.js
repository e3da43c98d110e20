import { compareByStart, getResourceId, groupItems } from './assignments';
import { overlapsDay } from './wallClock';

/** The words for each asset status that conflicts with a booking. */
export const UNAVAILABLE_LABELS = { maintenance: 'In maintenance', retired: 'Retired' };

/**
 * Adds its `assignments` and `leave` to each of `resources`. One that is out of use stays only if it
 * has an assignment.
 */
export function attachSchedule(resources, assignments, leave) {
  const assignmentsById = groupItems(assignments, getResourceId);
  const leaveById = groupItems(leave, getResourceId);
  return resources
    .filter((resource) => resource.isActive || assignmentsById.has(resource.id))
    .map((resource) => ({
      ...resource,
      assignments: (assignmentsById.get(resource.id) ?? []).sort(compareByStart),
      leave: leaveById.get(resource.id) ?? [],
    }));
}

/** Keeps the resources that have an assignment on `projectId`, or all of them if it is null. */
export function filterByProject(resources, projectId) {
  if (!projectId) return resources;
  return resources.filter(({ assignments }) =>
    assignments.some((assignment) => assignment.projectId === projectId),
  );
}

/** Returns `resource` with only the assignments and leave that touch `day`. */
export function restrictToDay(resource, day) {
  const isOnDay = (slot) => overlapsDay(slot, day);
  return {
    ...resource,
    assignments: resource.assignments.filter(isOnDay),
    leave: resource.leave.filter(isOnDay),
  };
}

/**
 * Divides `resources` into the `columns` of those with something on `day`, and the `unbooked` rest.
 * Columns with assignments come first, and unavailable assets last in `unbooked`.
 */
export function partitionByDay(resources, day) {
  const restricted = resources.map((resource) => restrictToDay(resource, day));
  const unassigned = restricted.filter(({ assignments }) => assignments.length === 0);
  const unbooked = unassigned.filter(({ leave, isActive }) => isActive && leave.length === 0);
  return {
    columns: [
      ...restricted.filter(({ assignments }) => assignments.length > 0),
      ...unassigned.filter(({ leave }) => leave.length > 0),
    ],
    unbooked: [
      ...unbooked.filter(({ unavailableLabel }) => !unavailableLabel),
      ...unbooked.filter(({ unavailableLabel }) => unavailableLabel),
    ],
  };
}
