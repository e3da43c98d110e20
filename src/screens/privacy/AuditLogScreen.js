import { useCallback, useState } from 'react';

import { DateField, NoResultsView, RecordList, Row, Screen } from '../../components';
import { MemberField, useMemberNames } from '../../features/member';
import { AuditLogRow, useAuditLogs } from '../../features/privacy';
import { formatShortDate } from '../../lib/dates';
import { useSession, useToday } from '../../runtime';

const NO_FILTERS = { memberId: null, lastDate: null };

export function AuditLogScreen() {
  const { timeZone } = useSession();
  const today = useToday();
  const getMemberName = useMemberNames();
  const [filters, setFilters] = useState(NO_FILTERS);
  const logs = useAuditLogs(filters);
  const renderLog = useCallback(
    (log) => <AuditLogRow log={log} getMemberName={getMemberName} timeZone={timeZone} today={today} />,
    [getMemberName, timeZone, today],
  );
  const header = (
    <Row gap={8} align="flex-start" style={{ marginBottom: 4 }}>
      <MemberField
        includesInactive
        noneLabel="Everyone"
        icon={null}
        value={filters.memberId}
        style={{ flex: 3 }}
        onChange={(memberId) => setFilters({ ...filters, memberId })}
      />
      <DateField
        label="Up to"
        icon={null}
        value={filters.lastDate ?? today}
        text={filters.lastDate ? formatShortDate(filters.lastDate, today) : 'Today'}
        maxDate={today}
        style={{ flex: 2 }}
        onChange={(lastDate) => setFilters({ ...filters, lastDate })}
      />
    </Row>
  );
  return (
    <Screen title="Audit log" header={header} query={logs} subject="the audit log">
      <RecordList
        list={logs}
        layout="rows"
        renderItem={renderLog}
        empty={<NoResultsView onClear={() => setFilters(NO_FILTERS)} />}
      />
    </Screen>
  );
}
