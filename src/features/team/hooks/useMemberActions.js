import { useApiMutation } from '../../../api';

export function useMemberActions() {
  const mutate = useApiMutation();
  const entities = ['member'];
  return {
    /** @param {import('../../../api/schema').components['schemas']['MemberUpdate']} changes */
    updateMember: (id, changes) =>
      mutate({ method: 'PATCH', url: `/members/${id}`, data: changes, entities }),
    updateOwnName: (name) => mutate({ method: 'PATCH', url: '/me', data: { name }, entities }),
    createResetCode: (id) => mutate({ method: 'POST', url: `/members/${id}/reset-codes` }),
  };
}
