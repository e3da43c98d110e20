import { useMemo } from 'react';

import { useApiQuery } from '../../../api';
import { addDays, getWeekStart } from '../../../lib/dates';
import { usePatchedRecords, useShownChanges } from '../../../offline';
import { useSession } from '../../../runtime';
import { ENTITY } from '../lib/assignments';
import { addUnconfirmedConflicts, listSeriesPreviews } from '../lib/pendingChanges';
import { attachSchedule } from '../lib/resources';
import { listWeekDays } from '../lib/wallClock';
import { useDirectory } from './useDirectory';

const POLL_INTERVAL_MS = 60_000;
const SHOWN_ENTITIES = [ENTITY, 'task', 'project', 'leave_request', 'holiday', 'asset', 'company'];

/** @returns {{ data?: import('../../../api/schema').components['schemas']['Calendar'] }} */
function useWeekQuery(weekStart, options) {
  const { member, canManage } = useSession();
  const params = { from: weekStart, to: addDays(weekStart, 6), ...(!canManage && { memberId: member.id }) };
  return useApiQuery({ path: '/calendar', params, entities: SHOWN_ENTITIES, ...options });
}

/**
 * Loads the week of `date` in one request, with the waiting changes applied. `resources` are everyone
 * and everything for a manager, and only the member for an employee, each with its `assignments` and `leave`.
 */
export function useCalendar(date) {
  const { member, canManage, timeZone } = useSession();
  const weekStart = getWeekStart(date);
  const query = useWeekQuery(weekStart, { pollInterval: POLL_INTERVAL_MS });
  // An employee's week is small, so the next one is cached too, for reading without signal.
  useWeekQuery(addDays(weekStart, 7), { isEnabled: !canManage });
  const directory = useDirectory();
  const changes = useShownChanges(ENTITY);
  const patchedAssignments = usePatchedRecords(ENTITY, query.data?.assignments);
  const leave = query.data?.leave;

  const days = useMemo(() => listWeekDays(weekStart, timeZone), [timeZone, weekStart]);
  const resources = useMemo(() => {
    const assignments = [
      ...addUnconfirmedConflicts(patchedAssignments ?? [], changes),
      ...listSeriesPreviews(changes, days, timeZone),
    ];
    const shownResources = directory.resources.filter(({ id }) => canManage || id === member.id);
    return attachSchedule(shownResources, assignments, leave ?? []);
  }, [canManage, changes, days, directory, leave, member.id, patchedAssignments, timeZone]);

  return { query, days, resources, directory };
}
