import { AppText, InitialsAvatar, InsetPanel, Row, ToneBadge } from '../../../components';
import { formatDate } from '../../../lib/dates';
import { useSession, useToday } from '../../../runtime';
import { formatSessionDuration, formatSessionTimes } from '../../attendance';
import { DecisionCard } from './DecisionCard';

/** `onCorrect(kind)` starts a correction of `session`. */
export function UnconfirmedSessionCard({ session, name, onCorrect, onPress }) {
  const { timeZone } = useSession();
  const today = useToday();
  return (
    <DecisionCard
      leading={<InitialsAvatar id={session.memberId} name={name} />}
      title={name}
      subtitle={formatDate(session.date, today)}
      trailing={<ToneBadge tone="warning" icon="warning" label="Auto-closed" />}
      actions={[
        { variant: 'muted', label: 'Confirm', onPress: () => onCorrect('confirm') },
        { label: 'Correct end', onPress: () => onCorrect('correct_time') },
      ]}
      onPress={onPress}
    >
      <InsetPanel>
        <Row justify="space-between" wraps>
          <AppText variant="bodyStrong">{formatSessionTimes(session, timeZone)}</AppText>
          <AppText variant="bodyStrong">{formatSessionDuration(session)}</AppText>
        </Row>
      </InsetPanel>
    </DecisionCard>
  );
}
