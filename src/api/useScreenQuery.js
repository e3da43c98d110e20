import { useQuery } from '@tanstack/react-query';
import { use } from 'react';

import { useIsScreenFocused } from '../lib/useIsScreenFocused';
import { PreloadContext } from './PreloadContext';

/** The polling interval that meets the rule that others' changes appear within 10 s. */
export const POLL_INTERVAL_MS = 5000;

// A live update invalidates a query at once, regardless of staleTime.
const PRELOAD_OPTIONS = { refetchInterval: false, staleTime: 15 * 60 * 1000 };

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
    ...(use(PreloadContext) && PRELOAD_OPTIONS),
  });
  return { queryKey, data: query.data, error: query.error, refresh: query.refetch };
}
