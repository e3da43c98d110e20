import { EventTimeline, Section, SurfaceCard } from '../../../components';
import { formatDate, formatTime, toLocalDate } from '../../../lib/dates';
import { useSession, useToday } from '../../../runtime';
import { useMemberNames } from '../../member';
import { listEvents } from '../lib/timeline';

/** Who requested, decided and cancelled, when and why. The requester and managers see the same. */
export function RequestTimeline({ request }) {
  const { timeZone } = useSession();
  const today = useToday();
  const getMemberName = useMemberNames();
  const events = listEvents(request).map(({ label, icon, tone, memberId, at, text }) => {
    const name = getMemberName(memberId);
    const time = `${formatDate(toLocalDate(at, timeZone), today)}, ${formatTime(at, timeZone)}`;
    return {
      key: label,
      icon,
      tone,
      title: name ? `${label} by ${name}` : label,
      text: text ? `${time}\n“${text}”` : time,
    };
  });
  return (
    <Section title="Timeline">
      <SurfaceCard>
        <EventTimeline events={events} />
      </SurfaceCard>
    </Section>
  );
}
