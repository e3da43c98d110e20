import { useEffect } from 'react';

import { ChangeStatus } from '../../../offline';
import { useRuntime } from '../../../runtime';
import { SCAN_URL } from '../hooks/useQueuedScans';

const HOME_QUERY_KEY = ['summary', '/home'];

const isSentScan = (change) => change.url === SCAN_URL && change.status === ChangeStatus.Sent;

function addWorkSession(home, workSession) {
  const latest = home?.attendance?.latestWorkSession;
  if (!home?.attendance || Date.parse(latest?.startedAt) > Date.parse(workSession.startedAt)) return home;
  return { ...home, attendance: { ...home.attendance, latestWorkSession: workSession } };
}

/**
 * Writes the work session of each accepted scan into the cached Home, so that the clock is right even
 * if the signal drops before Home has been loaded again.
 */
export function ScanResultRecorder() {
  const { store, queryClient } = useRuntime();
  useEffect(() => {
    let recorded;
    return store.subscribe(() => {
      const workSession = store.getState().queue.findLast(isSentScan)?.patches[0].values?.workSession;
      if (!workSession || workSession === recorded) return;
      recorded = workSession;
      queryClient.setQueriesData({ queryKey: HOME_QUERY_KEY }, (home) => addWorkSession(home, workSession));
    });
  }, [queryClient, store]);
  return null;
}
