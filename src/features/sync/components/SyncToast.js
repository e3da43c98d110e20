import { useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';

import { showToast } from '../../../components';
import { ChangeStatus, useIsOnline, useWaitingChangeCount } from '../../../offline';

/** Says "All changes saved" when the changes that waited offline have all been accepted. */
export function SyncToast() {
  const isOnline = useIsOnline();
  const waitingCount = useWaitingChangeCount();
  const areAllSent = useSelector(
    ({ queue }) => queue.length > 0 && queue.every((change) => change.status === ChangeStatus.Sent),
  );
  const hasWaitedRef = useRef(waitingCount > 0);

  useEffect(() => {
    if (waitingCount > 0) {
      hasWaitedRef.current ||= !isOnline;
      return;
    }
    if (hasWaitedRef.current && areAllSent) showToast('All changes saved');
    hasWaitedRef.current = false;
  }, [areAllSent, isOnline, waitingCount]);

  return null;
}
