import { useChanges } from '../../../offline';
import { useServices, useSession, useToday } from '../../../runtime';
import { listResourceIds, toAssignmentValues } from '../lib/assignmentForm';
import { ASSIGNMENTS_PATH, CONFLICT_CODE, ENTITY, getResourceId, SERIES_PATH } from '../lib/assignments';
import { formatSlot, joinNames } from '../lib/labels';

const CONFIRMED = { confirmConflicts: true };
const BASE_CHANGE = {
  entity: ENTITY,
  confirmation: { errorCode: CONFLICT_CODE, body: CONFIRMED, label: 'Assign anyway' },
};

/** The server and the app write one instant differently, which must not count as an edit. */
function keepEqualInstants(values, assignment) {
  const equalFields = ['start', 'end'].filter(
    (field) => Date.parse(values[field]) === Date.parse(assignment[field]),
  );
  return { ...values, ...Object.fromEntries(equalFields.map((field) => [field, assignment[field]])) };
}

/**
 * The writes of assignments; all work offline. Unless `isConfirmed`, one that meets a conflict rejects
 * with its `conflicts` if the server answers at once, and otherwise waits for confirmation in the queue.
 */
export function useAssignmentChanges(directory) {
  const { createRecord, updateRecord, submitChange } = useChanges();
  const { crypto } = useServices();
  const { timeZone } = useSession();
  const today = useToday();

  function describeChange(verb, resourceIds, slot) {
    const names = joinNames(resourceIds.map((id) => directory.getResource(id).name));
    return `${verb} ${names} · ${formatSlot(slot, timeZone, today)}`;
  }

  function createAssignments(series, { isConfirmed } = {}) {
    const resourceIds = listResourceIds(series);
    const change = { ...BASE_CHANGE, label: describeChange('Assign', resourceIds, series) };
    const confirmation = isConfirmed && CONFIRMED;
    if (resourceIds.length > 1 || series.repeat)
      return submitChange({
        ...change,
        url: SERIES_PATH,
        body: { ...series, ...confirmation, id: crypto.createId() },
      });
    return createRecord({
      ...change,
      path: ASSIGNMENTS_PATH,
      values: { ...toAssignmentValues(series), ...confirmation },
    });
  }

  function updateAssignment(assignment, values, { isConfirmed } = {}) {
    const updated = { ...assignment, ...values };
    return updateRecord({
      ...BASE_CHANGE,
      label: describeChange('Reschedule', [getResourceId(updated)], updated),
      path: ASSIGNMENTS_PATH,
      record: assignment,
      values: keepEqualInstants(values, assignment),
      extraBody: isConfirmed && CONFIRMED,
    });
  }

  function deleteAssignment(assignment, { includeFollowing } = {}) {
    const { id } = assignment;
    return submitChange({
      entity: ENTITY,
      label: describeChange('Unassign', [getResourceId(assignment)], assignment),
      method: 'DELETE',
      url: `${ASSIGNMENTS_PATH}/${id}${includeFollowing ? '?includeFollowing=true' : ''}`,
      recordId: id,
      patches: [{ entity: ENTITY, id, isDeleted: true }],
    });
  }

  return { createAssignments, updateAssignment, deleteAssignment };
}
