import { useForm } from 'react-hook-form';

import {
  ActionButton,
  ConfirmSheet,
  DateField,
  FormField,
  FormSheet,
  SegmentedControl,
  useSheet,
} from '../../../components';
import { NAME_RULES, requireValue } from '../../../lib/fieldRules';
import { useSession } from '../../../runtime';
import { MemberField } from '../../member';
import { useTaskActions } from '../hooks/useTaskActions';
import { canDeleteTask, TASK_STATUS_LABELS } from '../lib/tasks';
import { ProjectField } from './ProjectField';

const STATUS_OPTIONS = Object.entries(TASK_STATUS_LABELS).map(([value, label]) => ({ value, label }));
const TITLE_RULES = requireValue('Say what needs to be done.', NAME_RULES);
const PROJECT_RULES = requireValue('Choose a project.');

/** Edits `task`, or adds one if it has no `id`. Without a `projectId`, it asks for the project. */
export function TaskFormSheet({ task, projectName, ...sheetProps }) {
  const session = useSession();
  const deleteSheet = useSheet();
  const { createTask, updateTask, deleteTask } = useTaskActions();
  const isNew = !task.id;
  const form = useForm({
    defaultValues: {
      projectId: task.projectId ?? null,
      title: task.title ?? '',
      status: task.status ?? 'todo',
      assigneeId: session.canManage ? (task.assigneeId ?? null) : session.member.id,
      dueDate: task.dueDate ?? null,
    },
  });

  function handleSubmit(formValues) {
    const values = { ...formValues, title: formValues.title.trim() };
    return isNew ? createTask(values) : updateTask(task, values);
  }

  async function handleDelete() {
    await deleteTask(task);
    sheetProps.onClose();
  }

  const deleteButton = !isNew && canDeleteTask(task, session) && (
    <ActionButton
      variant="text"
      tone="danger"
      isCompact
      label="Delete task"
      onPress={() => deleteSheet.open()}
    />
  );
  return (
    <>
      <FormSheet
        {...sheetProps}
        form={form}
        icon="checkmark-circle"
        title={isNew ? 'New task' : 'Edit task'}
        subtitle={projectName}
        submitLabel={isNew ? 'Save task' : 'Save changes'}
        onSubmit={handleSubmit}
        footer={deleteButton}
      >
        <FormField form={form} name="status" as={SegmentedControl} options={STATUS_OPTIONS} />
        <FormField
          form={form}
          name="title"
          rules={TITLE_RULES}
          label="Title"
          placeholder="What needs to be done?"
        />
        {!task.projectId && (
          <FormField form={form} name="projectId" rules={PROJECT_RULES} as={ProjectField} />
        )}
        {session.canManage && (
          <FormField
            form={form}
            name="assigneeId"
            as={MemberField}
            label="Assigned to"
            noneLabel="No one yet"
          />
        )}
        <FormField form={form} name="dueDate" as={DateField} label="Due date" isOptional />
      </FormSheet>
      <ConfirmSheet
        {...deleteSheet.props}
        icon="trash"
        title="Delete this task?"
        subtitle={task.title}
        text="It is removed for everyone. This can’t be undone."
        confirmLabel="Delete"
        isDestructive
        onConfirm={handleDelete}
      />
    </>
  );
}
