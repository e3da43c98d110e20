import { useQuery } from '@tanstack/react-query';
import debounce from 'lodash.debounce';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { matchEntities, PROFILE_QUERY_KEY } from '../api/queryClient';
import { POLL_INTERVAL_MS } from '../api/useScreenQuery';
import { useIsOnline } from '../offline/useQueueState';
import { useRuntime } from './RuntimeContext';
import { useIsForeground } from './useIsForeground';

// The first change reloads at once; a burst, as at shift change, reloads at most once per interval.
const RECORD_RELOAD_INTERVAL_MS = 500;
const SUMMARY_RELOAD_INTERVAL_MS = 2000;
const LIVE_PROFILE_POLL_INTERVAL_MS = 30_000;

function createReloader(queryClient, interval, includesQuery) {
  const changedEntities = new Set();
  const reload = debounce(
    () => {
      const { predicate } = matchEntities([...changedEntities]);
      changedEntities.clear();
      queryClient.invalidateQueries({ predicate: (query) => includesQuery(query) && predicate(query) });
    },
    interval,
    { leading: true, maxWait: interval },
  );
  return {
    add(entities) {
      entities.forEach((entity) => changedEntities.add(entity));
      reload();
    },
    cancel: reload.cancel,
  };
}

function useLiveUpdates(isActive) {
  const { live, queryClient } = useRuntime();
  useEffect(() => {
    if (!isActive) return undefined;
    const isSummary = ({ queryKey }) => queryKey[0] === 'summary';
    const reloaders = [
      createReloader(queryClient, RECORD_RELOAD_INTERVAL_MS, (query) => !isSummary(query)),
      createReloader(queryClient, SUMMARY_RELOAD_INTERVAL_MS, isSummary),
    ];
    const unsubscribe = live.subscribe(({ type, entities }) => {
      if (type === 'changed') reloaders.forEach((reloader) => reloader.add(entities));
      // Changes may have been missed while the connection was down.
      if (type === 'ready') queryClient.invalidateQueries({}, { cancelRefetch: false });
    });
    live.connect();
    return () => {
      unsubscribe();
      live.disconnect();
      reloaders.forEach((reloader) => reloader.cancel());
    };
  }, [isActive, live, queryClient]);
}

function useProfileUpdates() {
  const { api, session } = useRuntime();
  const isLive = useSelector((state) => state.network.isLive);
  const { data: profile, isFetchedAfterMount } = useQuery({
    queryKey: PROFILE_QUERY_KEY,
    queryFn: ({ signal }) => api.get('/me', { signal }),
    meta: { entities: ['company', 'member'] },
    refetchInterval: isLive ? LIVE_PROFILE_POLL_INTERVAL_MS : POLL_INTERVAL_MS,
  });
  useEffect(() => {
    if (profile && isFetchedAfterMount) session.updateProfile(profile);
  }, [isFetchedAfterMount, profile, session]);
}

/** While someone is signed in: sends the queue, and follows live updates, the role and the modules. */
export function useServerSync() {
  const { queue } = useRuntime();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  useEffect(() => {
    if (isOnline) queue.flush();
  }, [isForeground, isOnline, queue]);
  useLiveUpdates(isOnline && isForeground);
  useProfileUpdates();
}
