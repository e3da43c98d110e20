import { useQuery } from '@tanstack/react-query';
import { use } from 'react';
import { useSelector } from 'react-redux';

import { useIsScreenFocused } from '../lib/useIsScreenFocused';
import { isWaiting } from '../offline/changeStatus';
import { PreloadContext } from './PreloadContext';

/** The polling interval that meets the rule that others' changes appear within 10 s. */
export const POLL_INTERVAL_MS = 5000;

// A live update invalidates a query at once, regardless of staleTime.
const PRELOAD_OPTIONS = { refetchInterval: false, staleTime: 15 * 60 * 1000 };

/**
 * Runs a query only while its screen is visible, and returns the state that `Screen`, `QueryContent`
 * and `RecordList` draw. It reads no field that changes with each poll, so an unchanged poll causes no
 * render. A query about a record that has not reached the server yet waits, with `isUnsent`.
 */
export function useScreenQuery({ queryKey, queryFn, meta, pollInterval, isEnabled = true, ...options }) {
  const keyJson = JSON.stringify(queryKey);
  const isUnsent = useSelector((state) =>
    state.queue.some((change) => change.createdId && isWaiting(change) && keyJson.includes(change.createdId)),
  );
  const query = useQuery({
    queryKey,
    queryFn,
    meta,
    enabled: isEnabled && !isUnsent,
    refetchInterval: pollInterval,
    subscribed: useIsScreenFocused(),
    ...options,
    ...(use(PreloadContext) && PRELOAD_OPTIONS),
  });
  return { queryKey, isUnsent, data: query.data, error: query.error, refresh: query.refetch };
}
