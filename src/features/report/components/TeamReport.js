import { InitialsAvatar, useSheet } from '../../../components';
import { formatDuration } from '../../../lib/dates';
import { formatNumber } from '../../../lib/numbers';
import { useSession } from '../../../runtime';
import { useReport } from '../hooks/useReport';
import { PerformanceSheet } from './PerformanceSheet';
import { ReportLayout } from './ReportLayout';
import { ReportRow } from './ReportRow';

const EMPTY = { icon: 'people', title: 'No people yet', text: 'An admin can invite them.' };

function listShiftBadges({ missedShiftCount, lateCount }) {
  return [
    missedShiftCount > 0 && { label: `${formatNumber(missedShiftCount)} missed`, tone: 'danger' },
    lateCount > 0 && { label: `${formatNumber(lateCount)} late`, tone: 'warning' },
  ].filter(Boolean);
}

/** Returns the props of `ReportRow` that compare the worked hours with the planned ones. */
function describePlan({ workedSeconds, shifts }) {
  if (shifts.plannedSeconds === 0) return { fraction: 0, caption: 'No shifts planned' };
  return {
    fraction: workedSeconds / shifts.plannedSeconds,
    caption: `of ${formatDuration(shifts.plannedSeconds)} planned`,
    badges: listShiftBadges(shifts),
  };
}

function formatTotal({ shifts, workedSeconds }) {
  if (!shifts) return formatDuration(workedSeconds);
  return shifts.onTimePercent === undefined ? undefined : `${shifts.onTimePercent}%`;
}

export function TeamReport(props) {
  const sheet = useSheet();
  const { hasModule } = useSession();
  const query = useReport('team', props.range);
  const report = query.data;
  return (
    <>
      <ReportLayout
        {...props}
        name="team"
        query={query}
        totalLabel={hasModule('resources') ? 'Clock-ins on time' : 'Hours worked'}
        total={report && formatTotal(report)}
        empty={EMPTY}
        renderRow={(row) => (
          <ReportRow
            leading={<InitialsAvatar id={row.id} name={row.name} />}
            name={row.name}
            value={formatDuration(row.workedSeconds)}
            tone="success"
            {...(row.shifts ? describePlan(row) : { fraction: row.workedSeconds / report.workedSeconds })}
            onPress={() => sheet.open(row)}
          />
        )}
      />
      {sheet.value && <PerformanceSheet {...sheet.props} row={sheet.value} range={props.range} />}
    </>
  );
}
