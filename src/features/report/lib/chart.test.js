import { formatCompact, listGridValues, toColumns } from './chart';

test.each([
  [7.46, '7.5'],
  [118.4, '118'],
  [999.6, '1k'],
  [12_400, '12k'],
  [1_250_000, '1.3M'],
])('%d is shortened to %s', (value, expected) => {
  expect(formatCompact(value)).toBe(expected);
});

test.each([
  [0, [1, 0]],
  [9, [10, 5, 0]],
  [100, [100, 75, 50, 25, 0]],
  [132, [150, 100, 50, 0]],
])('the grid for a maximum of %d is %j', (maxValue, expected) => {
  expect(listGridValues(maxValue)).toEqual(expected);
});

test('a column shows seconds as hours', () => {
  const points = [{ from: '2027-03-01', to: '2027-03-07', value: '27000' }];

  expect(toColumns({ interval: 'week', unit: 'seconds', points })).toEqual([
    { key: '2027-03-01', label: '1–7', value: 7.5, valueLabel: '7.5' },
  ]);
});
