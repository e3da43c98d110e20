import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';

import { buildRecord, createPhone, renderApp } from '../../../test/renderApp';
import { toLocalDate } from '../../lib/dates';

const SLOT = { start: '2199-03-04T06:00:00Z', end: '2199-03-04T11:00:00Z' };

function serveHome(phone, schedule, date = toLocalDate(Date.now(), phone.company.timeZone)) {
  phone.api.on('GET /home', { date, schedule });
}

const buildShift = (values) => ({
  id: randomUUID(),
  ...SLOT,
  colleagueIds: [],
  colleagueCount: 0,
  ...values,
});

test('a shift names the colleagues on its project', async () => {
  const phone = await createPhone();
  const colleagues = ['Tom Becker', 'Jonas Weber'].map((name) => buildRecord('Member', { name }));
  phone.api.seed('/members', colleagues);
  serveHome(phone, {
    shifts: [buildShift({ colleagueIds: colleagues.map(({ id }) => id), colleagueCount: 6 })],
  });
  await renderApp(phone);

  expect(await screen.findByText('With Tom, Jonas and 4 more')).toBeOnTheScreen();
});

test('a day off names the next shift', async () => {
  const phone = await createPhone();
  serveHome(phone, { shifts: [], nextStart: SLOT.start });
  await renderApp(phone);

  expect(await screen.findByText('Next: Mon 4 Mar 2199, 07:00')).toBeOnTheScreen();
});

test('the shifts of an earlier day are not shown as today’s', async () => {
  const phone = await createPhone();
  serveHome(phone, { shifts: [buildShift({ projectName: 'Riverside' })] }, '2020-01-01');
  await renderApp(phone);

  expect(await screen.findByText('See today in the calendar')).toBeOnTheScreen();
  expect(screen.queryByText('Riverside')).toBeNull();
});
