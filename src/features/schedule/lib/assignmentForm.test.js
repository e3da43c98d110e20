import { getFormValues, getNewFormValues, toSeries } from './assignmentForm';

const TIME_ZONE = 'Europe/Berlin';

test('an end before the start is on the next day', () => {
  const values = getNewFormValues({ memberId: 'member', startTime: '22:00', endTime: '06:00' }, '2027-03-01');

  expect(toSeries(values, TIME_ZONE)).toMatchObject({
    start: '2027-03-01T21:00:00.000Z',
    end: '2027-03-02T05:00:00.000Z',
  });
});

test('a booking of several days passes through the form unchanged', () => {
  const slot = { start: '2027-03-01T06:00:00.000Z', end: '2027-03-04T15:00:00.000Z' };

  expect(toSeries(getFormValues({ assetId: 'asset', ...slot }, TIME_ZONE), TIME_ZONE)).toMatchObject(slot);
});

test('people who were picked before switching to Asset are not booked', () => {
  const values = {
    ...getNewFormValues({ memberId: 'member' }, '2027-03-01'),
    kind: 'asset',
    assetIds: ['asset'],
  };

  expect(toSeries(values, TIME_ZONE)).toMatchObject({ memberIds: [], assetIds: ['asset'] });
});
