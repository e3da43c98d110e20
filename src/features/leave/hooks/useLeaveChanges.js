import { useApiMutation } from '../../../api';
import { useChanges } from '../../../offline';
import { useRuntime, useSession, useToday } from '../../../runtime';
import { getActionUrl, REQUEST_RESOURCE } from '../api/leaveResources';
import { formatPeriod } from '../lib/format';

export function useLeaveChanges() {
  const { createRecord, submitChange } = useChanges();
  const mutate = useApiMutation();
  const { clock } = useRuntime();
  const memberId = useSession().member.id;
  const today = useToday();
  const { entity } = REQUEST_RESOURCE;
  const getTimestamp = () => new Date(clock.getNow()).toISOString();

  /** Works offline. `days` is shown until the server has counted them. */
  function createRequest(values, days) {
    return createRecord({
      ...REQUEST_RESOURCE,
      values,
      preview: { memberId, days, status: 'pending', createdAt: getTimestamp() },
      label: `Request leave, ${formatPeriod(values, today)}`,
    });
  }

  /** Cancels the member's own pending `request`. Works offline. */
  function cancelOwnRequest(request) {
    const { id } = request;
    const values = { status: 'cancelled', cancelledBy: memberId, cancelledAt: getTimestamp() };
    return submitChange({
      entity,
      url: getActionUrl(request, 'cancel'),
      body: {},
      recordId: id,
      patches: [{ entity, id, values }],
      label: `Cancel leave, ${formatPeriod(request, today)}`,
    });
  }

  /** A reviewer's approve, reject or cancel. Needs a connection. */
  function decideRequest(request, action, reason) {
    return mutate({
      method: 'POST',
      url: getActionUrl(request, action),
      data: { reason },
      entities: [entity],
    });
  }

  return { createRequest, cancelOwnRequest, decideRequest };
}
