import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ActionButton, InitialsAvatar, SegmentedControl, useSheet } from '../../../components';
import { formatDuration } from '../../../lib/dates';
import { useSession } from '../../../runtime';
import { getProjectTone } from '../../project';
import { useOpenTimesheet } from '../hooks/useOpenTimesheet';
import { useReport } from '../hooks/useReport';
import { listFlagBadges } from '../lib/sessionFlags';
import { HoursNotices } from './HoursNotices';
import { PayrollSheet } from './PayrollSheet';
import { ReportLayout } from './ReportLayout';
import { ReportRow } from './ReportRow';

const GROUPINGS = [
  { value: 'project', label: 'By project' },
  { value: 'member', label: 'By person' },
];

const EMPTY = { icon: 'time', title: 'No hours in this period', text: 'Hours appear when people clock out.' };

const describeUnconfirmed = ({ unconfirmedSeconds }) =>
  unconfirmedSeconds > 0 && `${formatDuration(unconfirmedSeconds)} unconfirmed`;

export function HoursReport(props) {
  const { range } = props;
  const navigation = useNavigation();
  const openTimesheet = useOpenTimesheet(range);
  const payrollSheet = useSheet();
  const { hasModule } = useSession();
  const [selectedGrouping, setSelectedGrouping] = useState('project');
  const canGroupByProject = hasModule('projects') && hasModule('resources');
  const groupBy = canGroupByProject ? selectedGrouping : 'member';
  const params = { ...range, groupBy };
  const query = useReport('hours', { ...params, includeChart: true });
  const report = query.data;

  const renderProjectRow = (row) => (
    <ReportRow
      name={row.name}
      note={`${Math.round((100 * row.durationSeconds) / report.totalSeconds)}%`}
      value={formatDuration(row.durationSeconds)}
      fraction={row.durationSeconds / report.totalSeconds}
      tone={row.id ? getProjectTone(row.id) : 'neutral'}
      caption={describeUnconfirmed(row)}
      onPress={row.id ? () => navigation.navigate('ProjectDetail', { id: row.id }) : undefined}
    />
  );
  const renderMemberRow = (row) => (
    <ReportRow
      leading={<InitialsAvatar id={row.id} name={row.name} />}
      name={row.name}
      value={formatDuration(row.durationSeconds)}
      fraction={row.durationSeconds / report.rows[0].durationSeconds}
      caption={describeUnconfirmed(row)}
      badges={listFlagBadges(row.flags)}
      onPress={() => openTimesheet(row.id)}
    />
  );

  return (
    <>
      <ReportLayout
        {...props}
        name="hours"
        params={params}
        query={query}
        totalLabel="Hours worked"
        total={report && formatDuration(report.totalSeconds)}
        renderRow={groupBy === 'project' ? renderProjectRow : renderMemberRow}
        empty={EMPTY}
        secondaryAction={
          <ActionButton
            variant="outline"
            label="Payroll"
            isDisabled={!report?.rows.length}
            onPress={() => payrollSheet.open()}
          />
        }
      >
        {report && <HoursNotices report={report} />}
        {canGroupByProject && (
          <SegmentedControl
            isOnBackground
            options={GROUPINGS}
            value={groupBy}
            onChange={setSelectedGrouping}
          />
        )}
      </ReportLayout>
      {report && <PayrollSheet {...payrollSheet.props} range={range} report={report} />}
    </>
  );
}
