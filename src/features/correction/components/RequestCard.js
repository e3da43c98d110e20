import { AppText, InitialsAvatar, InsetPanel, PendingSyncBadge, ToneBadge } from '../../../components';
import { formatDate } from '../../../lib/dates';
import { useToday } from '../../../runtime';
import { DecisionCard } from './DecisionCard';

const STATUS_BADGES = {
  open: { label: 'Pending', tone: 'warning' },
  resolved: { label: 'Resolved', tone: 'success' },
  declined: { label: 'Declined', tone: 'danger' },
};

/** `actions` are shown while the request is open. */
export function RequestCard({ request, getMemberName, actions, onPress }) {
  const today = useToday();
  const name = getMemberName(request.memberId);
  return (
    <DecisionCard
      leading={<InitialsAvatar id={request.memberId} name={name} />}
      title={name}
      subtitle={`Request for ${formatDate(request.date, today)}`}
      trailing={
        request.isPendingSync ? <PendingSyncBadge /> : <ToneBadge {...STATUS_BADGES[request.status]} />
      }
      actions={request.status === 'open' ? actions : undefined}
      onPress={onPress}
    >
      {Boolean(request.message) && (
        <InsetPanel>
          <AppText>{request.message}</AppText>
        </InsetPanel>
      )}
      {Boolean(request.reply) && (
        <AppText isSecondary>
          {getMemberName(request.reviewerId)}: {request.reply}
        </AppText>
      )}
    </DecisionCard>
  );
}
