import { act, screen } from '@testing-library/react-native';

import { buildRecord, createPhone, renderApp } from '../../../test/renderApp';
import { createPayload, getTimeslot } from '../../features/site';

const CLOCK_IN_TIME = '2027-03-05T06:58:00Z';

async function clockInOnFifthDay() {
  const phone = await createPhone({ modules: ['attendance', 'resources', 'gamification'] });
  const site = buildRecord('Site', { active: true, qrSecret: 'secret' });
  phone.api.seed('/sites', [site]);
  phone.api.on('GET /home', { attendance: { shifts: [] } });
  phone.api.on('POST /attendance/scan', { type: 'in', at: CLOCK_IN_TIME });
  phone.api.on('GET /point-summary', {
    points: 345,
    streak: { dayCount: 5, targetDayCount: 5 },
    latestAttendanceAwards: [
      buildRecord('PointEvent', { reason: 'on_time', points: 5, at: CLOCK_IN_TIME }),
      buildRecord('PointEvent', { reason: 'streak', points: 20, at: CLOCK_IN_TIME }),
    ],
  });
  await renderApp(phone, 'Scan');
  await screen.findByText('This scan clocks you in');
  const code = await createPayload(phone.services.crypto.digestSha256, site, getTimeslot(Date.now()));
  await act(async () => void screen.getByTestId('scanner').props.onCode(code));
}

test('a clock-in that completes a streak shows both awards together', async () => {
  await clockInOnFifthDay();

  expect(await screen.findByText('+25 points')).toBeOnTheScreen();
  expect(screen.getByText('5 days in a row on time')).toBeOnTheScreen();
});
