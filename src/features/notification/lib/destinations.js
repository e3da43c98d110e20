/** The `entityId` of a notification about many records, such as an import. */
const NIL_ID = '00000000-0000-0000-0000-000000000000';

const createRecordDestination =
  (detailRoute, listRoute) =>
  ({ entityId }) =>
    entityId === NIL_ID ? { route: listRoute } : { route: detailRoute, params: { id: entityId } };

const DESTINATIONS_BY_ENTITY = {
  asset: createRecordDestination('AssetDetail', 'Assets'),
  customer: createRecordDestination('CustomerDetail', 'Customers'),
  material: createRecordDestination('MaterialDetail', 'Materials'),
  assignment: ({ entityId }) => ({ tab: 'Calendar', params: { assignmentId: entityId } }),
  correction_request: ({ kind }) => ({
    route: kind === 'correction_requested' ? 'TimesheetReview' : 'Timesheet',
  }),
  leave_request: ({ entityId }) => ({ route: 'LeaveRequestDetail', params: { id: entityId } }),
  member: ({ kind }) => ({
    route: 'Admin',
    params: { tab: kind === 'erasure_requested' ? 'privacy' : 'members' },
  }),
  project: ({ entityId }) => ({ route: 'ProjectDetail', params: { id: entityId } }),
  task: ({ entityId }) => ({ route: 'AllTasks', params: { taskId: entityId } }),
  work_session: ({ entityId }) => ({ route: 'Timesheet', params: { workSessionId: entityId } }),
};

/** Returns the `route` or `tab`, and the `params`, of the record of `notification`; the inbox for an unknown entity. */
export const getDestination = (notification) =>
  DESTINATIONS_BY_ENTITY[notification.entity]?.(notification) ?? { route: 'Notifications' };
