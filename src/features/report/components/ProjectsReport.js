import { useNavigation } from '@react-navigation/native';

import { formatCount, formatNumber } from '../../../lib/numbers';
import { getProjectTone } from '../../project';
import { useReport } from '../hooks/useReport';
import { ReportLayout } from './ReportLayout';
import { ReportRow } from './ReportRow';

const EMPTY = { icon: 'briefcase', title: 'No projects yet', text: 'Add one on the Projects tab.' };
const OVERDUE_BADGES = [{ label: 'Overdue', tone: 'danger' }];

function describeTasks({ taskCount, doneTaskCount, finishedTaskCount }) {
  if (taskCount === 0) return 'No tasks yet';
  const progress = `${formatNumber(doneTaskCount)} of ${formatCount(taskCount, 'task')} done`;
  return finishedTaskCount > 0 ? `${progress} · ${formatNumber(finishedTaskCount)} in this period` : progress;
}

export function ProjectsReport(props) {
  const navigation = useNavigation();
  const query = useReport('projects', props.range);
  return (
    <ReportLayout
      {...props}
      name="projects"
      query={query}
      totalLabel="Tasks finished"
      total={query.data && formatNumber(query.data.finishedTaskCount)}
      empty={EMPTY}
      renderRow={(row) => (
        <ReportRow
          name={row.name}
          value={`${row.progress}%`}
          fraction={row.progress / 100}
          tone={getProjectTone(row.id)}
          caption={describeTasks(row)}
          badges={row.overdue ? OVERDUE_BADGES : undefined}
          onPress={() => navigation.navigate('ProjectDetail', { id: row.id })}
        />
      )}
    />
  );
}
