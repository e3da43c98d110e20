import { IconTile, ListRow, RowGroup } from '../../../components';
import { formatTime } from '../../../lib/dates';
import { useIsOnline } from '../../../offline';
import { useNow, useSession } from '../../../runtime';
import { describeShift } from '../lib/workSessions';

/** Says what a scan would do now. `status` comes from `useScan`. */
export function ScanForecast({ status }) {
  const { timeZone } = useSession();
  const now = useNow();
  const isOnline = useIsOnline();
  const { isKnown, isClockedIn, session, currentShift } = status;
  const direction = isClockedIn ? 'out' : 'in';
  const details = [
    isClockedIn && `Clocked in since ${formatTime(session.startedAt, timeZone)}`,
    !isClockedIn && currentShift && describeShift(currentShift, now, timeZone),
    !isOnline && 'No signal: it’s saved on this phone',
  ];
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={`log-${direction}`} tone="primary" size={48} />}
        title={isKnown ? `This scan clocks you ${direction}` : 'This scan clocks you in or out'}
        subtitle={details.filter(Boolean).join('\n') || undefined}
        style={{ minHeight: 76 }}
      />
    </RowGroup>
  );
}
