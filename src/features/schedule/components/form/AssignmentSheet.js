import { useForm } from 'react-hook-form';

import { ActionButton, FormField, FormSheet, showToast, useSheet } from '../../../../components';
import { useSession, useToday } from '../../../../runtime';
import { ProjectField } from '../../../project';
import { useAssignmentChanges } from '../../hooks/useAssignmentChanges';
import { useDirectory } from '../../hooks/useDirectory';
import { getFormValues, getNewFormValues, toAssignmentValues, toSeries } from '../../lib/assignmentForm';
import { CONFLICT_CODE } from '../../lib/assignments';
import { ConflictSheet } from '../ConflictSheet';
import { AvailabilityBanner } from './AvailabilityBanner';
import { DeleteAssignmentSheet } from './DeleteAssignmentSheet';
import { RepeatFields } from './RepeatFields';
import { ResourceFields } from './ResourceFields';
import { TimeFields } from './TimeFields';

/**
 * Edits `assignment`, or creates assignments from `initialValues`: any of `memberId`, `assetId`, `kind`,
 * `projectId`, `date`, `startTime` and `endTime`. Give it a new `key` for each opening.
 */
export function AssignmentSheet({ isVisible, onClose, assignment, initialValues = {} }) {
  const { timeZone, hasModule } = useSession();
  const today = useToday();
  const directory = useDirectory();
  const { createAssignments, updateAssignment, deleteAssignment } = useAssignmentChanges(directory);
  const conflictSheet = useSheet();
  const deleteSheet = useSheet();
  const form = useForm({
    defaultValues: assignment ? getFormValues(assignment, timeZone) : getNewFormValues(initialValues, today),
  });

  async function saveSeries(series, options) {
    const { isSent } = await (assignment
      ? updateAssignment(assignment, toAssignmentValues(series), options)
      : createAssignments(series, options));
    showToast(isSent ? 'Assignment saved' : 'Saved on this phone');
  }

  async function handleSubmit(values) {
    const series = toSeries(values, timeZone);
    try {
      await saveSeries(series);
      return true;
    } catch (error) {
      if (error.code !== CONFLICT_CODE) throw error;
      conflictSheet.open({
        conflicts: error.conflicts,
        assignment: toAssignmentValues(series),
        onConfirm: () => saveSeries(series, { isConfirmed: true }).then(onClose),
      });
      return false;
    }
  }

  async function handleDelete(options) {
    await deleteAssignment(assignment, options);
    showToast('Assignment deleted');
    onClose();
  }

  const newSubtitle = hasModule('assets') ? 'Book a person or an asset' : 'Book one or several people';
  return (
    <>
      <FormSheet
        isVisible={isVisible}
        onClose={onClose}
        form={form}
        onSubmit={handleSubmit}
        icon="calendar"
        title={assignment ? 'Edit assignment' : 'New assignment'}
        subtitle={assignment ? assignment.isRepeated && 'Changes apply to this day only' : newSubtitle}
        submitLabel="Save assignment"
        footer={
          assignment && (
            <ActionButton
              variant="text"
              tone="danger"
              isCompact
              label="Delete assignment"
              onPress={() => deleteSheet.open()}
            />
          )
        }
      >
        <ResourceFields form={form} isNew={!assignment} />
        {hasModule('projects') && (
          <FormField form={form} name="projectId" as={ProjectField} label="Project" noneLabel="No project" />
        )}
        <TimeFields form={form} />
        {!assignment && <RepeatFields form={form} />}
        <AvailabilityBanner form={form} assignmentId={assignment?.id} directory={directory} />
      </FormSheet>
      <ConflictSheet
        sheet={conflictSheet}
        directory={directory}
        safeLabel={
          conflictSheet.value?.assignment.assetId ? 'Choose another asset' : 'Choose another person or time'
        }
      />
      {assignment && (
        <DeleteAssignmentSheet
          {...deleteSheet.props}
          assignment={assignment}
          directory={directory}
          onDelete={handleDelete}
        />
      )}
    </>
  );
}
