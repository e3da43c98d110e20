import { showErrorToast, showToast, useSheet } from '../../../components';
import { useServices, useSession, useToday } from '../../../runtime';
import { CONFLICT_CODE, getResourceId } from '../lib/assignments';
import { formatSlot } from '../lib/labels';
import { useAssignmentChanges } from './useAssignmentChanges';

/**
 * Saves a move or resize without a form. Returns `reschedule(assignment, values)`, and the `conflictSheet`
 * whose value is `{ conflicts, assignment, onConfirm }` when the change needs confirmation.
 */
export function useReschedule(directory) {
  const { updateAssignment } = useAssignmentChanges(directory);
  const { haptics } = useServices();
  const { timeZone } = useSession();
  const today = useToday();
  const conflictSheet = useSheet();

  async function saveChange(assignment, values, options) {
    await updateAssignment(assignment, values, options);
    const updated = { ...assignment, ...values };
    const originalValues = Object.fromEntries(Object.keys(values).map((field) => [field, assignment[field]]));
    const undoChange = () =>
      updateAssignment(updated, originalValues, { isConfirmed: true }).catch(showErrorToast);
    const { shortName } = directory.getResource(getResourceId(updated));
    showToast(`${shortName} · ${formatSlot(updated, timeZone, today)}`, {
      action: { label: 'Undo', onPress: undoChange },
    });
  }

  async function reschedule(assignment, values) {
    try {
      await saveChange(assignment, values);
    } catch (error) {
      haptics.signalError();
      if (error.code !== CONFLICT_CODE) {
        showErrorToast(error);
        return;
      }
      conflictSheet.open({
        conflicts: error.conflicts,
        assignment: { ...assignment, ...values },
        onConfirm: () => saveChange(assignment, values, { isConfirmed: true }),
      });
    }
  }

  return { reschedule, conflictSheet };
}
