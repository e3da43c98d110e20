/** Starts each test of the calling file at `instant`. The clock keeps running, and timers stay real. */
export function startEachTestAt(instant) {
  let spy;
  beforeEach(() => {
    const readRealClock = Date.now;
    const offset = Date.parse(instant) - readRealClock();
    spy = jest.spyOn(Date, 'now').mockImplementation(() => readRealClock() + offset);
  });
  afterEach(() => spy.mockRestore());
}
