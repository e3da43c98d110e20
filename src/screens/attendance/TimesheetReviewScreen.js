import { RecordList, Screen, StateView, useSheet } from '../../components';
import {
  CloseRequestSheet,
  CorrectionSheet,
  RequestCard,
  UnconfirmedSessionCard,
  useTimesheetReview,
} from '../../features/correction';
import { useMemberNames } from '../../features/member';

const getItemType = (item) => (item.startedAt ? 'session' : 'request');

export function TimesheetReviewScreen({ navigation }) {
  const review = useTimesheetReview();
  const getMemberName = useMemberNames();
  const correctionSheet = useSheet();
  const declineSheet = useSheet();
  const { requests, workSessions } = review.data ?? {};

  function renderItem(item) {
    const openTimesheet = () =>
      navigation.navigate('Timesheet', { memberId: item.memberId, date: item.date });
    if (getItemType(item) === 'session') {
      return (
        <UnconfirmedSessionCard
          session={item}
          name={getMemberName(item.memberId)}
          onCorrect={(kind) => correctionSheet.open({ kind, memberId: item.memberId, session: item })}
          onPress={openTimesheet}
        />
      );
    }
    const actions = [
      { variant: 'muted', label: 'Decline', onPress: () => declineSheet.open(item) },
      { label: 'Open week', onPress: openTimesheet },
    ];
    return (
      <RequestCard request={item} getMemberName={getMemberName} actions={actions} onPress={openTimesheet} />
    );
  }

  return (
    <Screen title="Timesheet review" query={review} subject="timesheets">
      <RecordList
        list={review}
        items={review.data && [...requests, ...workSessions]}
        getItemType={getItemType}
        renderItem={renderItem}
        empty={
          <StateView
            icon="checkmark-done"
            title="Every timesheet is in order"
            text="Missed clock-outs and correction requests appear here."
          />
        }
      />
      {correctionSheet.value && (
        <CorrectionSheet
          key={`correction-${correctionSheet.key}`}
          {...correctionSheet.props}
          {...correctionSheet.value}
          requests={requests ?? []}
        />
      )}
      {declineSheet.value && (
        <CloseRequestSheet
          key={`decline-${declineSheet.key}`}
          {...declineSheet.props}
          request={declineSheet.value}
          isDeclined
        />
      )}
    </Screen>
  );
}
