import { useApiMutation, useApiQuery } from '../../../api';
import { ALLOWANCE_ENTITY, BALANCE_ENTITIES } from '../api/leaveResources';

/** @returns {{ data?: import('../../../api/schema').components['schemas']['LeaveBalance'] }} */
export function useLeaveBalance(memberId) {
  return useApiQuery({ path: '/leave-balance', params: { memberId }, entities: BALANCE_ENTITIES });
}

/** Returns `setAllowance(days)`, which needs a connection. Null selects the company's allowance. */
export function useSetAllowance(memberId) {
  const mutate = useApiMutation();
  const url = `/members/${memberId}/leave-allowance`;
  return (days) => mutate({ method: 'PATCH', url, data: { days }, entities: [ALLOWANCE_ENTITY] });
}
