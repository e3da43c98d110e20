import { getChangedInstants, toFormTimes } from './sessionTimes';

const TIME_ZONE = 'Europe/Berlin';
const SESSION = { date: '2027-03-01', startedAt: '2027-03-01T19:58:41Z', endedAt: '2027-03-01T22:59:00Z' };

const changeTimes = (values) =>
  getChangedInstants({ ...toFormTimes(SESSION, TIME_ZONE), ...values }, SESSION, TIME_ZONE);

test('an untouched start is not sent, so it keeps its seconds', () => {
  expect(changeTimes({ endedAt: '23:00' })).toEqual({ endedAt: '2027-03-01T22:00:00.000Z' });
});

test('an end before the start is on the next day', () => {
  expect(changeTimes({ endedAt: '04:00' })).toEqual({ endedAt: '2027-03-02T03:00:00.000Z' });
});
