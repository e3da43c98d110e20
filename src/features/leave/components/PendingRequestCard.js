import { StyleSheet } from 'react-native';

import { ActionButton, SurfaceCard } from '../../../components';
import { RequestRow } from './RequestRow';
import { RequestSteps } from './RequestSteps';

export function PendingRequestCard({ request, today, onPress, onCancel }) {
  return (
    <SurfaceCard isFlush style={styles.card}>
      <RequestRow request={request} today={today} onPress={onPress} />
      <RequestSteps request={request} style={styles.steps} />
      <ActionButton
        variant="text"
        tone="danger"
        isCompact
        label="Cancel request"
        onPress={() => onCancel(request)}
      />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 6 },
  steps: { marginHorizontal: 16, marginTop: 2 },
});
