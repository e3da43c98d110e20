import { ActionButton, AppText, InsetPanel, Row } from '../../../components';
import { formatDuration } from '../../../lib/dates';
import { formatNumber } from '../../../lib/numbers';
import { useOpenTimesheet } from '../hooks/useOpenTimesheet';
import { MemberSheet } from './MemberSheet';

/** Returns `{ label, value, tone }` for each figure whose module is on. */
function listFigures({ workedSeconds, shifts, finishedTaskCount, points }) {
  return [
    { label: 'Worked', value: formatDuration(workedSeconds) },
    shifts && { label: 'Planned so far', value: formatDuration(shifts.plannedSeconds) },
    shifts && {
      label: 'On time',
      value:
        shifts.onTimePercent === undefined
          ? '–'
          : `${shifts.onTimeCount} of ${shifts.onTimeCount + shifts.lateCount}`,
    },
    shifts && {
      label: 'Missed shifts',
      value: formatNumber(shifts.missedShiftCount),
      tone: shifts.missedShiftCount > 0 ? 'danger' : undefined,
    },
    finishedTaskCount !== undefined && { label: 'Tasks finished', value: formatNumber(finishedTaskCount) },
    points !== undefined && { label: 'Points', value: formatNumber(points) },
  ].filter(Boolean);
}

/** Every figure of one `row` of the team report. */
export function PerformanceSheet({ row, range, ...sheetProps }) {
  const openTimesheet = useOpenTimesheet(range);

  function handleTimesheetPress() {
    sheetProps.onClose();
    openTimesheet(row.id);
  }

  return (
    <MemberSheet {...sheetProps} row={row} range={range}>
      <Row wraps gap={8} align="stretch">
        {listFigures(row).map(({ label, value, tone }) => (
          <InsetPanel key={label} accessible style={{ flexGrow: 1, flexBasis: '45%' }}>
            <AppText variant="caption" isSecondary>
              {label}
            </AppText>
            <AppText variant="title" tone={tone}>
              {value}
            </AppText>
          </InsetPanel>
        ))}
      </Row>
      <ActionButton label="Open timesheet" icon="time" onPress={handleTimesheetPress} />
    </MemberSheet>
  );
}
