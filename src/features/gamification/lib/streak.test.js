import { describeNextStreakAward } from './streak';

test.each([
  [1, 20, '4 more on-time days earn +20 points'],
  [4, 20, 'One more on-time day earns +20 points'],
  [5, 20, '5 days in a row on time'],
  [6, 20, '4 more on-time days earn +20 points'],
  [4, 0, 'One more on-time day earns a streak'],
])('day %i of a streak worth %i points reads "%s"', (dayCount, streakPoints, expected) => {
  expect(describeNextStreakAward({ dayCount, targetDayCount: 5 }, streakPoints)).toBe(expected);
});
