import { useCallback } from 'react';
import { StyleSheet } from 'react-native';

import { RecordList, Screen, StateView, useSheet } from '../../components';
import {
  AddInteractionButton,
  InteractionEvent,
  InteractionSheet,
  useCustomer,
  useInteractions,
} from '../../features/customer';
import { useMemberNames } from '../../features/member';
import { useToday } from '../../runtime';

export function CustomerActivityScreen({ route }) {
  const { data: customer } = useCustomer(route.params.id);
  const interactions = useInteractions(route.params.id);
  const getMemberName = useMemberNames();
  const today = useToday();
  const sheet = useSheet();
  const lastIndex = interactions.items?.length - 1;

  const renderInteraction = useCallback(
    (interaction, index) => (
      <InteractionEvent
        interaction={interaction}
        memberName={getMemberName(interaction.memberId)}
        today={today}
        isLast={index === lastIndex}
        style={[styles.event, index === 0 && styles.firstEvent, index === lastIndex && styles.lastEvent]}
        onEdit={sheet.open}
      />
    ),
    [getMemberName, lastIndex, sheet.open, today],
  );

  return (
    <Screen
      title={customer?.name ?? 'Activity'}
      query={interactions}
      subject="the activity"
      footer={customer && <AddInteractionButton onPress={() => sheet.open()} />}
    >
      <RecordList
        list={interactions}
        layout="rows"
        dividerInset={null}
        renderItem={renderInteraction}
        empty={
          <StateView
            icon="chatbubble-ellipses"
            title="No activity yet"
            text="Notes, calls and meetings appear here."
          />
        }
      />
      {customer && (
        <InteractionSheet
          key={sheet.key}
          {...sheet.props}
          customer={customer}
          interactions={interactions.items}
          interaction={sheet.value}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  event: { paddingHorizontal: 16 },
  firstEvent: { paddingTop: 16 },
  lastEvent: { paddingBottom: 16 },
});
