import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { InitialsAvatar, ListRow, SurfaceCard, ToneBadge } from '../../../components';
import { useFormatInstant } from '../hooks/useFormatInstant';
import { LEAVE_TYPES } from '../lib/appearance';
import { DecisionButtons } from './DecisionButtons';
import { RequestFacts } from './RequestFacts';

export const ApprovalCard = memo(function ApprovalCard({ request, memberName, onPress, onDecide }) {
  const formatInstant = useFormatInstant();
  return (
    <SurfaceCard style={styles.card}>
      <ListRow
        title={memberName}
        subtitle={`Sent ${formatInstant(request.createdAt).replace('Today', 'today')}`}
        leading={<InitialsAvatar id={request.memberId} name={memberName} />}
        trailing={<ToneBadge {...LEAVE_TYPES[request.type]} />}
        style={styles.person}
        onPress={() => onPress(request)}
      />
      <RequestFacts request={request} showsNote />
      <DecisionButtons request={request} isCompact onDecide={onDecide} />
    </SurfaceCard>
  );
});

const styles = StyleSheet.create({
  card: { gap: 10, paddingTop: 10, paddingBottom: 14 },
  person: { minHeight: 48, paddingHorizontal: 0, paddingVertical: 0, marginBottom: -4 },
});
