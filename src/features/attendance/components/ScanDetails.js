import { IconTile, ListRow, PendingSyncBadge, RowGroup, ToneBadge } from '../../../components';
import { formatTimeRange } from '../../../lib/dates';
import { useSession } from '../../../runtime';
import { formatLateness, formatSessionDuration, formatSessionTimes } from '../lib/workSessions';

function PunctualityBadge({ session }) {
  if (session.isOnTime) return <ToneBadge tone="success" icon="checkmark-circle" label="On time" />;
  const lateness = formatLateness(session);
  return lateness ? <ToneBadge tone="warning" label={lateness} /> : null;
}

/** The site, the shift and the length of the work session of a scan's `event`. */
export function ScanDetails({ event }) {
  const { timeZone } = useSession();
  const { type, siteName, shift, workSession, isPendingSync } = event;
  return (
    <RowGroup>
      {isPendingSync && (
        <ListRow
          leading={<IconTile icon="cloud-upload" tone="info" />}
          title={type ? `Clock-${type}` : 'Your scan'}
          subtitle="Sent with this time once you have signal"
          trailing={<PendingSyncBadge />}
        />
      )}
      {Boolean(siteName) && (
        <ListRow
          leading={<IconTile icon="location" tone="info" />}
          title={siteName}
          subtitle="Attendance site"
        />
      )}
      {shift && (
        <ListRow
          leading={<IconTile icon="time" tone="info" />}
          title={`Shift ${formatTimeRange(shift.startsAt, shift.endsAt, timeZone)}`}
          subtitle={shift.projectName}
          trailing={type === 'in' && <PunctualityBadge session={workSession} />}
        />
      )}
      {type === 'out' && (
        <ListRow
          leading={<IconTile icon="stopwatch" tone="hero" />}
          title={`${formatSessionDuration(workSession)} worked`}
          subtitle={formatSessionTimes(workSession, timeZone)}
        />
      )}
    </RowGroup>
  );
}
