import { useNavigation } from '@react-navigation/native';

import { IconTile, ListRow, PendingSyncBadge, RowGroup } from '../../../components';
import { formatShortDate } from '../../../lib/dates';
import { useSession, useToday } from '../../../runtime';
import { useProjects } from '../hooks/useProjects';
import { countDaysLate, PROJECT_STATUS_BADGES } from '../lib/projects';
import { ProjectIcon } from './ProjectIcon';

function describeProject(project, today) {
  const status = countDaysLate(project, today) > 0 ? 'Overdue' : PROJECT_STATUS_BADGES[project.status].label;
  const hasStarted = !project.startDate || project.startDate <= today;
  return `${status} · ${hasStarted ? `${project.progress}% done` : `starts ${formatShortDate(project.startDate, today)}`}`;
}

/** The projects of `customer`, on Customer detail. */
export function CustomerProjects({ customer }) {
  const navigation = useNavigation();
  const { canManage } = useSession();
  const today = useToday();
  const projects = useProjects().items?.filter((project) => project.customerId === customer.id);
  if (!projects || (projects.length === 0 && !canManage)) return null;
  return (
    <RowGroup>
      {projects.map((project) => (
        <ListRow
          key={project.id}
          title={project.name}
          subtitle={describeProject(project, today)}
          leading={<ProjectIcon id={project.id} />}
          trailing={project.isPendingSync && <PendingSyncBadge />}
          hasChevron
          onPress={() => navigation.navigate('ProjectDetail', { id: project.id })}
        />
      ))}
      {canManage && (
        <ListRow
          title="New project"
          titleTone="primary"
          leading={<IconTile icon="add" tone="primary" />}
          onPress={() => navigation.navigate('ProjectForm', { customerId: customer.id })}
        />
      )}
    </RowGroup>
  );
}
