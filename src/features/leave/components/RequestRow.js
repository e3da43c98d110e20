import { memo } from 'react';

import { AppText, InitialsAvatar, ListRow, PendingSyncBadge, ToneBadge } from '../../../components';
import { getFirstName } from '../../member';
import { LEAVE_STATUSES, LEAVE_TYPES } from '../lib/appearance';
import { formatPeriod, formatTypeAndDays } from '../lib/format';
import { MonthDayTile } from './MonthDayTile';

export function StatusBadge({ request }) {
  const { label, tone } = LEAVE_STATUSES[request.status];
  return request.isPendingSync ? <PendingSyncBadge /> : <ToneBadge label={label} tone={tone} />;
}

function describeOutcome(request, reviewerName) {
  if (request.status === 'rejected' && request.reason)
    return `${LEAVE_TYPES[request.type].label} · “${request.reason}”`;
  const isApprovedByName = request.status === 'approved' && reviewerName;
  return formatTypeAndDays(request) + (isApprovedByName ? ` · by ${getFirstName(reviewerName)}` : '');
}

/** One of the member's own requests. */
export const RequestRow = memo(function RequestRow({ request, reviewerName, today, onPress }) {
  return (
    <ListRow
      title={formatPeriod(request, today)}
      subtitle={describeOutcome(request, reviewerName)}
      leading={<MonthDayTile date={request.startDate} />}
      trailing={<StatusBadge request={request} />}
      onPress={() => onPress(request)}
    />
  );
});

/** Anyone's request, for managers. */
export const TeamRequestRow = memo(function TeamRequestRow({ request, memberName, today, onPress }) {
  return (
    <ListRow
      title={memberName}
      subtitle={
        <>
          <AppText variant="caption">{formatPeriod(request, today)}</AppText>
          <AppText variant="caption" isSecondary>
            {formatTypeAndDays(request)}
          </AppText>
        </>
      }
      leading={<InitialsAvatar id={request.memberId} name={memberName} />}
      trailing={<StatusBadge request={request} />}
      onPress={() => onPress(request)}
    />
  );
});
