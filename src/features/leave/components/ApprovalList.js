import { useCallback } from 'react';

import { RecordList, StateView, useSheet } from '../../../components';
import { useMemberNames } from '../../member';
import { ApprovalCard } from './ApprovalCard';
import { DecisionSheet } from './DecisionSheet';

/** `approvals` comes from `useLeaveApprovals`. */
export function ApprovalList({ approvals, onOpen, onOpenTeamLeave }) {
  const getMemberName = useMemberNames();
  const decisionSheet = useSheet();
  const openDecision = decisionSheet.open;
  const renderRequest = useCallback(
    (request) => (
      <ApprovalCard
        request={request}
        memberName={getMemberName(request.memberId)}
        onPress={onOpen}
        onDecide={openDecision}
      />
    ),
    [getMemberName, onOpen, openDecision],
  );

  return (
    <>
      <RecordList
        list={approvals}
        renderItem={renderRequest}
        empty={
          <StateView
            icon="checkmark-done"
            title="Nothing to approve"
            text="New requests from your team appear here."
            secondaryAction={{ label: 'See team leave', icon: 'people-outline', onPress: onOpenTeamLeave }}
          />
        }
      />
      <DecisionSheet sheet={decisionSheet} />
    </>
  );
}
