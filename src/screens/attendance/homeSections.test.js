import { screen, waitFor } from '@testing-library/react-native';

import { buildRecord, createPhone, NO_RESPONSE, renderApp } from '../../../test/renderApp';

const MINUTE_MS = 60_000;

const inMinutes = (minuteCount) => new Date(Date.now() + minuteCount * MINUTE_MS).toISOString();
const buildOpenSession = (values) =>
  buildRecord('WorkSession', { startedAt: inMinutes(-91), autoCloseAt: inMinutes(600), ...values });

async function renderHome(attendance, role = 'employee') {
  const phone = await createPhone({ role, modules: ['attendance'] });
  phone.api.on('GET /home', attendance ? { attendance: { shifts: [], ...attendance } } : () => NO_RESPONSE);
  await renderApp(phone);
}

test('the timer ticks without rendering the rest of the hero', async () => {
  await renderHome({ latestWorkSession: buildOpenSession() });
  const getTime = () => screen.getByText(/^01:3\d:\d\d$/).props.children;
  const getDetailProps = () => screen.getByText(/^Since/).props;
  await screen.findByText('Scan to clock out');
  // The whole hero does render once a minute, so each attempt compares across one tick.
  let previous = { time: getTime(), detailProps: getDetailProps() };

  await waitFor(() => {
    const [before, current] = [previous, { time: getTime(), detailProps: getDetailProps() }];
    previous = current;
    expect(current.time).not.toBe(before.time);
    expect(current.detailProps).toBe(before.detailProps);
  });
});

test('the ring shows what is left of the current shift', async () => {
  await renderHome({
    latestWorkSession: buildOpenSession(),
    shifts: [{ startsAt: inMinutes(-90), endsAt: inMinutes(150) }],
  });

  expect(await screen.findByText(/^2h 3[01]m$/)).toBeOnTheScreen();
});

test('a session that is past its auto-close shows as clocked out', async () => {
  await renderHome({ latestWorkSession: buildOpenSession({ autoCloseAt: inMinutes(-5) }) });

  expect(await screen.findByText('Scan to clock in')).toBeOnTheScreen();
});

test('scanning is offered before Home has ever loaded', async () => {
  await renderHome(undefined);

  expect(await screen.findByText('Scan site code')).toBeOnTheScreen();
});

test('a manager sees who of the scheduled people is not in', async () => {
  const group = { name: 'Mill Lane', presentCount: 2, absentCount: 1 };
  await renderHome(
    {
      onSite: buildRecord('OnSite', { presentCount: 2, absentCount: 1, scheduledCount: 3, groups: [group] }),
    },
    'manager',
  );

  expect(await screen.findByText('of 3 scheduled')).toBeOnTheScreen();
  expect(screen.getByText('1 not in')).toBeOnTheScreen();
});
