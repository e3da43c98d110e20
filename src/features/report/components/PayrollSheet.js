import { ConfirmSheet, InlineBanner } from '../../../components';
import { useToday } from '../../../runtime';
import { useCsvSharing } from '../hooks/useCsvSharing';
import { formatRange } from '../lib/ranges';
import { describeAutoClosed, describeOpenSessions } from '../lib/sessionFlags';

/** Shares the timesheet of `range`, after warning about the hours of `report` that are not final. */
export function PayrollSheet({ range, report, ...sheetProps }) {
  const shareCsv = useCsvSharing();
  return (
    <ConfirmSheet
      {...sheetProps}
      icon="document-text"
      title="Payroll timesheet"
      subtitle={formatRange(range, useToday())}
      text="One row for each work session, with its site, start, end and hours. Auto-closed, offline and corrected sessions are marked."
      confirmLabel="Share timesheet"
      onConfirm={() => shareCsv('timesheet', range)}
    >
      {report.flags.unconfirmedCount > 0 && (
        <InlineBanner
          tone="warning"
          title={describeAutoClosed(report.flags.unconfirmedCount)}
          text="Confirm or correct the time before you run payroll."
        />
      )}
      {report.openSessionCount > 0 && (
        <InlineBanner
          icon="time"
          title={describeOpenSessions(report.openSessionCount)}
          text="Those rows have no hours yet."
        />
      )}
    </ConfirmSheet>
  );
}
