import { DateTile, ListRow, PendingSyncBadge, RowGroup, Section } from '../../../components';
import { formatTime } from '../../../lib/dates';
import { useSession } from '../../../runtime';
import { useSiteNames } from '../../site';
import { useQueuedScans } from '../hooks/useQueuedScans';

/** The member's scans that the server does not have yet, and so the timesheet does not count. */
export function WaitingScans() {
  const { timeZone } = useSession();
  const getSiteName = useSiteNames();
  const scans = useQueuedScans().filter((scan) => scan.isPendingSync);
  if (scans.length === 0) return null;
  return (
    <Section title="Saved on this phone">
      <RowGroup>
        {scans.map(({ id, at, siteId }) => (
          <ListRow
            key={id}
            leading={
              <DateTile caption={formatTime(at, timeZone, 'ddd')} day={formatTime(at, timeZone, 'D')} />
            }
            title={`Scan at ${formatTime(at, timeZone)}`}
            subtitle={getSiteName(siteId)}
            trailing={<PendingSyncBadge />}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
