import { useApiMutation, useRecordList } from '../../../api';
import { compareText } from '../../../lib/search';

const compareByNewest = (first, second) =>
  Date.parse(second.expiresAt) - Date.parse(first.expiresAt) || compareText(first.id, second.id);

/** The invites that can still be redeemed. The server deletes those of a member who stops being an admin. */
export function useInvites() {
  return useRecordList({
    entity: 'invite',
    path: '/invites',
    compare: compareByNewest,
    loadsAllPages: true,
    dependsOn: ['member'],
  });
}

export function useInviteActions() {
  const mutate = useApiMutation();
  const entities = ['invite'];
  return {
    createInvite: (values) => mutate({ method: 'POST', url: '/invites', data: values, entities }),
    /** @returns {Promise<import('../../../api/schema').components['schemas']['InviteBatch']>} */
    createInviteBatch: (values) => mutate({ method: 'POST', url: '/invite-batches', data: values, entities }),
    revokeInvite: (id) => mutate({ method: 'DELETE', url: `/invites/${id}`, entities }),
  };
}
