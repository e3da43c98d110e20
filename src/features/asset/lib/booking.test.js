import { describeBookings } from './booking';

const MONDAY_MORNING = Date.parse('2027-03-01T09:00+01:00');

test.each([
  ['2027-03-01T12:00', '2027-03-01T15:00', 'Riverside', 'Booked today, 12:00'],
  ['2027-03-02T00:30', '2027-03-02T15:00', 'Riverside', 'Booked tomorrow, 00:30'],
  ['2027-03-01T07:00', '2027-03-01T15:00', 'Riverside', 'At Riverside until 15:00'],
  ['2027-03-01T07:00', '2027-03-03T15:00', 'Riverside', 'At Riverside until Wed'],
  ['2027-03-01T07:00', '2027-03-08T15:00', undefined, 'Booked until 8 Mar'],
  ['2027-03-01T07:00', '2027-03-01T09:00', 'Riverside', undefined],
])('a booking from %s to %s for %s reads %s', (start, end, projectName, expected) => {
  const booking = { assetId: 'truck', projectName, start: `${start}+01:00`, end: `${end}+01:00` };

  expect(describeBookings([booking], MONDAY_MORNING, 'Europe/Berlin').get('truck')).toBe(expected);
});
