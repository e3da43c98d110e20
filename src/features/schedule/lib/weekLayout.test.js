import { listWeekDays } from './wallClock';
import { layOutBars, listDayEntries } from './weekLayout';

const days = listWeekDays('2027-03-01', 'UTC');

const buildShift = (day, projectId, values) => ({
  projectId,
  start: `2027-03-0${day}T07:00:00Z`,
  end: `2027-03-0${day}T12:00:00Z`,
  ...values,
});

const listBars = (assignments) =>
  layOutBars(days.map((day) => listDayEntries({ assignments, leave: [] }, day)));

test('consecutive days on one project merge, and a gap or another project ends the bar', () => {
  const bars = listBars([buildShift(1, 'a'), buildShift(2, 'a'), buildShift(4, 'a'), buildShift(5, 'b')]);

  expect(bars.map(({ dayIndex, dayCount }) => [dayIndex, dayCount])).toEqual([
    [0, 2],
    [3, 1],
    [4, 1],
  ]);
});

test('a day with a conflict is not merged into its neighbours', () => {
  const bars = listBars([buildShift(1, 'a'), buildShift(2, 'a', { conflicts: [{ kind: 'leave' }] })]);

  expect(bars.map((bar) => bar.hasConflict)).toEqual([false, true]);
});

test('a day with three projects shows the conflict and counts the rest', () => {
  const bars = listBars([
    buildShift(1, 'a'),
    buildShift(1, 'b'),
    buildShift(1, 'c', { conflicts: [{ kind: 'overlap' }] }),
  ]);

  expect(bars).toMatchObject([
    { hasConflict: true, laneIndex: 0 },
    { hiddenCount: 2, laneIndex: 1 },
  ]);
});

test('a night shift takes only the day on which it starts', () => {
  const bars = listBars([buildShift(1, 'a', { start: '2027-03-01T22:00:00Z', end: '2027-03-02T06:00:00Z' })]);

  expect(bars).toMatchObject([{ dayIndex: 0, dayCount: 1 }]);
});
