import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildRecord,
  createPhone,
  refuse,
  renderApp,
  sendLiveMessage,
  setOnline,
} from '../../../test/renderApp';
import {
  addDays,
  formatDateAs,
  getMonthEnd,
  getMonthStart,
  getWeekStart,
  toLocalDate,
} from '../../lib/dates';

const HOUR = 3600;
const NO_FLAGS = { autoClosedCount: 0, unconfirmedCount: 0, offlineCount: 0, correctedCount: 0 };

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));

/** Returns a manager's phone on which Marcus has 8 hours on Riverside. `values` replace parts of the report. */
async function createManagerPhone({ modules, ...values } = {}) {
  const phone = await createPhone({ role: 'manager', modules });
  const rowsByGrouping = {
    member: [
      buildRecord('HoursRow', {
        id: phone.member.id,
        name: 'Marcus Reid',
        durationSeconds: 8 * HOUR,
        flags: values.flags,
      }),
    ],
    project: [
      buildRecord('HoursRow', { id: phone.company.id, name: 'Riverside', durationSeconds: 8 * HOUR }),
    ],
  };
  phone.api.on('GET /reports/hours', ({ params }) =>
    params.format === 'csv'
      ? ''
      : { rows: rowsByGrouping[params.groupBy], totalSeconds: 8 * HOUR, ...values },
  );
  return phone;
}

test('an employee has no Reports entry', async () => {
  await renderApp(await createPhone({ role: 'employee' }), 'More');

  expect(await screen.findByText('Sign out')).toBeOnTheScreen();
  expect(screen.queryByText('Reports')).toBeNull();
});

test('only modules that are on have a tab', async () => {
  await renderApp(await createPhone({ role: 'manager', modules: ['reports', 'leave'] }), 'Reports');

  expect(await screen.findByText('No leave in this period')).toBeOnTheScreen();
  expect(screen.getAllByRole('tab')).toHaveLength(1);
});

test('without a module to report on, the screen says why it is empty', async () => {
  await renderApp(await createPhone({ role: 'manager', modules: ['reports'] }), 'Reports');

  expect(await screen.findByText('Nothing to report on')).toBeOnTheScreen();
});

test('without assignments, hours are only per person', async () => {
  await renderApp(await createManagerPhone({ modules: ['reports', 'attendance', 'projects'] }), 'Reports');

  expect(await screen.findByText('Marcus Reid')).toBeOnTheScreen();
  expect(screen.queryByText('By project')).toBeNull();
});

test('flagged sessions are marked on the person’s row', async () => {
  await renderApp(
    await createManagerPhone({ flags: { ...NO_FLAGS, offlineCount: 2, correctedCount: 1 } }),
    'Reports',
  );

  await press('By person', 'radio');

  expect(await screen.findByText('2 offline')).toBeOnTheScreen();
  expect(screen.getByText('1 corrected')).toBeOnTheScreen();
});

test('a person’s row opens their timesheet at yesterday’s week', async () => {
  const phone = await createManagerPhone({ modules: ['reports', 'attendance'] });
  const expectedFrom = getWeekStart(addDays(toLocalDate(Date.now(), phone.company.timeZone), -1));
  await renderApp(phone, 'Reports');

  fireEvent.press(await screen.findByText('Marcus Reid'));

  await waitFor(() =>
    expect(phone.api.listRequests('GET', '/attendance/timesheet')[0].params.from).toBe(expectedFrom),
  );
});

test('unconfirmed hours have a warning', async () => {
  const flags = { ...NO_FLAGS, autoClosedCount: 1, unconfirmedCount: 1 };
  await renderApp(await createManagerPhone({ flags, unconfirmedSeconds: 4 * HOUR }), 'Reports');

  expect(await screen.findByText('1 auto-closed session is included')).toBeOnTheScreen();
  expect(screen.getByText('4h 00m still to confirm')).toBeOnTheScreen();
});

test('a chosen period also applies to the next tab', async () => {
  const phone = await createManagerPhone();
  const today = toLocalDate(Date.now(), phone.company.timeZone);
  const expected = { from: getMonthStart(today), to: getMonthEnd(today) };
  await renderApp(phone, 'Reports');

  await press(/^Period/);
  await press('This month', 'radio');
  await press('Stock', 'tab');

  await waitFor(() => expect(phone.api.listRequests('GET', '/reports/stock')[0].params).toEqual(expected));
});

test('two taps on the calendar choose a period', async () => {
  const phone = await createManagerPhone();
  const monthStart = getMonthStart(addDays(toLocalDate(Date.now(), phone.company.timeZone), -6));
  const expected = { from: addDays(monthStart, 9), to: addDays(monthStart, 19) };
  await renderApp(phone, 'Reports', { tab: 'stock' });

  await press(/^Period/);
  await press(formatDateAs(expected.from, 'dddd D MMMM YYYY'));
  await press(formatDateAs(expected.to, 'dddd D MMMM YYYY'));
  await press(/^Show 10–20/);

  await waitFor(() =>
    expect(phone.api.listRequests('GET', '/reports/stock').at(-1).params).toEqual(expected),
  );
});

test('a clock-out elsewhere updates the hours', async () => {
  const phone = await createManagerPhone();
  await renderApp(phone, 'Reports');
  await screen.findByText('Riverside');

  phone.api.on('GET /reports/hours', { totalSeconds: 9 * HOUR });
  await sendLiveMessage(phone, { type: 'changed', entities: ['work_session'] });

  expect(await screen.findByText('9h 00m')).toBeOnTheScreen();
});

test('the shared file uses the phone’s decimal separator', async () => {
  const phone = await createManagerPhone();
  phone.services.locale.getDecimalSeparator = () => ',';
  await renderApp(phone, 'Reports');
  await screen.findByText('Riverside');

  await press('Share as CSV');

  await waitFor(() => expect(phone.services.sharing.shareFile).toHaveBeenCalled());
  expect(phone.api.listRequests('GET', '/reports/hours').at(-1).params.decimalSeparator).toBe('comma');
});

test('sharing offline says that it needs a connection', async () => {
  const phone = await createManagerPhone();
  await renderApp(phone, 'Reports');
  await screen.findByText('Riverside');
  await setOnline(phone, false);

  await press('Share as CSV');

  expect(await screen.findByText('You’re offline. This needs a connection.')).toBeOnTheScreen();
  expect(phone.services.sharing.shareFile).not.toHaveBeenCalled();
});

test('a refused payroll export shows the reason and shares nothing', async () => {
  const phone = await createManagerPhone();
  phone.api.on('GET /reports/timesheet', refuse(422, 'invalid_value', 'Pick a shorter period.'));
  await renderApp(phone, 'Reports');
  await screen.findByText('Riverside');

  await press('Payroll');
  await press('Share timesheet');

  expect(await screen.findByText('Pick a shorter period.')).toBeOnTheScreen();
  expect(phone.services.sharing.shareFile).not.toHaveBeenCalled();
});

test('a failed report can be retried', async () => {
  const phone = await createPhone({ role: 'manager' });
  phone.api.on('GET /reports/leave', refuse(422, 'invalid_value'));
  await renderApp(phone, 'Reports', { tab: 'leave' });
  await screen.findByText('Couldn’t load this report');

  phone.api.on('GET /reports/leave', { totalDays: 3.5 });
  await press('Retry');

  expect(await screen.findByText('3.5 days')).toBeOnTheScreen();
});
