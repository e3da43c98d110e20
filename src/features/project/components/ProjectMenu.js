import { ConfirmSheet, IconButton, MenuSheet, showErrorToast, useSheet } from '../../../components';
import { useProjectActions } from '../hooks/useProjectActions';
import { isArchived } from '../lib/projects';

/** The app bar button of Project detail, with its sheets. */
export function ProjectMenu({ project, onEdit }) {
  const menu = useSheet();
  const archiveSheet = useSheet();
  const { archiveProject, restoreProject } = useProjectActions();
  const statusAction = isArchived(project)
    ? {
        label: 'Restore project',
        icon: 'arrow-undo',
        onPress: () => restoreProject(project).catch(showErrorToast),
      }
    : { label: 'Archive project', icon: 'archive', onPress: () => archiveSheet.open() };
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="Project menu" onPress={() => menu.open()} />
      <MenuSheet
        {...menu.props}
        title={project.name}
        actions={[{ label: 'Edit project', icon: 'create', onPress: onEdit }, statusAction]}
      />
      <ConfirmSheet
        {...archiveSheet.props}
        icon="archive"
        title="Archive this project?"
        subtitle={project.name}
        text="It moves to Archived, and its open tasks leave everyone’s lists. Hours and costs stay, and you can restore it."
        confirmLabel="Archive"
        onConfirm={() => archiveProject(project)}
      />
    </>
  );
}
