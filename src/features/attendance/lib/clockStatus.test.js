import { toInstant } from '../../../lib/dates';
import { applyScans, isOpenAt } from './clockStatus';

const TIME_ZONE = 'Europe/Berlin';
const parseTime = (text) => toInstant(`2027-03-${text.slice(0, 2)}`, text.slice(3), TIME_ZONE);
const NIGHT_SHIFT = { startsAt: parseTime('01 22:00'), endsAt: parseTime('02 06:00') };

const scanAt = (times, { session, shifts = [] } = {}) =>
  applyScans(
    session,
    times.map((time) => ({ at: parseTime(time) })),
    shifts,
    TIME_ZONE,
  );

test.each([
  ['one scan clocks in', ['01 07:00'], [], '01 12:00', true],
  ['a second scan clocks out', ['01 07:00', '01 11:00'], [], '01 12:00', false],
  ['a repeat within 60 s changes nothing', ['01 07:00', '01 07:00:59'], [], '01 12:00', true],
  ['a session ends at 23:59', ['01 07:00'], [], '01 23:59', false],
  ['a scan after an auto-close clocks in', ['01 07:00', '02 07:00'], [], '02 08:00', true],
  ['a night shift stays open after midnight', ['01 22:00'], [NIGHT_SHIFT], '02 09:59', true],
  ['a night shift ends 4 hours after its assignment', ['01 22:00'], [NIGHT_SHIFT], '02 10:00', false],
])('%s', (_, scanTimes, shifts, now, expectedIsOpen) => {
  expect(isOpenAt(scanAt(scanTimes, { shifts }), Date.parse(parseTime(now)))).toBe(expectedIsOpen);
});

test('scans that the server has already applied are not applied again', () => {
  const session = scanAt(['01 07:00', '01 12:00', '01 13:00']);

  expect(scanAt(['01 07:00', '01 12:00', '01 13:00'], { session })).toBe(session);
});
