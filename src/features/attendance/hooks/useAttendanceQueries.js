import { useApiQuery } from '../../../api';

export const WORK_SESSION_ENTITY = 'work_session';

// Shifts begin and end without any write that a live update could report.
const ON_SITE_POLL_INTERVAL_MS = 30_000;

/** @returns {{ data?: import('../../../api/schema').components['schemas']['Timesheet'] }} */
export function useTimesheet({ memberId, from, to }) {
  return useApiQuery({
    path: '/attendance/timesheet',
    params: { memberId, from, to },
    entities: [WORK_SESSION_ENTITY],
  });
}

/** Reads nothing while `id` is undefined. */
export function useWorkSession(id) {
  return useApiQuery({ path: `/attendance/work-sessions/${id}`, entities: [], isEnabled: Boolean(id) });
}

/** @returns {{ data?: import('../../../api/schema').components['schemas']['OnSite'] }} */
export function useOnSite() {
  return useApiQuery({
    path: '/attendance/on-site',
    entities: [WORK_SESSION_ENTITY, 'assignment', 'leave_request'],
    pollInterval: ON_SITE_POLL_INTERVAL_MS,
  });
}
