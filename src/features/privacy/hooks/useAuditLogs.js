import { useRecordList } from '../../../api';
import { addDays, toInstant } from '../../../lib/dates';
import { compareText } from '../../../lib/search';
import { useSession } from '../../../runtime';

const compareByNewest = (first, second) =>
  Date.parse(second.at) - Date.parse(first.at) || compareText(second.id, first.id);

const matchesFilters = (log, { memberId, before }) =>
  (!memberId || log.memberId === memberId) && (!before || Date.parse(log.at) < Date.parse(before));

/** What `memberId` did up to the end of `lastDate`. Either may be null. */
export function useAuditLogs({ memberId, lastDate }) {
  const { timeZone } = useSession();
  const before = lastDate ? toInstant(addDays(lastDate, 1), '00:00', timeZone) : undefined;
  return useRecordList({
    entity: 'audit_log',
    path: '/audit-logs',
    params: { memberId: memberId ?? undefined, before },
    matches: matchesFilters,
    compare: compareByNewest,
    staleTime: 0,
  });
}
