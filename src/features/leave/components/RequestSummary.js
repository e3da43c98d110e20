import { StyleSheet } from 'react-native';

import { InitialsAvatar, ListRow, SurfaceCard } from '../../../components';
import { useMemberNames } from '../../member';
import { LEAVE_TYPES } from '../lib/appearance';
import { RequestFacts } from './RequestFacts';
import { StatusBadge } from './RequestRow';
import { RequestSteps } from './RequestSteps';

export function RequestSummary({ request }) {
  const memberName = useMemberNames()(request.memberId);
  return (
    <SurfaceCard style={styles.card}>
      <ListRow
        title={memberName}
        subtitle={`${LEAVE_TYPES[request.type].label} leave`}
        leading={<InitialsAvatar id={request.memberId} name={memberName} size={48} />}
        trailing={<StatusBadge request={request} />}
        style={styles.person}
      />
      <RequestFacts request={request} />
      <RequestSteps request={request} />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  person: { minHeight: 48, paddingHorizontal: 0, paddingVertical: 0 },
});
