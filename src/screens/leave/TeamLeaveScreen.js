import { useCallback, useState } from 'react';

import { RecordList, Screen, SegmentedControl, StateView } from '../../components';
import { TeamRequestRow, useLeaveRequests } from '../../features/leave';
import { MemberField, useMemberNames } from '../../features/member';
import { useToday } from '../../runtime';

const VIEW_OPTIONS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'all', label: 'All requests' },
];

/** `route.params.memberId` starts with all requests of one person. */
export function TeamLeaveScreen({ navigation, route }) {
  const today = useToday();
  const getMemberName = useMemberNames();
  const [memberId, setMemberId] = useState(route.params?.memberId ?? null);
  const [view, setView] = useState(memberId ? 'all' : 'upcoming');
  const isUpcoming = view === 'upcoming';
  const requests = useLeaveRequests(
    { ...(memberId && { memberId }), ...(isUpcoming && { status: 'approved', from: today }) },
    { isSoonestFirst: isUpcoming },
  );

  const openRequest = useCallback(
    ({ id }) => navigation.navigate('LeaveRequestDetail', { id }),
    [navigation],
  );
  const renderRequest = useCallback(
    (request) => (
      <TeamRequestRow
        request={request}
        memberName={getMemberName(request.memberId)}
        today={today}
        onPress={openRequest}
      />
    ),
    [getMemberName, openRequest, today],
  );

  return (
    <Screen
      title="Team leave"
      query={requests}
      subject="team leave"
      header={
        <>
          <SegmentedControl isOnBackground options={VIEW_OPTIONS} value={view} onChange={setView} />
          <MemberField includesInactive noneLabel="Everyone" value={memberId} onChange={setMemberId} />
        </>
      }
    >
      <RecordList
        list={requests}
        layout="rows"
        renderItem={renderRequest}
        empty={
          <StateView
            icon="sunny"
            title={isUpcoming ? 'No leave ahead' : 'No requests yet'}
            text={
              isUpcoming
                ? 'Approved leave appears here until it ends.'
                : 'Requests appear here once they are sent.'
            }
          />
        }
      />
    </Screen>
  );
}
