import { IconButton, InlineBanner, PickerSheet, useSheet } from '../../../components';
import { isArchived, ProjectIcon, useProjects } from '../../project';

const ALL_PROJECTS = { value: null, label: 'All projects' };

export function ProjectFilterButton({ projectId, onChange }) {
  const sheet = useSheet();
  const { items = [] } = useProjects();
  const options = items
    .filter((project) => !isArchived(project))
    .map(({ id, name }) => ({
      value: id,
      label: name,
      leading: <ProjectIcon id={id} size={32} />,
    }));
  return (
    <>
      <IconButton
        variant={projectId ? 'primary' : 'muted'}
        icon="filter"
        label="Filter by project"
        size={36}
        hitSlop={6}
        onPress={() => sheet.open()}
      />
      <PickerSheet
        {...sheet.props}
        icon="filter"
        title="Filter by project"
        options={[ALL_PROJECTS, ...options]}
        value={projectId}
        onChange={onChange}
      />
    </>
  );
}

export function ProjectFilterBanner({ projectId, directory, onClear }) {
  const project = { projectId };
  return (
    <InlineBanner
      tone={directory.getTone(project)}
      icon="filter"
      title={directory.getTitle(project)}
      action={{ label: 'Show all', onPress: onClear }}
    />
  );
}
