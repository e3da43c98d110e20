import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildRecord, createPhone, refuse, renderApp, setOnline } from '../../../test/renderApp';

const DATE = '2026-03-05';
const COLLEAGUE = buildRecord('Member', { name: 'Marcus Reid', active: true });

const buildAutoClosedSession = (memberId) =>
  buildRecord('WorkSession', {
    memberId,
    date: DATE,
    startedAt: '2026-03-05T05:59:00Z',
    endedAt: '2026-03-05T22:59:00Z',
    isAutoClosed: true,
    isUnconfirmed: true,
  });

async function createTimesheetPhone(role, isOwn) {
  const phone = await createPhone({ role, modules: ['attendance'] });
  const session = buildAutoClosedSession(isOwn ? phone.member.id : COLLEAGUE.id);
  phone.api.seed('/members', [phone.member, COLLEAGUE]);
  phone.api.on('GET /attendance/timesheet', {
    totalSeconds: 61_200,
    unconfirmedSeconds: 61_200,
    workSessions: [session],
  });
  return { ...phone, session };
}

async function openSession(phone) {
  await renderApp(phone, 'Timesheet', { memberId: phone.session.memberId, date: DATE });
  fireEvent.press(await screen.findByText('06:59–23:59'));
  await screen.findByText('Closed automatically');
}

const pressLast = async (text) => fireEvent.press((await screen.findAllByText(text)).at(-1));
const listCorrections = (phone) => phone.api.listRequests('POST', '/attendance/corrections');

test('unconfirmed hours are named beside the total', async () => {
  await renderApp(await createTimesheetPhone('employee', true), 'Timesheet', { date: DATE });

  expect(await screen.findByText('Includes 17h 00m not yet confirmed')).toBeOnTheScreen();
});

test('a notification opens the week of its work session', async () => {
  const phone = await createTimesheetPhone('employee', true);
  phone.api.on('GET /attendance/work-sessions/{id}', phone.session);

  await renderApp(phone, 'Timesheet', { workSessionId: phone.session.id });

  expect(await screen.findByText(/^2–8 March/)).toBeOnTheScreen();
});

test('a manager cannot correct their own session', async () => {
  await openSession(await createTimesheetPhone('manager', true));

  expect(screen.queryByText('Correct times')).toBeNull();
});

test('a request that is made offline is sent once there is signal', async () => {
  const phone = await createTimesheetPhone('employee', true);
  await openSession(phone);
  await setOnline(phone, false);
  await pressLast('Request a correction');
  fireEvent.changeText(await screen.findByLabelText('What should it say?'), 'I left at 15:30');
  await pressLast('Send request');
  await screen.findByText('To sync');

  await setOnline(phone, true);

  await waitFor(() =>
    expect(phone.api.listRequests('POST', '/attendance/correction-requests')).toMatchObject([
      { body: { date: DATE, message: 'I left at 15:30' } },
    ]),
  );
});

test('a correction without a reason is not sent', async () => {
  const phone = await createTimesheetPhone('manager', false);
  await openSession(phone);
  await pressLast('Correct times');

  await pressLast('Save correction');

  expect(await screen.findByText('Say why you’re changing this.')).toBeOnTheScreen();
  expect(listCorrections(phone)).toEqual([]);
});

test('a refused correction shows why and keeps the reason', async () => {
  const phone = await createTimesheetPhone('manager', false);
  phone.api.on('POST /attendance/corrections', refuse(422, 'no_next_scan', 'There’s no later scan.'));
  await openSession(phone);
  await pressLast('Next scan was the clock-out');
  fireEvent.changeText(await screen.findByLabelText('Reason'), 'Worked overnight');

  await pressLast('Use next scan');

  expect(await screen.findByText('There’s no later scan.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Worked overnight')).toBeOnTheScreen();
});

test('confirming from the review also resolves the request for that day', async () => {
  const phone = await createTimesheetPhone('manager', false);
  const request = buildRecord('CorrectionRequest', { memberId: COLLEAGUE.id, date: DATE, status: 'open' });
  phone.api.on('GET /attendance/review', { workSessions: [phone.session], requests: [request] });
  await renderApp(phone, 'TimesheetReview');
  await pressLast('Confirm');

  await pressLast('Confirm hours');

  await waitFor(() =>
    expect(listCorrections(phone)).toMatchObject([
      { body: { kind: 'confirm', workSessionId: phone.session.id, requestId: request.id } },
    ]),
  );
});
