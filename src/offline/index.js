export { ChangeStatus, isWaiting } from './changeStatus';
export { useChanges } from './useChanges';
export { usePatchedRecords, useShownChanges } from './usePatches';
export { useIsOnline, useWaitingChangeCount } from './useQueueState';
