import { PendingSyncBadge, ToneBadge } from '../../../components';
import { countDaysLate, PROJECT_STATUS_BADGES } from '../lib/projects';

export function ProjectBadge({ project, today }) {
  if (project.isPendingSync) return <PendingSyncBadge />;
  if (countDaysLate(project, today) > 0) return <ToneBadge label="Overdue" tone="danger" icon="alarm" />;
  return <ToneBadge {...PROJECT_STATUS_BADGES[project.status]} />;
}
