import { formatRange, isRangeTooLong, listPresets } from './ranges';

const TODAY = '2027-03-31';

test.each([
  ['Last 7 days', '2027-03-25', '2027-03-31'],
  ['This week', '2027-03-29', '2027-04-04'],
  ['Last week', '2027-03-22', '2027-03-28'],
  ['This month', '2027-03-01', '2027-03-31'],
  ['Last month', '2027-02-01', '2027-02-28'],
  ['This year', '2027-01-01', '2027-12-31'],
  ['Last year', '2026-01-01', '2026-12-31'],
])('the preset %s is %s to %s', (label, from, to) => {
  expect(listPresets(TODAY)).toContainEqual({ label, range: { from, to } });
});

test.each([
  ['2027-01-04', '2027-01-04', '4 Jan'],
  ['2027-01-04', '2027-01-10', '4–10 Jan'],
  ['2027-01-28', '2027-02-03', '28 Jan – 3 Feb'],
  ['2026-12-28', '2027-01-03', '28 Dec 2026 – 3 Jan'],
  ['2027-02-01', '2027-02-28', 'Feb 2027'],
  ['2026-01-01', '2026-12-31', '2026'],
])('%s to %s reads "%s"', (from, to, expected) => {
  expect(formatRange({ from, to }, TODAY)).toBe(expected);
});

test('a range is at most three years', () => {
  expect(isRangeTooLong({ from: '2024-03-01', to: '2027-02-28' })).toBe(false);
  expect(isRangeTooLong({ from: '2024-03-01', to: '2027-03-01' })).toBe(true);
});
