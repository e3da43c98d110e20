import { memo } from 'react';

import { IconTile, ListRow } from '../../../components';
import { formatDate, formatTime, toLocalDate } from '../../../lib/dates';
import { describeAuditLog } from '../lib/auditText';

export const AuditLogRow = memo(function AuditLogRow({ log, getMemberName, timeZone, today }) {
  const { title, icon, tone } = describeAuditLog(log, getMemberName);
  const actorName = log.memberId ? getMemberName(log.memberId) : 'Shiftyard';
  const date = formatDate(toLocalDate(log.at, timeZone), today);
  return (
    <ListRow
      title={title}
      subtitle={`${date}, ${formatTime(log.at, timeZone)} · ${actorName}`}
      leading={<IconTile icon={icon} tone={tone} />}
    />
  );
});
