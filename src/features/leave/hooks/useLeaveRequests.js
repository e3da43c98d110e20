import { useApiQuery, useRecord, useRecordList } from '../../../api';
import { compareText } from '../../../lib/search';
import { useSession } from '../../../runtime';
import { BALANCE_ENTITIES, REQUEST_RESOURCE } from '../api/leaveResources';

const IMPACT_ENTITIES = [...BALANCE_ENTITIES, 'assignment'];

const matchesFilter = (request, { memberId, status, from }) =>
  (!memberId || request.memberId === memberId) &&
  (!status || request.status === status) &&
  (!from || request.endDate >= from);

const compareByStart = (first, second) =>
  compareText(first.startDate, second.startDate) || compareText(first.id, second.id);

const compareByLatestStart = (first, second) => compareByStart(second, first);

/** The latest start comes first. `params` are `memberId`, `status` and `from`. */
export function useLeaveRequests(params, { loadsAllPages, isSoonestFirst } = {}) {
  return useRecordList({
    ...REQUEST_RESOURCE,
    params,
    matches: matchesFilter,
    compare: isSoonestFirst ? compareByStart : compareByLatestStart,
    // The server pages from the latest start, so the opposite order needs the whole list.
    loadsAllPages: loadsAllPages || isSoonestFirst,
  });
}

/** @returns {{ data?: import('../api/leaveResources').LeaveRequest }} */
export const useLeaveRequest = (id) => useRecord({ ...REQUEST_RESOURCE, id, dependsOn: IMPACT_ENTITIES });

/** The first page of the requests that the member may decide. Later ones move up as these are decided. */
export function useLeaveApprovals() {
  const query = useApiQuery({
    path: '/leave-approvals',
    entities: IMPACT_ENTITIES,
    isEnabled: useSession().canManage,
  });
  return { ...query, items: query.data?.items };
}
