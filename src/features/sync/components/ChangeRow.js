import { ActionButton, AppText, CONFLICT_TITLES, ListRow, Row, Stack, ToneBadge } from '../../../components';
import { formatMoment } from '../../../lib/dates';
import { ChangeStatus, isWaiting, useIsOnline } from '../../../offline';
import { useRuntime, useSession, useToday } from '../../../runtime';

const BADGES = {
  [ChangeStatus.Queued]: { label: 'To sync', icon: 'cloud-upload' },
  [ChangeStatus.Failed]: { label: 'Sync failed', tone: 'danger' },
  [ChangeStatus.NeedsConfirmation]: { label: 'Conflict', tone: 'danger' },
  [ChangeStatus.Refused]: { label: 'Not saved', tone: 'danger' },
  [ChangeStatus.Replaced]: { label: 'Replaced', tone: 'warning' },
  [ChangeStatus.Overwrote]: { label: 'Saved', tone: 'success' },
};

const HALF_WIDTH = { flex: 1 };

function ChangeActions({ change, onDiscard }) {
  const { queue } = useRuntime();
  const isOnline = useIsOnline();
  if (!isWaiting(change))
    return <ActionButton variant="muted" isCompact label="Dismiss" onPress={() => queue.discard(change)} />;
  return (
    <Row gap={8}>
      <ActionButton
        variant="outline"
        tone="danger"
        isCompact
        label="Discard"
        style={HALF_WIDTH}
        onPress={() => onDiscard(change)}
      />
      {change.status === ChangeStatus.NeedsConfirmation ? (
        <ActionButton
          isCompact
          label={change.confirmation.label}
          style={HALF_WIDTH}
          onPress={() => queue.retry(change, change.confirmation.body)}
        />
      ) : (
        <ActionButton
          variant="muted"
          isCompact
          label="Retry"
          isDisabled={!isOnline}
          style={HALF_WIDTH}
          onPress={queue.flush}
        />
      )}
    </Row>
  );
}

export function ChangeRow({ change, onDiscard }) {
  const { timeZone } = useSession();
  const today = useToday();
  const explanation = CONFLICT_TITLES[change.status] ?? change.error?.message;
  return (
    <>
      <ListRow
        title={change.label}
        subtitle={formatMoment(change.createdAt, timeZone, today)}
        trailing={<ToneBadge {...BADGES[change.status]} />}
      />
      <Stack style={{ paddingHorizontal: 16, paddingBottom: 16 }}>
        {Boolean(explanation) && <AppText>{explanation}</AppText>}
        <ChangeActions change={change} onDiscard={onDiscard} />
      </Stack>
    </>
  );
}
