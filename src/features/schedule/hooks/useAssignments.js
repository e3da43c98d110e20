import { useApiQuery, useRecord, useRecordList } from '../../../api';
import { toInstant } from '../../../lib/dates';
import { useShownChanges } from '../../../offline';
import { useSession, useToday } from '../../../runtime';
import { ASSIGNMENTS_PATH, compareByStart, ENTITY } from '../lib/assignments';
import { addUnconfirmedConflicts } from '../lib/pendingChanges';

export const useAssignment = (id) => useRecord({ entity: ENTITY, path: ASSIGNMENTS_PATH, id });

const matchesAsset = (assignment, { assetId }) => assignment.assetId === assetId;

/** The bookings of an asset that end today or later. */
export function useAssetBookings(assetId) {
  const { timeZone } = useSession();
  const today = useToday();
  const changes = useShownChanges(ENTITY);
  const list = useRecordList({
    entity: ENTITY,
    path: ASSIGNMENTS_PATH,
    params: { assetId, from: today },
    matches: matchesAsset,
    compare: compareByStart,
    dependsOn: ['asset'],
  });
  const midnightMs = Date.parse(toInstant(today, '00:00', timeZone));
  const bookings = list.items?.filter(({ end }) => Date.parse(end) > midnightMs);
  return { ...list, items: bookings && addUnconfirmedConflicts(bookings, changes) };
}

/** @returns {{ data?: import('../../../api/schema').components['schemas']['ProjectResources'] }} */
export function useProjectResources(project) {
  return useApiQuery({
    path: `/projects/${project.id}/resources`,
    entities: [ENTITY],
    // The server may not have a project with unsent changes yet.
    isEnabled: !project.isPendingSync,
  });
}
