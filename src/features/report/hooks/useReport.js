import { useApiQuery } from '../../../api';

const ATTENDANCE_ENTITIES = ['work_session', 'correction', 'assignment', 'member'];

/** The entities from which each report derives. A company's time zone affects all of them. */
const ENTITIES_BY_REPORT = {
  hours: [...ATTENDANCE_ENTITIES, 'project'],
  projects: ['project', 'task'],
  leave: ['leave_request', 'holiday', 'member'],
  stock: ['material', 'stock_movement'],
  points: ['point_event', 'member'],
  team: [...ATTENDANCE_ENTITIES, 'leave_request', 'task', 'point_event'],
};

/** `name` is the last segment of the report's path. */
export function useReport(name, params) {
  return useApiQuery({
    path: `/reports/${name}`,
    params,
    entities: [...ENTITIES_BY_REPORT[name], 'company'],
  });
}

export function usePointsBreakdown(memberId, range) {
  return useApiQuery({
    path: `/reports/points/${memberId}`,
    params: range,
    entities: ENTITIES_BY_REPORT.points,
  });
}

export function useApprovedLeave(memberId, range) {
  return useApiQuery({
    path: '/leave-requests',
    params: { ...range, memberId, status: 'approved', limit: 200 },
    entities: ENTITIES_BY_REPORT.leave,
  });
}

export function useProjectCosts(projectId) {
  return useApiQuery({
    path: `/projects/${projectId}/costs`,
    entities: [...ATTENDANCE_ENTITIES, 'project', 'pay_rate', 'stock_movement'],
  });
}
