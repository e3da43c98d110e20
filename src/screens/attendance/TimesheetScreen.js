import {
  ActionButton,
  IconButton,
  IconTile,
  InitialsAvatar,
  ListRow,
  LoadingPlaceholder,
  PickerSheet,
  RowGroup,
  Screen,
  ScreenScroll,
  Section,
  Stack,
  useSheet,
} from '../../components';
import {
  useTimesheet,
  useWorkSession,
  WaitingScans,
  WeekCard,
  WorkSessionRow,
} from '../../features/attendance';
import {
  CloseRequestSheet,
  CorrectionLog,
  CorrectionSheet,
  RequestCard,
  RequestSheet,
  useCanCorrect,
  useCorrectionHistory,
  WorkSessionSheet,
} from '../../features/correction';
import { useMemberNames, useMembers } from '../../features/member';
import { useSiteNames } from '../../features/site';
import { addDays, getWeekStart } from '../../lib/dates';
import { useIsOnline } from '../../offline';
import { useSession, useToday } from '../../runtime';

const getEarlierDate = (first, second) => (first < second ? first : second);

/** The route names a member and a date, or, from a notification, a work session that implies both. */
function useSelection({ memberId, date, workSessionId } = {}) {
  const { member } = useSession();
  const today = useToday();
  const { data: linkedSession } = useWorkSession(workSessionId);
  const from = getWeekStart(getEarlierDate(date ?? linkedSession?.date ?? today, today));
  return { memberId: memberId ?? linkedSession?.memberId ?? member.id, from, to: addDays(from, 6) };
}

function PersonPicker({ memberId, onChange }) {
  const { items: members = [] } = useMembers();
  const picker = useSheet();
  const options = members.map(({ id, name }) => ({
    value: id,
    label: name,
    leading: <InitialsAvatar id={id} name={name} size={32} />,
  }));
  return (
    <>
      <IconButton icon="people-outline" label="Choose person" onPress={() => picker.open()} />
      <PickerSheet
        {...picker.props}
        icon="people"
        title="Whose timesheet?"
        options={options}
        value={memberId}
        onChange={onChange}
      />
    </>
  );
}

function SessionList({ sessions, onOpen }) {
  const getSiteName = useSiteNames();
  return (
    <Section title="Sessions">
      <RowGroup>
        {sessions.length === 0 && (
          <ListRow
            leading={<IconTile icon="time" />}
            title="No sessions in this week"
            subtitle="A clock-in at a site starts one."
          />
        )}
        {[...sessions].reverse().map((session) => (
          <WorkSessionRow
            key={session.id}
            session={session}
            siteName={getSiteName(session.siteId)}
            onPress={() => onOpen(session)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function RequestList({ requests, canCorrect }) {
  const getMemberName = useMemberNames();
  const closeSheet = useSheet();
  const listActions = (request) => [
    { variant: 'muted', label: 'Decline', onPress: () => closeSheet.open({ request, isDeclined: true }) },
    { variant: 'muted', label: 'Resolved', onPress: () => closeSheet.open({ request, isDeclined: false }) },
  ];
  if (requests.length === 0) return null;
  return (
    <Section title="Requests">
      <Stack>
        {requests.map((request) => (
          <RequestCard
            key={request.id}
            request={request}
            getMemberName={getMemberName}
            actions={canCorrect ? listActions(request) : undefined}
          />
        ))}
      </Stack>
      {closeSheet.value && (
        <CloseRequestSheet key={closeSheet.key} {...closeSheet.props} {...closeSheet.value} />
      )}
    </Section>
  );
}

export function TimesheetScreen({ navigation, route }) {
  const { member, canManage } = useSession();
  const today = useToday();
  const isOnline = useIsOnline();
  const getMemberName = useMemberNames();
  const selection = useSelection(route.params);
  const { memberId, from, to } = selection;
  const query = useTimesheet(selection);
  const { corrections, requests } = useCorrectionHistory(selection);
  const canCorrect = useCanCorrect(memberId);
  const sessionSheet = useSheet();
  const correctionSheet = useSheet();
  const requestSheet = useSheet();
  const timesheet = query.data;
  const isOwn = memberId === member.id;

  function startAddingSession() {
    const requestedDate = requests.find(({ status }) => status === 'open')?.date;
    correctionSheet.open({
      kind: 'add_session',
      date: getEarlierDate(requestedDate ?? to, addDays(today, -1)),
    });
  }

  return (
    <Screen
      title={isOwn ? 'Timesheet' : getMemberName(memberId)}
      actions={
        canManage && (
          <PersonPicker memberId={memberId} onChange={(id) => navigation.setParams({ memberId: id })} />
        )
      }
      query={query}
      subject="this week"
    >
      <ScreenScroll query={query}>
        <WeekCard
          weekStart={from}
          timesheet={timesheet}
          onWeekChange={(date) => navigation.setParams({ date })}
        />
        {isOwn && <WaitingScans />}
        <RequestList requests={requests} canCorrect={canCorrect} />
        {timesheet ? (
          <>
            <SessionList sessions={timesheet.workSessions} onOpen={sessionSheet.open} />
            <CorrectionLog corrections={corrections} scans={timesheet.scans} />
          </>
        ) : (
          <LoadingPlaceholder shape="rows" isStalled={Boolean(query.error) || !isOnline} />
        )}
        {canCorrect ? (
          <ActionButton
            variant="outline"
            icon="add"
            label="Add missed session"
            onPress={startAddingSession}
          />
        ) : (
          <ActionButton
            variant="outline"
            icon="create-outline"
            label="Request a correction"
            onPress={() => requestSheet.open(getEarlierDate(to, today))}
          />
        )}
      </ScreenScroll>
      {sessionSheet.value && (
        <WorkSessionSheet
          {...sessionSheet.props}
          session={sessionSheet.value}
          scans={timesheet?.scans ?? []}
          corrections={corrections}
          onCorrect={(choice) => correctionSheet.open({ ...choice, session: sessionSheet.value })}
          onRequest={() => requestSheet.open(sessionSheet.value.date)}
        />
      )}
      {correctionSheet.value && (
        <CorrectionSheet
          key={`correction-${correctionSheet.key}`}
          {...correctionSheet.props}
          {...correctionSheet.value}
          memberId={memberId}
          requests={requests}
        />
      )}
      {requestSheet.value && (
        <RequestSheet key={`request-${requestSheet.key}`} {...requestSheet.props} date={requestSheet.value} />
      )}
    </Screen>
  );
}
