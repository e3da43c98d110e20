import { createClock } from './clock';

const SERVER_TIME = Date.parse('2027-03-01T07:00:00Z');
const HOUR_MS = 3_600_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createSyncedClock(phoneError) {
  jest.setSystemTime(SERVER_TIME + phoneError);
  const clock = createClock();
  clock.recordServerTime(SERVER_TIME, Date.now());
  return clock;
}

test.each([HOUR_MS, -HOUR_MS])(
  'a phone clock that is off by %i ms is corrected, also after a restart',
  async (phoneError) => {
    createSyncedClock(phoneError);
    jest.advanceTimersByTime(5000);

    const restarted = createClock();
    await restarted.restore();

    expect(restarted.getNow()).toBe(SERVER_TIME + 5000);
  },
);

test('a slow response does not spoil the offset', () => {
  const clock = createSyncedClock(HOUR_MS);
  const sentAt = Date.now();
  jest.advanceTimersByTime(10_000);

  clock.recordServerTime(SERVER_TIME + 100, sentAt);

  expect(clock.getNow()).toBe(SERVER_TIME + 10_000);
});

test('setting the phone back does not go behind the latest server time', () => {
  const clock = createSyncedClock(0);

  jest.setSystemTime(SERVER_TIME - HOUR_MS);

  expect(clock.getNow()).toBe(SERVER_TIME);
});
