import { useCallback, useSyncExternalStore } from 'react';

import { toLocalDate } from '../lib/dates';
import { useRuntime } from './RuntimeContext';
import { useSession } from './useSession';

const TICK_INTERVAL_MS = 250;
const MINUTE_MS = 60_000;

/** Returns the corrected time in Unix milliseconds, rounded down to `step`, and renders at each step. */
export function useNow(step = MINUTE_MS) {
  const { clock } = useRuntime();
  const subscribe = useCallback(
    (onChange) => {
      const timer = setInterval(onChange, Math.max(TICK_INTERVAL_MS, step / 12));
      return () => clearInterval(timer);
    },
    [step],
  );
  return useSyncExternalStore(subscribe, () => Math.floor(clock.getNow() / step) * step);
}

/** Every time zone's midnight falls on a quarter hour. */
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

/** Returns the company's current date as `YYYY-MM-DD`. */
export function useToday() {
  return toLocalDate(useNow(QUARTER_HOUR_MS), useSession().timeZone);
}
