import { useNavigation } from '@react-navigation/native';

import { LoadingPlaceholder, QueryBanner, RowGroup, Section } from '../../../components';
import { useIsOnline } from '../../../offline';
import { useSession, useToday } from '../../../runtime';
import { usePointEvents, usePointSummary } from '../hooks/usePoints';
import { BadgeSection } from './BadgeSection';
import { NoPointEventsRow, PointEventRow } from './PointEventRow';

const MAX_SHOWN_COUNT = 5;

function LatestAwards({ events }) {
  const today = useToday();
  const isOnline = useIsOnline();
  if (!events.items)
    return <LoadingPlaceholder shape="rows" count={3} isStalled={Boolean(events.error) || !isOnline} />;
  if (events.items.length === 0) return <NoPointEventsRow />;
  return (
    <RowGroup>
      {events.items.slice(0, MAX_SHOWN_COUNT).map((event) => (
        <PointEventRow key={event.id} event={event} today={today} />
      ))}
    </RowGroup>
  );
}

/** The member's badges and latest awards, on Profile. */
export function ProfilePoints() {
  const navigation = useNavigation();
  const { member } = useSession();
  const summary = usePointSummary(member.id).data;
  const events = usePointEvents(member.id);
  return (
    <>
      <QueryBanner query={events} subject="your points" />
      {summary && <BadgeSection badges={summary.badges} />}
      <Section
        title="Latest points"
        linkLabel="See all"
        onLinkPress={() => navigation.navigate('PointHistory')}
      >
        <LatestAwards events={events} />
      </Section>
    </>
  );
}
