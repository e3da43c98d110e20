import { addWallClockMinutes, listWeekDays, MINUTES_PER_DAY, moveSlot } from './wallClock';

const TIME_ZONE = 'Europe/Berlin';

test('an assignment at 08:00 that is dragged across DST still starts at 08:00', () => {
  const friday = { start: '2027-03-26T07:00:00Z', end: '2027-03-26T15:00:00Z' };

  expect(moveSlot(friday, 3 * MINUTES_PER_DAY, TIME_ZONE)).toEqual({
    start: '2027-03-29T06:00:00.000Z',
    end: '2027-03-29T14:00:00.000Z',
  });
});

test('a move before midnight lands on the day before', () => {
  expect(addWallClockMinutes('2027-03-01T23:00:00Z', -15, TIME_ZONE)).toBe('2027-03-01T22:45:00.000Z');
});

test('the day on which clocks go forward has 23 hours', () => {
  const sunday = listWeekDays('2027-03-24', TIME_ZONE)[6];

  expect([sunday.date, (sunday.endMs - sunday.startMs) / 3_600_000]).toEqual(['2027-03-28', 23]);
});
