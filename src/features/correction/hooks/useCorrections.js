import { useApiMutation, useApiQuery } from '../../../api';
import { formatDate } from '../../../lib/dates';
import { useChanges, usePatchedRecords } from '../../../offline';
import { useSession } from '../../../runtime';
import { WORK_SESSION_ENTITY } from '../../attendance';

const CORRECTION_ENTITY = 'correction';
const REQUEST_ENTITY = 'correction_request';
const REQUESTS_PATH = '/attendance/correction-requests';
const NO_RECORDS = [];

/** A manager corrects anyone's timesheet but their own; an admin corrects every one. */
export function useCanCorrect(memberId) {
  const { member, canManage, isAdmin } = useSession();
  return isAdmin || (canManage && memberId !== member.id);
}

/** Returns the `corrections` and `requests` of a timesheet, with the requests that wait on this phone. */
export function useCorrectionHistory({ memberId, from, to }) {
  const { data } = useApiQuery({
    path: '/attendance/corrections',
    params: { memberId, from, to },
    entities: [CORRECTION_ENTITY, REQUEST_ENTITY],
  });
  const requests = usePatchedRecords(REQUEST_ENTITY, data?.requests ?? NO_RECORDS);
  return {
    corrections: data?.corrections ?? NO_RECORDS,
    requests: requests.filter(
      (request) => request.memberId === memberId && request.date >= from && request.date <= to,
    ),
  };
}

/** @returns {{ data?: import('../../../api/schema').components['schemas']['TimesheetReview'] }} */
export function useTimesheetReview() {
  return useApiQuery({ path: '/attendance/review', entities: [WORK_SESSION_ENTITY, REQUEST_ENTITY] });
}

/** A request can be made offline. A manager's decisions need a connection. */
export function useCorrectionActions() {
  const { member } = useSession();
  const { createRecord } = useChanges();
  const mutate = useApiMutation();
  const entities = [WORK_SESSION_ENTITY, CORRECTION_ENTITY, REQUEST_ENTITY];
  return {
    /** @param {import('../../../api/schema').components['schemas']['CorrectionCreate']} data */
    createCorrection: (data) => mutate({ method: 'POST', url: '/attendance/corrections', data, entities }),
    closeRequest: (id, data) =>
      mutate({ method: 'POST', url: `${REQUESTS_PATH}/${id}/close`, data, entities }),
    createRequest: (values) =>
      createRecord({
        entity: REQUEST_ENTITY,
        path: REQUESTS_PATH,
        values,
        preview: { memberId: member.id, status: 'open' },
        label: `Correction request for ${formatDate(values.date)}`,
      }),
  };
}
