import { useCallback } from 'react';

import { RecordList, Screen, Section } from '../../components';
import {
  BadgeSection,
  NoPointEventsRow,
  PointEventRow,
  PointsCard,
  usePointEvents,
  usePointSummary,
} from '../../features/gamification';
import { useMemberNames } from '../../features/member';
import { useSession, useToday } from '../../runtime';
import { CARD_GAP } from '../../theme';

/** Every award of the route's `memberId`, which defaults to the signed-in member. */
export function PointHistoryScreen({ route }) {
  const { member } = useSession();
  const memberId = route.params?.memberId ?? member.id;
  const today = useToday();
  const getMemberName = useMemberNames();
  const summary = usePointSummary(memberId).data;
  const events = usePointEvents(memberId);
  const renderEvent = useCallback((event) => <PointEventRow event={event} today={today} />, [today]);

  const header = (
    <>
      {summary && <PointsCard score={summary} />}
      {summary && <BadgeSection title="Badges" badges={summary.badges} />}
      <Section title="History" />
    </>
  );
  return (
    <Screen
      title={memberId === member.id ? 'Your points' : getMemberName(memberId)}
      query={events}
      subject="the points"
    >
      <RecordList
        list={events}
        layout="rows"
        renderItem={renderEvent}
        header={header}
        ListHeaderComponentStyle={{ marginBottom: -CARD_GAP }}
        empty={<NoPointEventsRow />}
      />
    </Screen>
  );
}
