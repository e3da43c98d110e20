import { useCallback } from 'react';

import { ActionButton, IconButton, Screen, SegmentedControl } from '../../components';
import {
  ApprovalList,
  OfflineDecisionBanner,
  OwnLeaveList,
  useLeaveApprovals,
  useOwnLeave,
} from '../../features/leave';
import { useSession } from '../../runtime';

function formatApprovalsLabel(page) {
  if (!page?.items.length) return 'Approvals';
  return `Approvals · ${page.items.length}${page.nextCursor ? '+' : ''}`;
}

/** `route.params.tab` is `own` or, for managers, `approvals`. */
export function LeaveScreen({ navigation, route }) {
  const { canManage } = useSession();
  const ownLeave = useOwnLeave();
  const approvals = useLeaveApprovals();
  const showsApprovals = canManage && route.params?.tab === 'approvals';
  const openRequest = useCallback(
    ({ id }) => navigation.navigate('LeaveRequestDetail', { id }),
    [navigation],
  );
  const openTeamLeave = () => navigation.navigate('TeamLeave');

  const header = canManage && (
    <>
      <SegmentedControl
        isOnBackground
        options={[
          { value: 'own', label: 'My leave' },
          { value: 'approvals', label: formatApprovalsLabel(approvals.data) },
        ]}
        value={showsApprovals ? 'approvals' : 'own'}
        onChange={(tab) => navigation.setParams({ tab })}
      />
      {showsApprovals && <OfflineDecisionBanner />}
    </>
  );

  return (
    <Screen
      title="Leave"
      query={showsApprovals ? approvals : ownLeave}
      subject={showsApprovals ? 'approvals' : 'your leave'}
      actions={canManage && <IconButton icon="people-outline" label="Team leave" onPress={openTeamLeave} />}
      header={header}
      footer={
        !showsApprovals && (
          <ActionButton
            icon="add"
            label="Request leave"
            onPress={() => navigation.navigate('LeaveRequestForm')}
          />
        )
      }
    >
      {showsApprovals ? (
        <ApprovalList approvals={approvals} onOpen={openRequest} onOpenTeamLeave={openTeamLeave} />
      ) : (
        <OwnLeaveList ownLeave={ownLeave} onOpen={openRequest} />
      )}
    </Screen>
  );
}
