import { describeRank } from './rank';

test.each([
  [1, '1st'],
  [3, '3rd'],
  [11, '11th'],
  [22, '22nd'],
  [113, '113th'],
])('rank %i reads %s', (rank, expected) => {
  expect(describeRank({ points: 5, rank })).toBe(`${expected} in the team`);
});

test('a member without points has no rank', () => {
  expect(describeRank({ points: 0, rank: 1 })).toBe('Not ranked yet');
});
