import { ActionButton, QueryContent, Screen, ScreenScroll, useSheet } from '../../components';
import {
  CancelRequestSheet,
  DecisionButtons,
  DecisionSheet,
  OfflineDecisionBanner,
  RequestSummary,
  RequestTimeline,
  useLeaveRequest,
} from '../../features/leave';
import { useIsOnline } from '../../offline';
import { useSession } from '../../runtime';

function getPermissions(request, { member, isAdmin, canManage }) {
  const isOwn = request?.memberId === member.id;
  const canReview = (isAdmin || (canManage && !isOwn)) && !request?.isPendingSync;
  return {
    canDecide: canReview && request?.status === 'pending',
    canCancelLeave: canReview && request?.status === 'approved',
    canCancelRequest: isOwn && request.status === 'pending',
  };
}

export function LeaveRequestDetailScreen({ route }) {
  const query = useLeaveRequest(route.params.id);
  const request = query.data;
  const { canDecide, canCancelLeave, canCancelRequest } = getPermissions(request, useSession());
  const isOnline = useIsOnline();
  const decisionSheet = useSheet();
  const cancelSheet = useSheet();

  const footer = (canDecide || canCancelLeave || canCancelRequest) && (
    <>
      {(canDecide || canCancelLeave) && <OfflineDecisionBanner />}
      {canDecide && <DecisionButtons request={request} onDecide={decisionSheet.open} />}
      {canCancelLeave && (
        <ActionButton
          variant="outline"
          tone="danger"
          label="Cancel leave"
          isDisabled={!isOnline}
          onPress={() => decisionSheet.open({ request, action: 'cancel' })}
        />
      )}
      {canCancelRequest && (
        <ActionButton
          variant="outline"
          tone="danger"
          label="Cancel request"
          onPress={() => cancelSheet.open(request)}
        />
      )}
    </>
  );

  return (
    <Screen title="Leave request" query={query} subject="this request" footer={footer}>
      <QueryContent query={query}>
        {() => (
          <ScreenScroll query={query}>
            <RequestSummary request={request} />
            <RequestTimeline request={request} />
          </ScreenScroll>
        )}
      </QueryContent>
      <DecisionSheet sheet={decisionSheet} />
      <CancelRequestSheet sheet={cancelSheet} />
    </Screen>
  );
}
