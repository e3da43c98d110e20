import { SelectField } from '../../../components';
import { useProjects } from '../hooks/useProjects';
import { isArchived } from '../lib/projects';
import { ProjectIcon } from './ProjectIcon';

/** A `SelectField` of the projects that are not archived. */
export function ProjectField(props) {
  const { items = [] } = useProjects();
  const options = items
    .filter((project) => !isArchived(project) || project.id === props.value)
    .map(({ id, name, customerName }) => ({
      value: id,
      label: name,
      caption: customerName,
      leading: <ProjectIcon id={id} size={32} />,
    }));
  return (
    <SelectField
      label="Project"
      icon="briefcase-outline"
      emptyText="No projects yet."
      options={options}
      {...props}
    />
  );
}
