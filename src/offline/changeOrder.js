import { ChangeStatus, isWaiting } from './changeStatus';

/** True if `change` refers to the record that `earlier` creates. */
export function dependsOn(change, earlier) {
  return Boolean(earlier.createdId) && JSON.stringify([change.url, change.body]).includes(earlier.createdId);
}

const editsSameRecord = (change, earlier) => Boolean(change.recordId) && change.recordId === earlier.recordId;

/**
 * Returns the oldest change that can be sent now. It passes over the changes that await confirmation
 * or are in `failedIds`, and over whatever must follow one of those.
 */
export function findNextChange(changes, failedIds) {
  const heldChanges = [];
  for (const change of changes.filter(isWaiting)) {
    const isHeld =
      change.status === ChangeStatus.NeedsConfirmation ||
      failedIds.has(change.id) ||
      heldChanges.some((earlier) => dependsOn(change, earlier) || editsSameRecord(change, earlier));
    if (!isHeld) return change;
    heldChanges.push(change);
  }
  return undefined;
}

/** Returns the waiting changes that cannot succeed without `removed`, directly or through each other. */
export function listDependents(changes, removed) {
  const chain = [removed];
  for (const change of changes.filter(isWaiting)) {
    if (change.sequence > removed.sequence && chain.some((earlier) => dependsOn(change, earlier)))
      chain.push(change);
  }
  return chain.slice(1);
}
