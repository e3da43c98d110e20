import { Section, SurfaceCard } from '../../../components';
import { useToday } from '../../../runtime';
import { useMemberNames } from '../../member';
import { EmptySection } from './EmptySection';
import { InteractionEvent } from './InteractionEvent';

const SHOWN_COUNT = 3;

/** The latest entries of `interactions`, the result of `useInteractions`. */
export function ActivitySection({ customer, interactions, onEdit, onSeeAll }) {
  const getMemberName = useMemberNames();
  const today = useToday();
  const items = interactions.items ?? [];
  const latest = items.slice(0, SHOWN_COUNT);
  return (
    <Section title="Activity" linkLabel={items.length > SHOWN_COUNT && 'See all'} onLinkPress={onSeeAll}>
      {latest.length > 0 ? (
        <SurfaceCard>
          {latest.map((interaction, index) => (
            <InteractionEvent
              key={interaction.id}
              interaction={interaction}
              memberName={getMemberName(interaction.memberId)}
              today={today}
              isLast={index === latest.length - 1}
              onEdit={onEdit}
            />
          ))}
        </SurfaceCard>
      ) : (
        <EmptySection
          list={interactions}
          isKnownEmpty={!customer.lastInteraction}
          icon="chatbubble-ellipses"
          title="No activity yet"
        />
      )}
    </Section>
  );
}
