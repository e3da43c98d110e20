/** @typedef {import('../../../api/schema').components['schemas']['LeaveRequest']} LeaveRequest */

export const REQUEST_RESOURCE = { entity: 'leave_request', path: '/leave-requests' };
export const HOLIDAY_RESOURCE = { entity: 'holiday', path: '/holidays' };
export const ALLOWANCE_ENTITY = 'leave_allowance';

/** The entities that a balance depends on. */
export const BALANCE_ENTITIES = [
  REQUEST_RESOURCE.entity,
  HOLIDAY_RESOURCE.entity,
  ALLOWANCE_ENTITY,
  'company',
];

/** `action` is approve, reject or cancel. */
export const getActionUrl = (request, action) => `${REQUEST_RESOURCE.path}/${request.id}/${action}`;
