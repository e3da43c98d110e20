import { useQuery } from '@tanstack/react-query';

import { useIsScreenFocused } from '../lib/useIsScreenFocused';

/** The polling interval that meets the rule that others' changes appear within 10 s. */
export const POLL_INTERVAL_MS = 5000;

/**
 * Runs a query only while its screen is visible, and returns the state that `Screen`, `QueryContent`
 * and `RecordList` draw. It reads no field that changes with each poll, so an unchanged poll causes no
 * render.
 */
export function useScreenQuery({ queryKey, queryFn, meta, pollInterval, isEnabled = true, ...options }) {
  const query = useQuery({
    queryKey,
    queryFn,
    meta,
    enabled: isEnabled,
    refetchInterval: pollInterval,
    subscribed: useIsScreenFocused(),
    ...options,
  });
  return { queryKey, data: query.data, error: query.error, refresh: query.refetch };
}
